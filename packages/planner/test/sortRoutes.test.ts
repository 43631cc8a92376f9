import { describe, expect, it } from 'vitest';

import { mergeRoutes, MS_PER_MINUTE, sortRoutes, type Route, type SortOrder } from '../src';

type Values = [departure: number, arrival: number, fare: number | null, transferCount: number];

function buildRoute(values: Values): Route {
  const [departure, arrival, totalFareNtd, transferCount] = values;
  return {
    key: values.join(),
    legs: [],
    depAt: departure * MS_PER_MINUTE,
    arrAt: arrival * MS_PER_MINUTE,
    totalMinutes: arrival - departure,
    waitMinutes: 0,
    totalFareNtd,
    transferCount,
  };
}

describe('sortRoutes', () => {
  const second = buildRoute([10, 60, 100, 1]);

  // Each route ties `second` on the earlier keys, wins on the named one and loses on the rest.
  it.each<[SortOrder, string, Values]>([
    ['departure', 'departure', [9, 70, 200, 2]],
    ['departure', 'arrival', [10, 59, 200, 2]],
    ['departure', 'fare', [10, 60, 99, 2]],
    ['departure', 'transfers', [10, 60, 100, 0]],
    ['arrival', 'arrival', [0, 59, 200, 2]],
    ['arrival', 'duration', [11, 60, 200, 2]],
    ['arrival', 'fare', [10, 60, 99, 2]],
    ['arrival', 'transfers', [10, 60, 100, 0]],
    ['duration', 'duration', [20, 69, 200, 2]],
    ['duration', 'fare', [20, 70, 99, 2]],
    ['duration', 'transfers', [20, 70, 100, 0]],
    ['duration', 'departure', [9, 59, 100, 1]],
    ['fare', 'fare', [20, 90, 99, 2]],
    ['fare', 'duration', [20, 69, 100, 2]],
    ['fare', 'transfers', [20, 70, 100, 0]],
    ['fare', 'departure', [9, 59, 100, 1]],
    ['transfers', 'transfers', [20, 90, 200, 0]],
    ['transfers', 'duration', [20, 69, 200, 1]],
    ['transfers', 'fare', [20, 70, 99, 1]],
    ['transfers', 'departure', [9, 59, 100, 1]],
  ])('in %s order compares %s', (sortOrder, _, values) => {
    const first = buildRoute(values);

    expect(sortRoutes([second, first], sortOrder)).toEqual([first, second]);
  });

  it('puts a missing fare last', () => {
    const unpriced = buildRoute([0, 10, null, 0]);

    expect(sortRoutes([unpriced, second], 'fare')).toEqual([second, unpriced]);
  });

  it('leaves its input unchanged', () => {
    const routes = [second, buildRoute([0, 10, 100, 0])];

    sortRoutes(routes, 'departure');

    expect(routes[0]).toBe(second);
  });
});

describe('mergeRoutes', () => {
  const early = buildRoute([0, 30, 100, 0]);
  const late = buildRoute([10, 40, 100, 0]);

  it('lists each entry once, by departure', () => {
    expect(mergeRoutes([late], [early, { ...late }])).toEqual([early, late]);
  });

  it('keeps the object from the first list, so that its row need not render again', () => {
    expect(mergeRoutes([late], [{ ...late }])[0]).toBe(late);
  });
});
