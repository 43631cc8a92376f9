import { addDaysToDate, toTaiwanDate, type Timetable } from '@twinrail/planner';

import { findRide, findTrainDetails } from '../../domain/train';
import type { BookedTrain } from './bookingRecord';

/** Looks a ticket up in the timetable. A train boarded after midnight can be the previous day's. */
export function findBookedRun(
  timetable: Timetable,
  { operator, trainNumber, travelDate, from, to }: Omit<BookedTrain, 'run'>,
): BookedTrain['run'] {
  for (const serviceDate of [travelDate, addDaysToDate(travelDate, -1)]) {
    const train = findTrainDetails(timetable, { operator, trainNumber, serviceDate });
    const ride = train && findRide(train, from.id, to.id);
    if (ride && toTaiwanDate(ride.depAt) === travelDate) {
      return { serviceDate, trainType: train.trainType, depAt: ride.depAt, arrAt: ride.arrAt };
    }
  }
  return null;
}
