export * from './colors';
export * from './metrics';
export * from './navigationTheme';
export * from './severityColors';
export * from './typography';
export * from './useThemeFonts';
