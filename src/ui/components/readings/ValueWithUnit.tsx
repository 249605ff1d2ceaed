import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { typography, type ColorName } from '../../theme';
import { AppText } from '../basics/AppText';

const SIZES = {
  large: { valueVariant: 'display', unitVariant: 'bodyLarge', fullSizeLength: 8 },
  medium: { valueVariant: 'value', unitVariant: 'detail', fullSizeLength: 6 },
} as const;

interface ValueWithUnitProps {
  /** Formatted text, from `formatNumber`. */
  readonly value: string;
  readonly unit?: string;
  readonly size?: keyof typeof SIZES;
  /** `secondary` for a stale value. */
  readonly color?: ColorName;
  readonly isCentered?: boolean;
}

/** A long value shrinks and the unit wraps, because a truncated number would be a wrong number. */
export function ValueWithUnit({
  value,
  unit,
  size = 'medium',
  color = 'text',
  isCentered = false,
}: ValueWithUnitProps): ReactElement {
  const { valueVariant, unitVariant, fullSizeLength } = SIZES[size];
  const { fontSize, lineHeight } = typography[valueVariant];
  const scale = Math.max(typography.detail.fontSize / fontSize, Math.min(1, fullSizeLength / value.length));
  return (
    <View style={[styles.container, isCentered && styles.centered]}>
      <AppText
        variant={valueVariant}
        color={color}
        // A value of `fullSizeLength` characters already fills its space.
        maxFontSizeMultiplier={value.length < fullSizeLength ? 1.1 : 1}
        style={[styles.value, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }]}
      >
        {value}
      </AppText>
      {unit ? (
        <AppText variant={unitVariant} color="secondary" numberOfLines={1} style={styles.unit}>
          {unit}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  centered: { justifyContent: 'center' },
  value: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
  unit: { maxWidth: '100%' },
});
