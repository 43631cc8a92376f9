export * from './colors';
export * from './metrics';
export * from './trainColors';
export * from './typography';
export * from './useIsNarrow';
export * from './useTheme';
