import type { TrainStatus } from '../src/api/generated';
import { TODAY } from './testNetwork';

/** A row of the delay report: by default a TRA train of today, of which nothing is known. */
export function buildTrainStatus(
  trainNumber: string,
  overrides: Partial<TrainStatus> = {},
): TrainStatus {
  return {
    operator: 'TRA',
    trainNumber,
    serviceDate: TODAY,
    delayMinutes: null,
    isCancelled: false,
    cancelledStationIds: [],
    platforms: [],
    ...overrides,
  };
}
