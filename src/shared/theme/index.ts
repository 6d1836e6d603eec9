export * from './colors';
export * from './metrics';
export * from './theme.context';
export * from './typography';
