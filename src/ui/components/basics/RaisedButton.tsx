import AwesomeButton from '@rcaferati/react-native-awesome-button';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, metrics, opacities, spacing, type TextVariant } from '../../theme';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { AppText } from './AppText';
import { useIsDisabled } from './Fieldset';
import { Icon, type IconComponent } from './Icon';

const VARIANT_COLORS = {
  primary: { face: colors.actionFill, edge: colors.actionEdge },
  secondary: { face: colors.surfaceSelected, edge: colors.edge },
  destructive: { face: colors.criticalFill, edge: colors.criticalEdge },
} as const;

interface RaisedButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANT_COLORS;
  readonly icon?: IconComponent;
  /** Shows the icon only; `label` remains the accessible name. */
  readonly isLabelHidden?: boolean;
  readonly labelVariant?: TextVariant;
  readonly accessibilityLabel?: string;
  readonly isBusy?: boolean;
  readonly isDisabled?: boolean;
}

/** Fills the width of its parent. In a row, wrap each button in a view with `flex: 1`. */
export function RaisedButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLabelHidden = false,
  labelVariant = 'bodyStrong',
  accessibilityLabel = label,
  isBusy = false,
  isDisabled,
}: RaisedButtonProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // The library's `stretch` mode collapses to zero width in 3.2.0, so the width is measured and passed in.
  const { width, onLayout } = useMeasuredWidth();
  const isUnavailable = useIsDisabled(isDisabled) && !isBusy;
  const { face, edge } = VARIANT_COLORS[isUnavailable ? 'secondary' : variant];
  return (
    <View style={styles.container} onLayout={onLayout}>
      <AwesomeButton
        stretch={width === 0}
        width={width}
        animateSize={false}
        height={metrics.touchTarget * Math.max(1, fontScale) + metrics.tileEdge}
        raiseLevel={metrics.tileEdge}
        borderRadius={metrics.radius}
        paddingHorizontal={spacing.sm}
        backgroundColor={face}
        backgroundDarker={edge}
        backgroundActive={colors.pressedOverlay}
        backgroundShadow={colors.transparent}
        disabled={isUnavailable || isBusy}
        accessibilityLabel={accessibilityLabel}
        dangerouslySetPressableProps={{ 'aria-busy': isBusy }}
        onPress={() => {
          onPress();
        }}
      >
        <View style={[styles.content, isUnavailable && styles.unavailable]}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.text} />}
          {!isBusy && icon && <Icon icon={icon} color="text" />}
          {!isLabelHidden && (
            <AppText variant={labelVariant} align="center" numberOfLines={2} style={styles.label}>
              {label}
            </AppText>
          )}
        </View>
      </AwesomeButton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  unavailable: { opacity: opacities.disabled },
});
