import type { RouteQuery } from '@twinrail/planner';
import { buildTrain, type TrainFixture } from '@twinrail/planner/testing';

import type { TrainStatus } from '../src/api/generated';
import { getBookedTrain, type BookingRecord } from '../src/features/bookings/bookingRecord';
import { createDelayIndex } from '../src/features/delays/delayIndex';
import { applyTimetable } from '../src/features/trips/applyTimetable';
import type { Trip } from '../src/features/trips/trip';
import { buildTrainStatus } from './buildTrainStatus';
import {
  buildJourney,
  buildTestSnapshot,
  buildTestTimetable,
  getInstant,
  NANGANG,
  RUIFANG,
  TRAINS,
  ZHONGLI,
} from './testNetwork';

export const NIGHT_TRAIN = buildTrain(
  '199',
  { [RUIFANG]: '23:30', [NANGANG]: '24:05', [ZHONGLI]: '24:50' },
  { type: 'Tze-Chiang', dayOffsets: [0, 1] },
);

/** By default Ruifang to Zhongli, from 23:30 today to 00:50 tomorrow. */
export function buildNightJourney(overrides: Partial<RouteQuery> = {}) {
  const snapshot = buildTestSnapshot([NIGHT_TRAIN]);
  return buildJourney({ toId: ZHONGLI, time: '23:00', ...overrides }, snapshot);
}

/** A leg's id is the trip's id and its index, as in "trip-0". */
export function buildTrip(journey = buildJourney(), id = 'trip'): Trip {
  const legs = journey.legs.map((leg, index) => ({ ...leg, id: `${id}-${index}` }));
  return { ...journey, id, createdAt: getInstant('09:00'), legs };
}

export function changeTrain(trainNumber: string, changes: Partial<TrainFixture>) {
  return TRAINS.map((train) => (train.number === trainNumber ? { ...train, ...changes } : train));
}

export function retimeTrain(trainNumber: string, offsetMinutes: number) {
  const train = TRAINS.find(({ number }) => number === trainNumber);
  return changeTrain(trainNumber, {
    arrivalMinutes: train.arrivalMinutes.map((minutes) => minutes + offsetMinutes),
    departureMinutes: train.departureMinutes.map((minutes) => minutes + offsetMinutes),
  });
}

export function removeTrain(trainNumber: string) {
  return TRAINS.filter(({ number }) => number !== trainNumber);
}

/** `trip` after a refresh at 09:00 that published `trains`. */
export function buildRefreshedTrip(trains: TrainFixture[], trip = buildTrip()) {
  return applyTimetable(trip, buildTestTimetable(trains), getInstant('09:00'));
}

/** A status that names no train is that of today's TRA 207. */
export function buildDelays(...statuses: Partial<TrainStatus>[]) {
  const trains = statuses.map((status) => buildTrainStatus('207', status));
  return createDelayIndex(trains, true);
}

/** By default code AB12 for today's HSR 625. */
export function buildBooking(
  overrides: Partial<BookingRecord> = {},
  leg = buildJourney().legs[1],
): BookingRecord {
  return {
    ...getBookedTrain(leg),
    id: 'booking',
    legId: null,
    code: 'AB12',
    tickets: 1,
    note: '',
    state: 'active',
    createdAt: getInstant('09:00'),
    ...overrides,
  };
}
