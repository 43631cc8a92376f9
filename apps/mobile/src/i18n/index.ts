export { stripLeadingZeros, type TrainLabel } from './createRailFormatters';
export * from './formatDayOffset';
export * from './joinDetails';
export * from './language';
export * from './locale';
