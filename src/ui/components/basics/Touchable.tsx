import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { colors, opacities } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  readonly style?: StyleProp<ViewStyle>;
  /** `highlight` suits rows without a fill of their own; `fade` suits everything else. */
  readonly feedback?: 'fade' | 'highlight';
  readonly isDisabled?: boolean;
}

/** A `Pressable` with the button role, pressed feedback and the disabled look. */
export function Touchable({
  style,
  feedback = 'fade',
  isDisabled = false,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles[feedback], isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { opacity: opacities.pressed },
  highlight: { backgroundColor: colors.pressedOverlay },
  disabled: { opacity: opacities.disabled },
});
