import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, metrics, opacities, spacing, type ColorName } from '../../theme';

interface TileProps {
  readonly children: ReactNode;
  readonly onPress?: () => void;
  /** Accessible name of a pressable tile. Defaults to its text content. */
  readonly accessibilityLabel?: string;
  readonly outlineColor?: ColorName;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly contentStyle?: StyleProp<ViewStyle>;
}

/** A raised surface. Unlike `RaisedButton` it takes the height of its content and holds no animation state. */
export function Tile({
  children,
  onPress,
  accessibilityLabel,
  outlineColor = 'transparent',
  isDisabled = false,
  style,
  contentStyle,
}: TileProps): ReactElement {
  const renderLayers = (isPressed: boolean): ReactElement => (
    <>
      <View style={styles.edge} />
      <View
        style={[
          styles.face,
          { borderColor: colors[outlineColor] },
          contentStyle,
          isPressed && styles.pressed,
        ]}
      >
        {children}
      </View>
    </>
  );
  if (onPress === undefined) return <View style={[styles.tile, style]}>{renderLayers(false)}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isDisabled && styles.disabled, style]}
    >
      {({ pressed }) => renderLayers(pressed)}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingBottom: metrics.tileEdge },
  edge: {
    position: 'absolute',
    top: metrics.tileEdge,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: metrics.radius,
    backgroundColor: colors.edge,
  },
  face: {
    flexGrow: 1,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: metrics.radius,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceSelected, transform: [{ translateY: metrics.tileEdge - 1 }] },
  disabled: { opacity: opacities.disabled },
});
