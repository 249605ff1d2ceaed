import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSiteTree } from '../../../app';
import { SEVERITY_LABELS } from '../../../app/formatting';
import {
  ChoiceSheet,
  FilterChip,
  useDisclosure,
  type ChoiceOption,
  type ChoiceValue,
} from '../../components';
import { metrics, spacing } from '../../theme';
import type { AlarmListProps } from './alarmListProps';

const SEVERITY_OPTIONS = [
  { value: null, label: 'All severities' },
  ...(['critical', 'warning', 'info'] as const).map((value) => ({ value, label: SEVERITY_LABELS[value] })),
];

interface FilterChoiceProps<Value extends ChoiceValue> {
  readonly title: string;
  /** The option whose value is null excludes nothing. */
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function FilterChoice<Value extends ChoiceValue>(props: FilterChoiceProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const label = props.options.find((option) => option.value === props.value)?.label ?? props.title;
  return (
    <>
      <FilterChip label={label} isActive={props.value !== null} onPress={sheet.open} />
      <ChoiceSheet {...props} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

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
      <FilterChoice
        title="Severity"
        options={SEVERITY_OPTIONS}
        value={filter.severity}
        onChange={(severity) => onFilterChange({ ...filter, severity })}
      />
      <FilterChoice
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
