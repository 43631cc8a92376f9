import {
  countMinutesBetween,
  getMinimumTransferMinutes,
  MS_PER_MINUTE,
  type EpochMs,
  type Leg,
  type TrainKey,
} from '@twinrail/planner';

import type { TrainStatus } from '../../api/generated';
import { getTrainId } from '../../domain/train';

const MAX_DELAY_AGE_MS = 5 * MS_PER_MINUTE;

/** By train id, which includes the service date. */
export type DelayIndex = ReadonlyMap<string, TrainStatus>;

export interface StopStatus {
  /** Null when unknown, which is not the same as on time. */
  delayMinutes: number | null;
  isCancelled: boolean;
  platform: string | null;
}

export interface LegStatus extends StopStatus {
  expectedDepAt: EpochMs;
  expectedArrAt: EpochMs;
}

export function areDelaysFresh(updatedAt: string | null, now: EpochMs): boolean {
  return updatedAt !== null && now - Date.parse(updatedAt) <= MAX_DELAY_AGE_MS;
}

/** Stale delays become unknown. A cancellation does not expire. */
export function createDelayIndex(trains: readonly TrainStatus[], isFresh: boolean): DelayIndex {
  return new Map(
    trains.map((train) => [getTrainId(train), isFresh ? train : { ...train, delayMinutes: null }]),
  );
}

export function addDelay(scheduledAt: EpochMs, delayMinutes: number | null): EpochMs {
  return scheduledAt + (delayMinutes ?? 0) * MS_PER_MINUTE;
}

export function getStopStatus(delays: DelayIndex, train: TrainKey, stationId: string): StopStatus {
  const status = delays.get(getTrainId(train));
  if (!status) return { delayMinutes: null, isCancelled: false, platform: null };

  return {
    delayMinutes: status.delayMinutes,
    isCancelled: status.isCancelled || status.cancelledStationIds.includes(stationId),
    platform: status.platforms.find((entry) => entry.stationId === stationId)?.platform ?? null,
  };
}

/** Expected times derive from scheduled ones, so a delay applies once however often it is fetched. */
export function getLegStatus(delays: DelayIndex, leg: Leg): LegStatus {
  const boardStatus = getStopStatus(delays, leg, leg.boardId);
  return {
    ...boardStatus,
    isCancelled: boardStatus.isCancelled || getStopStatus(delays, leg, leg.alightId).isCancelled,
    expectedDepAt: addDelay(leg.depAt, boardStatus.delayMinutes),
    expectedArrAt: addDelay(leg.arrAt, boardStatus.delayMinutes),
  };
}

export function isConnectionTooShort(
  arriving: LegStatus,
  departing: LegStatus,
  walkMinutes: number | null,
): boolean {
  const gapMinutes = countMinutesBetween(arriving.expectedArrAt, departing.expectedDepAt);
  return gapMinutes < getMinimumTransferMinutes(walkMinutes);
}
