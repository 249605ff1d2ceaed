export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const metrics = {
  radius: 8,
  smallRadius: 6,
  sheetRadius: 16,
  screenPadding: 12,
  tileEdge: 4,
  touchTarget: 48,
} as const;

export const iconSizes = { small: 14, medium: 20, large: 22, illustration: 32 } as const;

export const opacities = { pressed: 0.6, disabled: 0.5 } as const;
