import { countMinutesBetween, MS_PER_MINUTE, type EpochMs } from '@twinrail/planner';

import { getAlightStop, getBoardStop, type Journey, type JourneyLeg } from '../../domain/journey';
import {
  getLegStatus,
  isConnectionTooShort,
  type DelayIndex,
  type LegStatus,
} from '../delays/delayIndex';

/** How long after getting off a rider is still told of a missed connection. */
const MISSED_CONNECTION_NOTICE_MS = 15 * MS_PER_MINUTE;

export type LegProblem = 'removed' | 'cancelled' | 'connectionAtRisk';

/** A leg with what is known of it now. */
export interface TrackedLeg {
  leg: JourneyLeg;
  status: LegStatus;
  /** From the previous leg's expected arrival to this leg's expected departure. Null on the first. */
  expectedGapMinutes: number | null;
  problem: LegProblem | null;
}

export interface JourneyPosition {
  legIndex: number;
  phase: 'waiting' | 'riding';
}

function getStatus(delays: DelayIndex, leg: JourneyLeg): LegStatus {
  const status = getLegStatus(delays, leg);
  const isCancelled =
    leg.timetableChange?.isRemoved ||
    [status, getBoardStop(leg), getAlightStop(leg)].some((part) => part.isCancelled);
  return isCancelled ? { ...status, isCancelled, platform: null } : status;
}

/** The warning expires, because the arriving train can lose time after the rider has left it. */
function isConnectionAtRisk(
  arriving: LegStatus,
  departing: LegStatus,
  walkMinutes: number | null,
  now: EpochMs,
): boolean {
  const isMissed = departing.expectedDepAt <= arriving.expectedArrAt;
  const expiresAt = isMissed
    ? arriving.expectedArrAt + MISSED_CONNECTION_NOTICE_MS
    : departing.expectedDepAt;
  return now <= expiresAt && isConnectionTooShort(arriving, departing, walkMinutes);
}

function findProblem(
  leg: JourneyLeg,
  status: LegStatus,
  previousStatus: LegStatus | undefined,
  now: EpochMs,
): LegProblem | null {
  if (leg.timetableChange?.isRemoved) return 'removed';
  if (status.isCancelled) return 'cancelled';
  const isAtRisk =
    previousStatus && isConnectionAtRisk(previousStatus, status, leg.walkMinutes, now);
  return isAtRisk ? 'connectionAtRisk' : null;
}

export function trackJourney({ legs }: Journey, delays: DelayIndex, now: EpochMs): TrackedLeg[] {
  return legs.map((leg, index) => {
    const status = getStatus(delays, leg);
    const previousLeg = legs[index - 1];
    const previousStatus = previousLeg && getStatus(delays, previousLeg);
    const expectedGapMinutes = previousStatus
      ? countMinutesBetween(previousStatus.expectedArrAt, status.expectedDepAt)
      : null;
    return {
      leg,
      status,
      expectedGapMinutes,
      problem: findProblem(leg, status, previousStatus, now),
    };
  });
}

/** The leg that the rider is on or boards next, by expected times. Null after the last arrival. */
export function findPosition(
  trackedLegs: readonly TrackedLeg[],
  now: EpochMs,
): JourneyPosition | null {
  const legIndex = trackedLegs.findIndex(({ status }) => status.expectedArrAt > now);
  const status = trackedLegs[legIndex]?.status;
  return status ? { legIndex, phase: status.expectedDepAt <= now ? 'riding' : 'waiting' } : null;
}
