import { explainEmptyResult } from '@twinrail/planner';
import { buildTrain } from '@twinrail/planner/testing';

import {
  buildTestQuery,
  buildTestTimetable,
  TAINAN,
  TAOYUAN,
  TODAY,
  TOMORROW,
  TRAINS,
} from '../../../testing/testNetwork';
import { LOCALES } from '../../i18n';
import { formatEmptyMessage, formatEmptyTitle } from './describeEmptyResult';

/** Only a fourth train reaches this station from Ruifang. */
const DISTANT_STATION = 'TRA-4210';

const timetable = buildTestTimetable([
  ...TRAINS,
  buildTrain('3100', { [TAINAN]: '13:10', [DISTANT_STATION]: '13:15' }),
]);

function buildEmptyResult(overrides) {
  const query = buildTestQuery(overrides);
  return { timetable, query, cause: explainEmptyResult(timetable, query) };
}

describe('formatEmptyTitle', () => {
  it.each([
    ['No more trains today', { time: '23:00' }],
    ['No more trains on Sat 9 Jan', { date: TOMORROW, time: '23:00' }],
    ['No more trains until morning', { date: TOMORROW, time: '00:30' }],
    ['No trains at that time', { time: '03:00' }],
    ['No train gets there by 12:00', { timeMode: 'arrival', time: '12:00' }],
    ['Date not published yet', { date: '2027-01-20' }],
    ['Station not served', { modes: ['HSR'] }],
    ['Nothing through that station', { viaId: TAOYUAN }],
    ['Your options rule out every route', { toId: TAOYUAN, icCardOnly: true }],
    ['More than two transfers needed', { toId: DISTANT_STATION }],
  ])('is "%s" for %j', (expectedTitle, overrides) => {
    expect(formatEmptyTitle(LOCALES.en, buildEmptyResult(overrides), TODAY)).toBe(expectedTitle);
  });
});

describe('formatEmptyMessage', () => {
  it.each([
    ['a station with no train that day', { toId: DISTANT_STATION, date: TOMORROW }, 'on this date'],
    ['the last departure', { time: '23:00' }, 'last train was the 10:00'],
    [
      'the unpublished operator and date',
      { date: '2027-01-20' },
      'no TRA timetable for Wed 20 Jan',
    ],
    [
      'the mode and the station that it misses',
      { modes: ['HSR'] },
      'No HSR train stops at Ruifang.',
    ],
  ])('names %s', (_subject, overrides, expectedText) => {
    expect(formatEmptyMessage(LOCALES.en, buildEmptyResult(overrides))).toContain(expectedText);
  });
});
