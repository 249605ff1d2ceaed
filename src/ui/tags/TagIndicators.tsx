import type { ReactElement } from 'react';

import { getMissingReadingText, type TagDisplay } from '../../app/dashboard/tagDisplay';
import type { Alarm } from '../../protocol/generated';
import { QualityLine, RangeBar, SeverityBadge } from '../components';
import { severityColors } from '../theme';

export interface TagDisplayProps {
  readonly display: TagDisplay;
}

/** The level of a limit alarm, such as "H", or "Alarm" for the other kinds. */
export function TagAlarmBadge({ alarm }: { readonly alarm: Alarm | undefined }): ReactElement | null {
  return alarm ? <SeverityBadge severity={alarm.severity} label={alarm.level ?? 'Alarm'} /> : null;
}

export function TagQualityLine({ display: { tag, reading } }: TagDisplayProps): ReactElement {
  return <QualityLine reading={reading} emptyText={getMissingReadingText(tag)} />;
}

/** Scaled by the tag's range, or else by its write limits, or else by its thresholds. */
export function TagRangeBar({ display: { tag, reading, isCurrent, alarm } }: TagDisplayProps): ReactElement {
  const currentColor = alarm ? severityColors[alarm.severity].text : 'text';
  return (
    <RangeBar
      value={typeof reading?.value === 'number' ? reading.value : null}
      min={tag.options.rangeMin ?? tag.minWrite}
      max={tag.options.rangeMax ?? tag.maxWrite}
      limits={tag.thresholds}
      markerColor={isCurrent ? currentColor : 'outline'}
    />
  );
}
