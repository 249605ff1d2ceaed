import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, metrics, spacing } from '../../theme';
import { AppText } from '../basics/AppText';
import { useIsDisabled } from '../basics/Fieldset';
import { Touchable } from '../basics/Touchable';
import { useIsNarrowWindow } from '../layout/useScaledWindowWidth';
import type { ChoiceOption, ChoiceValue } from './choiceOption';

export interface SingleChoiceProps<Value extends ChoiceValue> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly ChoiceOption<Value>[];
  readonly value: Value | null | undefined;
  readonly onChange: (value: Value) => void;
  readonly isDisabled?: boolean;
}

export function SegmentedControl<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SingleChoiceProps<Value>): ReactElement {
  const isUnavailable = useIsDisabled(isDisabled);
  // In a narrow window, segments of equal width would break the longest label.
  const isNarrow = useIsNarrowWindow();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isUnavailable}
            onPress={() => {
              onChange(option.value);
            }}
            style={[styles.target, !isNarrow && styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'secondary'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: metrics.radius,
    backgroundColor: colors.edge,
  },
  equalTarget: { flexBasis: 0 },
  target: { flexGrow: 1, flexShrink: 1, minHeight: metrics.touchTarget, paddingVertical: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, borderRadius: metrics.smallRadius },
  selected: { backgroundColor: colors.surfaceSelected },
  label: { fontSize: 14 },
});
