import type { AlarmFilter } from '../../../app/alarms/alarmGroups';
import type { Alarm } from '../../../protocol/generated';

export interface AlarmListProps {
  readonly filter: AlarmFilter;
  readonly onFilterChange: (filter: AlarmFilter) => void;
  readonly onPress: (alarm: Alarm) => void;
  readonly onShowDetails: (alarm: Alarm) => void;
}
