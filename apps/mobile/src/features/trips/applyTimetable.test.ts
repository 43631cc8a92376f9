import { createTimetable } from '@twinrail/planner';
import { buildTrain } from '@twinrail/planner/testing';

import {
  buildTestSnapshot,
  buildTestTimetable,
  getInstant,
  HSR_NANGANG,
  HSR_TAINAN,
  HSR_TAOYUAN,
  TOMORROW,
} from '../../../testing/testNetwork';
import {
  buildRefreshedTrip,
  buildTrip,
  removeTrain,
  retimeTrain,
} from '../../../testing/travelFixtures';
import { applyTimetable } from './applyTimetable';

const NOW = getInstant('09:00');
const ORIGINAL_TIMES = { originalDepAt: getInstant('10:10'), originalArrAt: getInstant('12:06') };

const trip = buildTrip();

describe('applyTimetable', () => {
  it('returns the same object when nothing has changed', () => {
    expect(applyTimetable(trip, buildTestTimetable(), NOW)).toBe(trip);
  });

  it('gives a retimed leg its new times and records the original ones', () => {
    expect(buildRefreshedTrip(retimeTrain('0625', 3)).legs[1]).toMatchObject({
      id: trip.legs[1].id,
      depAt: getInstant('10:13'),
      arrAt: getInstant('12:09'),
      timetableChange: { ...ORIGINAL_TIMES, isRemoved: false },
    });
  });

  it('keeps the original times through a second retiming', () => {
    const retimedTrip = buildRefreshedTrip(retimeTrain('0625', 3));

    const { legs } = buildRefreshedTrip(retimeTrain('0625', 6), retimedTrip);

    expect(legs[1].timetableChange).toMatchObject(ORIGINAL_TIMES);
  });

  it('follows the alighting station to its new index', () => {
    const nonstop = buildTrain('0625', { [HSR_NANGANG]: '10:10', [HSR_TAINAN]: '12:06' });

    const { legs } = buildRefreshedTrip([...removeTrain('0625'), nonstop]);

    expect(legs[1]).toMatchObject({ alightIndex: 1, timetableChange: null });
  });

  it('flags a removed train and keeps its leg', () => {
    expect(buildRefreshedTrip(removeTrain('0625')).legs[1]).toEqual({
      ...trip.legs[1],
      timetableChange: { ...ORIGINAL_TIMES, isRemoved: true },
    });
  });

  it('flags a train that no longer reaches the alighting station', () => {
    const shortened = buildTrain('0625', { [HSR_NANGANG]: '10:10', [HSR_TAOYUAN]: '10:40' });

    const { legs } = buildRefreshedTrip([...removeTrain('0625'), shortened]);

    expect(legs[1].timetableChange.isRemoved).toBe(true);
  });

  it.each([
    ['retiming', retimeTrain('0625', 3)],
    ['removal', removeTrain('0625')],
  ])('restores the trip when a %s is reverted', (_description, trains) => {
    expect(applyTimetable(buildRefreshedTrip(trains), buildTestTimetable(), NOW)).toEqual(trip);
  });

  it('does not flag a train on a date that its operator has not published', () => {
    const snapshot = buildTestSnapshot(removeTrain('0625'), { coveredDates: { HSR: [TOMORROW] } });

    expect(applyTimetable(trip, createTimetable(snapshot), NOW)).toBe(trip);
  });

  it('leaves a finished leg unchanged', () => {
    const timetable = buildTestTimetable(removeTrain('207'));

    expect(applyTimetable(trip, timetable, getInstant('09:55'))).toBe(trip);
  });
});
