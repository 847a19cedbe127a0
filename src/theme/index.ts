export * from './colors';
export * from './paperTheme';
export * from './themedStyles';
export * from './tokens';
