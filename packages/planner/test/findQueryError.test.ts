import { describe, expect, it } from 'vitest';

import { findQueryError, searchRoutes } from '../src';
import { buildQuery, buildTimetable, buildTrain } from '../testing';
import { buildPair } from './support/fixtures';

const timetable = buildTimetable([buildTrain('1', { A: '08:00', C: '08:15', B: '08:30' })], {
  stationPairs: [buildPair('A')],
});

describe('findQueryError', () => {
  it.each([
    [{}, null],
    [{ viaId: 'C' }, null],
    [{ fromId: 'Z' }, 'unknownStation'],
    [{ toId: 'Z' }, 'unknownStation'],
    [{ viaId: 'Z' }, 'unknownStation'],
    [{ toId: 'A' }, 'sameStation'],
    [{ toId: 'HSR-A' }, 'sameStation'],
    [{ viaId: 'HSR-A' }, 'viaMatchesEndpoint'],
    [{ viaId: 'B' }, 'viaMatchesEndpoint'],
  ])('for A to B with %j returns %s', (overrides, expected) => {
    expect(findQueryError(timetable, buildQuery(overrides))).toBe(expected);
  });
});

describe('searchRoutes', () => {
  it('names the stations of an invalid query', () => {
    expect(() => searchRoutes(timetable, buildQuery({ toId: 'Z' }))).toThrow(
      /not in the timetable.*"toId":"Z"/,
    );
  });
});
