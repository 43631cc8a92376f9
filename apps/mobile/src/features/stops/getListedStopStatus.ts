import type { EpochMs, TrainKey } from '@twinrail/planner';

import type { Stop } from '../../domain/train';
import { addDelay, getStopStatus, type DelayIndex, type StopStatus } from '../delays/delayIndex';

/** A train's current delay says nothing about the stops that it has already left. */
export function getListedStopStatus(
  delays: DelayIndex,
  train: TrainKey,
  stop: Stop,
  now: EpochMs,
): StopStatus {
  const { delayMinutes, isCancelled, platform } = getStopStatus(delays, train, stop.id);
  const hasLeft = stop.depAt !== null && addDelay(stop.depAt, delayMinutes) < now;
  return {
    delayMinutes: hasLeft ? null : delayMinutes,
    isCancelled: isCancelled || stop.isCancelled,
    platform,
  };
}
