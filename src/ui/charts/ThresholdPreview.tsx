import type { ReactElement } from 'react';
import { useTag } from '../../app';
import { formatCount } from '../../app/formatting';
import { usePreviewAlarmCount, type PreviewThreshold } from '../../app/history/usePreviewAlarmCount';
import { Tile } from '../components';
import { ChartHeading } from './ChartHeading';
import { LiveTrendChart } from './LiveTrendChart';

const CHART_HEIGHT = 136;

interface ThresholdPreviewProps {
  readonly tagId: string;
  /** The edited levels that are valid. */
  readonly thresholds: readonly PreviewThreshold[];
}

export function ThresholdPreview({ tagId, thresholds }: ThresholdPreviewProps): ReactElement | null {
  const tag = useTag(tagId);
  const { alarmCount, isUnavailable } = usePreviewAlarmCount(tagId, thresholds);
  if (!tag) return null;

  function describeCount(): string {
    if (thresholds.length === 0) return 'No limits set';
    if (alarmCount === undefined) return isUnavailable ? 'Count unavailable' : 'Counting…';
    return `Would raise ${alarmCount === 0 ? 'no alarms' : formatCount(alarmCount, 'alarm')}`;
  }

  return (
    <Tile>
      <ChartHeading title="Last 24 h with these limits" note={describeCount()} />
      <LiveTrendChart tag={tag} range="24h" limits={thresholds} height={CHART_HEIGHT} />
    </Tile>
  );
}
