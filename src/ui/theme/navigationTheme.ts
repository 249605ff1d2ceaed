import type { Theme } from '@react-navigation/native';

import { colors } from './colors';
import { fontFamilies } from './typography';

export const navigationTheme: Theme = {
  dark: true,
  colors: {
    primary: colors.brand,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.criticalFill,
  },
  fonts: {
    regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
    medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
    bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
    heavy: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
  },
};
