import type { ReactElement } from 'react';
import { useCurrentUser, useSite } from '../../app';
import type { CommandProgress } from '../../app/control/commandProgress';
import { useCommandSteps } from '../../app/control/controlHooks';
import { quoteCommandValue } from '../../app/control/controlRules';
import { formatTimeWithZone } from '../../app/formatting';
import type { Tag } from '../../protocol/generated';
import { RowGroup, ValueRow } from '../components';
import { StepIcon } from './CommandTimeline';

interface CommandSummaryProps {
  readonly tag: Tag;
  readonly progress: CommandProgress;
  readonly onPress: () => void;
}

/** The state of the tag's current or latest command, for everyone who has the tag open. */
export function CommandSummary({ tag, progress, onPress }: CommandSummaryProps): ReactElement | null {
  const userId = useCurrentUser().id;
  const time = formatTimeWithZone(progress.startedAtMs, useSite().timezone);
  const step = useCommandSteps(tag, progress).at(-1);
  if (!step) return null;
  const isOtherUser = progress.phase === 'stored' && progress.command.userId !== userId;
  const sender = isOtherUser ? progress.command.userName : 'You';
  return (
    <RowGroup>
      <ValueRow
        leading={<StepIcon status={step.status} />}
        label={step.title}
        description={`${sender} requested ${quoteCommandValue(tag, progress.requested)} at ${time}`}
        onPress={onPress}
      />
    </RowGroup>
  );
}
