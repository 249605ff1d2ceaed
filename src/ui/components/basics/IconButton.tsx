import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { iconSizes, metrics, type ColorName } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconComponent;
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  readonly isFilled?: boolean;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'label',
  isFilled,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} isDisabled={isDisabled} style={styles.button}>
      <Icon icon={icon} color={color} size={iconSizes.large} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
