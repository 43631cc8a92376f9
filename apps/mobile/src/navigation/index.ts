export type * from './routes';
export * from './useOpenScreen';
export * from './usePlanAction';
export * from './useStackNavigation';
