import type { ComponentProps, ReactElement } from 'react';
import { useConnection, useLiveReading } from '../../../app';
import { createTagDisplay, type TagDisplay } from '../../../app/dashboard/tagDisplay';
import { useTagDisplay } from '../../../app/dashboard/useTagDisplays';
import { formatTagValueWithUnit } from '../../../app/formatting';
import { formatLiveQuality } from '../../../app/live/liveValue';
import type { Tag } from '../../../protocol/generated';
import { RowGroup, ValueRow } from '../../components';
import { useRootNavigation } from '../../navigation/routes';

function describeReading({ tag, reading, isCurrent }: TagDisplay): Partial<ComponentProps<typeof ValueRow>> {
  const cause = reading?.isStale ? undefined : reading?.cause;
  return {
    value: formatTagValueWithUnit(tag, reading?.value),
    valueColor: isCurrent ? 'text' : 'secondary',
    hint: reading && reading.quality !== 'good' ? (cause ?? formatLiveQuality(reading)) : undefined,
  };
}

/** The tag that confirms this tag's commands and, where that supplies the live value, the command bit itself. */
export function FeedbackRows({ tag }: { readonly tag: Tag }): ReactElement | null {
  const navigation = useRootNavigation();
  const { isOffline } = useConnection();
  const commandReading = useLiveReading(tag.id);
  const feedback = useTagDisplay(tag.options.feedbackTagId);
  if (!feedback) return null;
  // The tag's state labels describe the machine, so the bit is shown as plain On or Off.
  const commandBit = createTagDisplay({
    tag: { ...tag, kind: 'measure', options: {} },
    reading: commandReading,
    alarms: [],
    isOffline,
  });
  return (
    <RowGroup>
      <ValueRow
        {...describeReading(feedback)}
        label={feedback.tag.name}
        description="Feedback"
        onPress={() => navigation.push('TagDetail', { siteId: tag.siteId, tagId: feedback.tag.id })}
      />
      {tag.dataType === 'bool' && <ValueRow {...describeReading(commandBit)} label="Command bit" />}
    </RowGroup>
  );
}
