import type { EpochMs, Timetable } from '@twinrail/planner';

import type { Journey } from '../../domain/journey';
import type { Services } from '../../services';
import { createRecordStore } from '../../storage';
import { applyTimetable } from './applyTimetable';
import { findTripOfJourney, tripSchema, type Trip } from './trip';

const { useStore, loadRecords, mutateRecords, updateRecords } = createRecordStore({
  name: 'trip',
  formatVersion: 1,
  schema: tripSchema,
});

export { loadRecords as loadTrips, useStore as useTripStore };

/** Does nothing when the journey is already saved. */
export function saveTrip(
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  journey: Journey,
): Promise<void> {
  return mutateRecords(async ({ records, putRecord }) => {
    if (findTripOfJourney(records, journey)) return;
    const legs = journey.legs.map((leg) => ({ ...leg, id: createId() }));
    await putRecord({ ...journey, id: createId(), createdAt: clock.now(), legs });
  });
}

export function removeTrip(trip: Trip): Promise<void> {
  return mutateRecords(({ removeRecords }) => removeRecords([trip]));
}

export function applyTimetableToTrips(timetable: Timetable, now: EpochMs): Promise<void> {
  return updateRecords((trip) => applyTimetable(trip, timetable, now));
}
