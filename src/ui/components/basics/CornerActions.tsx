import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, metrics, spacing } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface CornerAction {
  readonly icon: IconComponent;
  readonly label: string;
  readonly onPress: () => void;
}

interface CornerActionsProps {
  /** A `Tile`. */
  readonly children: ReactNode;
  readonly left: CornerAction;
  readonly right: CornerAction;
  readonly isDisabled?: boolean;
}

const BUTTON_SIZE = 32;

/** Places two buttons over the bottom corners of a tile, inside its own bounds so that Android delivers every touch. */
export function CornerActions({ children, left, right, isDisabled }: CornerActionsProps): ReactElement {
  const renderAction = ({ icon, label, onPress }: CornerAction, side: 'left' | 'right'): ReactElement => (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.target, styles[side]]}
    >
      <View
        style={[styles.button, { backgroundColor: side === 'left' ? colors.outline : colors.actionFill }]}
      >
        <Icon icon={icon} color="text" size={18} />
      </View>
    </Touchable>
  );
  return (
    <View style={styles.container}>
      {children}
      {renderAction(left, 'left')}
      {renderAction(right, 'right')}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  target: {
    position: 'absolute',
    bottom: 0,
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    justifyContent: 'flex-end',
  },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: metrics.smallRadius,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
