import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatCommandValue,
  formatCommandValueWithUnit,
  type TagValue,
} from '../../app/control/controlRules';
import type { Tag } from '../../protocol/generated';
import { AppText, Icon, ValueWithUnit } from '../components';
import { colors, metrics, spacing, type ColorName } from '../theme';

interface LabelledValueProps {
  readonly tag: Tag;
  readonly label: string;
  readonly value: TagValue | null;
  readonly color: ColorName;
}

function LabelledValue({ tag, label, value, color }: LabelledValueProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${formatCommandValueWithUnit(tag, value)}`}
      style={styles.column}
    >
      <AppText variant="caption">{label}</AppText>
      <ValueWithUnit
        isCentered
        value={formatCommandValue(tag, value)}
        unit={typeof value === 'number' ? tag.unit : undefined}
        color={color}
      />
    </View>
  );
}

interface ValueComparisonProps {
  readonly tag: Tag;
  readonly current: TagValue | null;
  readonly requested: TagValue | null;
}

export function ValueComparison({ tag, current, requested }: ValueComparisonProps): ReactElement {
  return (
    <View style={styles.box}>
      <LabelledValue tag={tag} label="Current" value={current} color="secondary" />
      <Icon icon={ArrowRight} />
      <LabelledValue tag={tag} label="Requested" value={requested} color="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: metrics.radius,
    backgroundColor: colors.background,
  },
  column: { flex: 1, alignSelf: 'flex-start', alignItems: 'center' },
});
