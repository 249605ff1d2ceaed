import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSiteTree } from '../../../app';
import { SEVERITY_LABELS } from '../../../app/formatting';
import { ChoiceChip } from '../../components';
import { metrics, spacing } from '../../theme';
import type { AlarmListProps } from './alarmListProps';

const SEVERITY_OPTIONS = [
  { value: null, label: 'All severities' },
  ...(['critical', 'warning', 'info'] as const).map((value) => ({ value, label: SEVERITY_LABELS[value] })),
];

interface AlarmFilterBarProps extends Pick<AlarmListProps, 'filter' | 'onFilterChange'> {
  readonly children?: ReactNode;
}

export function AlarmFilterBar({ filter, onFilterChange, children }: AlarmFilterBarProps): ReactElement {
  const sections = useSiteTree().tree?.sections ?? [];
  const sectionOptions = [
    { value: null, label: 'All sections' },
    ...sections.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <View style={styles.bar}>
      <ChoiceChip
        title="Severity"
        options={SEVERITY_OPTIONS}
        value={filter.severity}
        onChange={(severity) => onFilterChange({ ...filter, severity })}
      />
      <ChoiceChip
        title="Section"
        options={sectionOptions}
        value={filter.sectionId}
        onChange={(sectionId) => onFilterChange({ ...filter, sectionId })}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: metrics.screenPadding,
  },
});
