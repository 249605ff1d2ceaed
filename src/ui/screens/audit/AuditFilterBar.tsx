import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../../app';
import type { AuditFilter } from '../../../app/audit/useAuditEntries';
import type { AuditCategory, Section } from '../../../protocol/generated';
import { ChoiceChip, type ChoiceOption } from '../../components';
import { metrics, spacing } from '../../theme';

const CATEGORY_OPTIONS: readonly ChoiceOption<AuditCategory | null>[] = [
  { value: null, label: 'All activity' },
  { value: 'commands', label: 'Commands' },
  { value: 'alarms', label: 'Alarms' },
  { value: 'configuration', label: 'Configuration' },
  { value: 'people', label: 'People' },
];

const PERIOD_OPTIONS: readonly ChoiceOption<number | null>[] = [
  { value: null, label: 'Any time' },
  { value: 1, label: 'Last 24 h' },
  { value: 7, label: 'Last 7 days' },
  { value: 30, label: 'Last 30 days' },
  { value: 365, label: 'Last year' },
];

interface AuditFilterBarProps {
  readonly filter: AuditFilter;
  /** Null for the organisation's log, which has neither sections nor categories. */
  readonly sections: readonly Section[] | null;
  readonly onChange: (filter: AuditFilter) => void;
}

export function AuditFilterBar({ filter, sections, onChange }: AuditFilterBarProps): ReactElement {
  const { isOffline } = useConnection();
  return (
    <View style={styles.chips}>
      {filter.user && (
        <ChoiceChip
          isDisabled={isOffline}
          title="Person"
          options={[
            { value: null, label: 'Everyone' },
            { value: filter.user.id, label: filter.user.name },
          ]}
          value={filter.user.id}
          onChange={(userId) => onChange({ ...filter, user: userId === null ? null : filter.user })}
        />
      )}
      {sections && (
        <ChoiceChip
          isDisabled={isOffline}
          title="Activity"
          options={CATEGORY_OPTIONS}
          value={filter.category}
          onChange={(category) => onChange({ ...filter, category })}
        />
      )}
      {sections && sections.length > 1 && (
        <ChoiceChip
          isDisabled={isOffline}
          title="Section"
          options={[
            { value: null, label: 'All sections' },
            ...sections.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.sectionId}
          onChange={(sectionId) => onChange({ ...filter, sectionId })}
        />
      )}
      <ChoiceChip
        isDisabled={isOffline}
        title="Period"
        options={PERIOD_OPTIONS}
        value={filter.dayCount}
        onChange={(dayCount) => onChange({ ...filter, dayCount })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: metrics.screenPadding,
    paddingTop: spacing.sm,
  },
});
