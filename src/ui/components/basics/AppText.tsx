import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly align?: 'left' | 'center' | 'right';
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  label: 'label',
  heading: 'label',
  detail: 'secondary',
  caption: 'secondary',
};

export function AppText({ variant = 'body', color, align, style, ...textProps }: AppTextProps): ReactElement {
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'text';
  return (
    <Text
      {...textProps}
      style={[typography[variant], { color: colors[colorName], textAlign: align }, style]}
    />
  );
}
