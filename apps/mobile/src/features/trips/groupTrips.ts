import { MS_PER_MINUTE, type EpochMs } from '@twinrail/planner';

import { getFirstLeg } from '../../domain/journey';
import { getLegStatus, type DelayIndex } from '../delays/delayIndex';
import type { Trip } from './trip';

/** A trip is under way from the time that its rider heads for the platform. */
const BOARDING_LEAD_MS = 15 * MS_PER_MINUTE;

export type TripPhase = 'underWay' | 'later' | 'past';

export function getTripPhase(trip: Trip, delays: DelayIndex, now: EpochMs): TripPhase {
  if (now < getFirstLeg(trip).depAt - BOARDING_LEAD_MS) return 'later';
  return trip.legs.some((leg) => getLegStatus(delays, leg).expectedArrAt > now)
    ? 'underWay'
    : 'past';
}

/** Past trips are newest first, and the others soonest first. */
export function groupTrips(
  trips: readonly Trip[],
  delays: DelayIndex,
  now: EpochMs,
): Record<TripPhase, Trip[]> {
  const groups: Record<TripPhase, Trip[]> = { underWay: [], later: [], past: [] };
  for (const trip of [...trips].sort((a, b) => getFirstLeg(a).depAt - getFirstLeg(b).depAt)) {
    groups[getTripPhase(trip, delays, now)].push(trip);
  }
  groups.past.reverse();
  return groups;
}
