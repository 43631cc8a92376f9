import {
  buildTestQuery,
  buildTestTimetable,
  HSR_TAOYUAN,
  TAINAN,
  TAOYUAN,
} from '../../../testing/testNetwork';
import { findNearbyHighSpeed } from './findNearbyHighSpeed';

function findSuggestions(overrides) {
  return findNearbyHighSpeed(buildTestTimetable(), buildTestQuery(overrides));
}

describe('findNearbyHighSpeed', () => {
  it.each(['fromId', 'toId'])('replaces %s with its unpaired high-speed namesake', (endpoint) => {
    expect(findSuggestions({ [endpoint]: TAOYUAN })).toMatchObject([
      { endpoint, query: buildTestQuery({ [endpoint]: HSR_TAOYUAN }) },
    ]);
  });

  it.each([
    ['a conventional train connects with the namesake', { toId: TAINAN }],
    ['the station is the high-speed one', { toId: HSR_TAOYUAN }],
    ['high-speed rail is not selected', { toId: TAOYUAN, modes: ['TRA'] }],
    ['the namesake is the other endpoint', { fromId: HSR_TAOYUAN, toId: TAOYUAN }],
  ])('suggests nothing when %s', (_condition, overrides) => {
    expect(findSuggestions(overrides)).toEqual([]);
  });
});
