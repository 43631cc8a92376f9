import { buildSearch, getStationSummary, REMOVED_STATION } from '../../../testing/buildSearch';
import {
  buildTestTimetable,
  getInstant,
  HSR_TAINAN,
  RUIFANG,
  SHALUN,
  TAINAN,
} from '../../../testing/testNetwork';
import { DEPART_NOW } from '../results/schedule';
import { findPlanError } from './findPlanError';

const timetable = buildTestTimetable();
const NOW = getInstant('09:00');

describe('findPlanError', () => {
  it.each([
    ['fromMissing', 'From is empty', { from: null }],
    ['toMissing', 'To is empty', { to: null }],
    ['sameStation', 'From equals To', buildSearch(TAINAN, TAINAN)],
    ['sameStation', 'From and To are a pair', buildSearch(SHALUN, HSR_TAINAN)],
    ['viaMatchesEndpoint', 'Via equals From', { via: getStationSummary(RUIFANG) }],
    ['viaMatchesEndpoint', 'Via equals To', { via: getStationSummary(TAINAN) }],
    ['unknownStation', 'a stored station was removed', { to: REMOVED_STATION }],
    [null, 'From and To only share a name', buildSearch(TAINAN, HSR_TAINAN)],
  ])('is %s when %s', (expectedError, _condition, changes) => {
    const stations = { ...buildSearch(), ...changes };

    expect(findPlanError(timetable, stations, DEPART_NOW, NOW)).toBe(expectedError);
  });

  it.each([
    ['arrivalInPast', 'arrival', '09:00'],
    [null, 'arrival', '09:01'],
    [null, 'departure', '06:00'],
  ])('at 09:00 is %s for %s at %s', (expectedError, timeMode, time) => {
    const schedule = { timeMode, date: null, time };

    expect(findPlanError(timetable, buildSearch(), schedule, NOW)).toBe(expectedError);
  });

  it('allows a search before the timetable is read', () => {
    expect(findPlanError(undefined, buildSearch(), DEPART_NOW, NOW)).toBeNull();
  });
});
