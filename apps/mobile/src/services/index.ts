export * from './alarmScheduler';
export type * from './services';
export * from './useNow';
export * from './useResumeEffect';
export * from './useServices';
