import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { mergeRoutes, searchRoutes, type RouteQuery, type TimeMode, type Timetable } from '../src';
import { buildQuery, buildTimetable, buildTrain } from '../testing';
import { buildFrequentTrains, buildPair, toDefaultInstant } from './support/fixtures';
import { toTrainSequences } from './support/routeLists';

type Side = 'earlierWindow' | 'laterWindow';

const STATION_PAIRS = [buildPair('A'), buildPair('B')];

/** The routes of the first page and of every page on one side of it. */
function listPages(timetable: Timetable, query: RouteQuery, side: Side) {
  let page = searchRoutes(timetable, query);
  const pages = [page.routes];
  for (let window = page[side]; window; window = page[side]) {
    page = searchRoutes(timetable, query, window);
    pages.push(page.routes);
  }
  return pages;
}

describe('Later trains', () => {
  it('starts one minute after a window that the limit did not cut', () => {
    const page = searchRoutes(buildTimetable(buildFrequentTrains('08:00', 30)), buildQuery());

    expect(page.laterWindow).toMatchObject({
      startAt: toDefaultInstant('14:01'),
      endAt: toDefaultInstant('20:01'),
    });
  });

  it('starts at the first route that the limit left out', () => {
    const page = searchRoutes(buildTimetable(buildFrequentTrains('08:00', 31)), buildQuery());

    expect(page.laterWindow?.startAt).toBe(toDefaultInstant('10:30'));
  });

  it('measures the walk to a paired station from the original time', () => {
    const timetable = buildTimetable(
      [
        ...buildFrequentTrains('08:00', 30),
        buildTrain('0633', { 'HSR-A': '10:30', 'HSR-B': '11:00' }),
      ],
      { stationPairs: STATION_PAIRS },
    );

    const pages = listPages(timetable, buildQuery(), 'laterWindow');

    expect(pages.map(toTrainSequences)[1]).toEqual(['0633']);
  });

  it('advances when more than 30 routes depart in its first minute', () => {
    const trains = Array.from({ length: 35 }, (_, index) =>
      buildTrain(String(index), { A: '08:00', B: `09:${10 + index}` }),
    );

    const page = searchRoutes(buildTimetable(trains), buildQuery());

    expect(page.laterWindow?.startAt).toBe(toDefaultInstant('08:01'));
  });

  it('reaches a train that departs after midnight of the last covered date', () => {
    const timetable = buildTimetable([buildTrain('1', { C: '23:50', A: '24:20', B: '24:40' })]);

    const pages = listPages(timetable, buildQuery({ time: '18:10' }), 'laterWindow');

    expect(pages.map(toTrainSequences)).toEqual([[], ['1']]);
  });

  it('ends after the last covered date', () => {
    const timetable = buildTimetable(buildFrequentTrains('08:00', 1));

    expect(searchRoutes(timetable, buildQuery({ time: '22:00' })).laterWindow).toBeNull();
  });
});

describe('Earlier trains', () => {
  const trains = buildFrequentTrains('08:00', 48);
  const timetable = buildTimetable(trains);

  it('ends one minute before the window', () => {
    expect(searchRoutes(timetable, buildQuery()).earlierWindow).toMatchObject({
      startAt: toDefaultInstant('01:59'),
      endAt: toDefaultInstant('07:59'),
    });
  });

  it('keeps the 30 routes nearest the existing list', () => {
    const pages = listPages(timetable, buildQuery({ time: '12:00' }), 'earlierWindow');

    expect(pages.map(toTrainSequences)[1]).toEqual(trains.slice(-30).map((train) => train.number));
  });

  it('ends before the first covered date', () => {
    expect(searchRoutes(timetable, buildQuery({ time: '00:00' })).earlierWindow).toBeNull();
  });

  it('ends at earliestDepAt', () => {
    const query = buildQuery({ earliestDepAt: toDefaultInstant('08:00') });

    expect(searchRoutes(timetable, query).earlierWindow).toBeNull();
  });
});

describe.each<TimeMode>(['departure', 'arrival'])('paging both ways by %s time', (timeMode) => {
  // Durations differ by less than an hour, so no train dominates another.
  const directTrains = fc.uniqueArray(
    fc.record({
      departure: fc.integer({ min: 300, max: 1200 }),
      duration: fc.integer({ min: 10, max: 60 }),
      prefix: fc.constantFrom('', 'HSR-'),
    }),
    { selector: (train) => train.departure, minLength: 1, maxLength: 200, size: 'max' },
  );

  it('lists every direct train exactly once', () => {
    const property = fc.property(directTrains, (records) => {
      const trains = records.map(({ departure, duration, prefix }) => {
        const minutes = [departure, departure + duration];
        return buildTrain(
          String(departure),
          { [`${prefix}A`]: '00:00', [`${prefix}B`]: '00:00' },
          { arrivalMinutes: minutes, departureMinutes: minutes },
        );
      });
      const timetable = buildTimetable(trains, { stationPairs: STATION_PAIRS });
      const query = buildQuery({ time: '12:00', timeMode });

      const routes = mergeRoutes(
        ...listPages(timetable, query, 'earlierWindow'),
        ...listPages(timetable, query, 'laterWindow'),
      );

      expect(toTrainSequences(routes).sort()).toEqual(trains.map((train) => train.number).sort());
    });
    fc.assert(property, { seed: 20270108, numRuns: 50, unbiased: true });
  });
});
