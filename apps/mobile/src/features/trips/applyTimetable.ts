import { isDateCovered, type EpochMs, type Timetable } from '@twinrail/planner';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { JourneyLeg } from '../../domain/journey';
import { findRide, findTrainDetails } from '../../domain/train';
import type { Trip } from './trip';

function getLegChanges(leg: JourneyLeg, timetable: Timetable): Partial<JourneyLeg> {
  const originalDepAt = leg.timetableChange?.originalDepAt ?? leg.depAt;
  const originalArrAt = leg.timetableChange?.originalArrAt ?? leg.arrAt;

  const train = findTrainDetails(timetable, leg);
  const ride = train && findRide(train, leg.boardId, leg.alightId);
  const timetableChange = { originalDepAt, originalArrAt, isRemoved: !ride };
  if (!ride) return { timetableChange };

  const hasOriginalTimes = ride.depAt === originalDepAt && ride.arrAt === originalArrAt;
  return { ...train, ...ride, timetableChange: hasOriginalTimes ? null : timetableChange };
}

/** Brings a trip's unfinished legs up to date. Returns `trip` itself when nothing has changed. */
export function applyTimetable(trip: Trip, timetable: Timetable, now: EpochMs): Trip {
  const legs = trip.legs.map((leg) =>
    leg.arrAt > now && isDateCovered(timetable, leg.operator, leg.serviceDate)
      ? { ...leg, ...getLegChanges(leg, timetable) }
      : leg,
  );
  return isEqual(legs, trip.legs) ? trip : { ...trip, legs };
}
