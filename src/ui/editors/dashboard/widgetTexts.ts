import type { Widget } from '../../../protocol/generated';

export function getDeletionTexts({ title }: Widget): { title: string; message: string } {
  return {
    title: `Delete “${title}”?`,
    message:
      'The widget disappears from this site’s dashboard for everyone. Tags, history and alarms are not affected.',
  };
}
