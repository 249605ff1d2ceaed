import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, metrics, spacing, type ColorName, type TextVariant } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextLinkProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly accessibilityLabel?: string;
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly isBusy?: boolean;
  readonly isDisabled?: boolean;
}

/** A text-only button, such as Save in a header. */
export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'bodyMedium',
  color = 'actionText',
  isBusy = false,
  isDisabled = false,
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      style={styles.link}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <AppText variant={variant} color={isDisabled ? 'label' : color} align="center">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: metrics.touchTarget,
    minWidth: metrics.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
