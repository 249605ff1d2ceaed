import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, metrics, spacing } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

interface FilterChipProps {
  /** The current selection, such as "All sections". */
  readonly label: string;
  readonly onPress: () => void;
  /** True while the filter excludes something. */
  readonly isActive?: boolean;
  readonly isDisabled?: boolean;
}

/** Opens a `ChoiceSheet` or a `MultiChoiceSheet`. */
export function FilterChip({ label, onPress, isActive = false, isDisabled }: FilterChipProps): ReactElement {
  return (
    <Touchable onPress={onPress} isDisabled={isDisabled} style={styles.target}>
      <View style={[styles.chip, isActive && styles.active]}>
        <AppText variant="detail" color="text" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <Icon icon={ChevronDown} color="text" size={iconSizes.small} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: metrics.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: 18,
    borderColor: colors.outline,
  },
  active: { borderColor: colors.actionText, backgroundColor: colors.surfaceSelected },
  label: { flexShrink: 1 },
});
