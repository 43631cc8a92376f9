import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTimetable, MS_PER_HOUR, searchMoreRoutes, searchRoutes, toInstant } from '../src';
import type { Route, RouteQuery, Snapshot, TimeMode } from '../src';
import { generateScenario, type Scenario } from './support/arbitraries';
import { toSnapshotMinute } from './support/listFeasibleRoutes';
import { searchExhaustively, type RankedRoute } from './support/searchExhaustively';

const RUN_OPTIONS = { seed: 20270108, numRuns: 100, unbiased: true };

const scenarios = fc.oneof(
  generateScenario({ trainCount: 60, spreadMinutes: 150 }),
  generateScenario({ trainCount: 120, spreadMinutes: 600 }),
);

function formatActual(snapshot: Snapshot, routes: Route[]) {
  return routes.map(({ legs }) =>
    legs
      .map((leg) => {
        const times = [leg.depAt, leg.arrAt].map((instant) => toSnapshotMinute(snapshot, instant));
        return [leg.trainNumber, leg.boardId, leg.alightId, ...times, leg.fareNtd].join(' ');
      })
      .join(', '),
  );
}

function formatExpected(routes: RankedRoute[]) {
  return routes.map(({ legs }) =>
    legs
      .map((leg) =>
        [leg.trainNumber, leg.boardId, leg.alightId, leg.departure, leg.arrival, leg.fare].join(
          ' ',
        ),
      )
      .join(', '),
  );
}

describe.each<TimeMode>(['departure', 'arrival'])('a search by %s time', (timeMode) => {
  function assertProperty(check: (scenario: Scenario) => void) {
    const property = fc.property(scenarios, ({ snapshot, query }) => {
      check({ snapshot, query: { ...query, timeMode } });
    });
    fc.assert(property, RUN_OPTIONS);
  }

  describe.each<[string, (query: RouteQuery) => Partial<RouteQuery>]>([
    ['default options', () => ({})],
    ['Via', ({ viaId }) => ({ viaId })],
    ['one operator', () => ({ modes: ['TRA'] })],
    ['icCardOnly', () => ({ icCardOnly: true })],
    ['extraTransferMinutes', () => ({ extraTransferMinutes: 10 })],
    [
      'earliestDepAt',
      ({ date, time }) => ({
        earliestDepAt:
          toInstant(date, time) + (timeMode === 'arrival' ? -2 : 0.5) * MS_PER_HOUR + 1,
      }),
    ],
  ])('with %s', (_, getOverrides) => {
    function runSearches(scenario: Scenario) {
      const query = { ...scenario.query, viaId: null, ...getOverrides(scenario.query) };
      const timetable = createTimetable(scenario.snapshot);
      const page = searchRoutes(timetable, query);
      return {
        mainList: page.routes,
        moreRoutes: searchMoreRoutes(timetable, query, page),
        expected: searchExhaustively(scenario.snapshot, query, page.window),
      };
    }

    it('matches the exhaustive main list', () => {
      assertProperty((scenario) => {
        const { mainList, expected } = runSearches(scenario);

        expect(formatActual(scenario.snapshot, mainList).sort()).toEqual(
          formatExpected(expected.mainList).sort(),
        );
      });
    });

    it('matches the exhaustive More routes', () => {
      assertProperty((scenario) => {
        const { moreRoutes, expected } = runSearches(scenario);

        expect(formatActual(scenario.snapshot, moreRoutes)).toEqual(
          formatExpected(expected.moreRoutes),
        );
      });
    });
  });

  it.each(['earlierWindow', 'laterWindow'] as const)(
    'matches the exhaustive list of its %s',
    (side) => {
      assertProperty(({ snapshot, query: viaQuery }) => {
        const query = { ...viaQuery, viaId: null };
        const timetable = createTimetable(snapshot);
        const window = searchRoutes(timetable, query)[side];
        fc.pre(window !== null);

        const { routes } = searchRoutes(timetable, query, window);

        expect(formatActual(snapshot, routes).sort()).toEqual(
          formatExpected(searchExhaustively(snapshot, query, window).mainList).sort(),
        );
      });
    },
  );
});
