import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, iconSizes, type ColorName } from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  readonly icon: IconComponent;
  readonly color?: ColorName;
  readonly size?: number;
  readonly isFilled?: boolean;
}

/** A decorative Lucide icon. The enclosing control or the adjacent text carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'secondary',
  size = iconSizes.medium,
  isFilled = false,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
