import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createTimetable,
  MS_PER_MINUTE,
  searchMoreRoutes,
  searchRoutes,
  type Route,
  type RouteQuery,
  type SearchWindow,
  type Snapshot,
  type TimeMode,
} from '../src';
import { getInitialWindow } from '../src/searchWindow';
import { generateScenario } from './support/arbitraries';
import { toSnapshotMinute } from './support/listFeasibleRoutes';
import { searchExhaustively, type RankedRoute } from './support/searchExhaustively';

const RUN_OPTIONS = { seed: 20270108, numRuns: 60, unbiased: true };

const scenarios = fc.oneof(
  generateScenario({ maxTrainCount: 100, maxStopCount: 2, spreadMinutes: 120 }),
  generateScenario({ maxTrainCount: 80, maxStopCount: 3, spreadMinutes: 150 }),
  generateScenario({ maxTrainCount: 60, maxStopCount: 7, spreadMinutes: 150 }),
  generateScenario({ maxTrainCount: 180, maxStopCount: 5, spreadMinutes: 600 }),
);

function getActualLists(snapshot: Snapshot, query: RouteQuery, window: SearchWindow) {
  const formatRoute = ({ legs }: Route) =>
    legs
      .map((leg) => {
        const times = [leg.depAt, leg.arrAt].map((instant) => toSnapshotMinute(snapshot, instant));
        return [leg.trainNumber, leg.boardId, leg.alightId, ...times, leg.fareNtd];
      })
      .join(' + ');
  const timetable = createTimetable(snapshot);
  const page = searchRoutes(timetable, query, window);
  return {
    mainList: page.routes.map(formatRoute).sort(),
    moreRoutes: searchMoreRoutes(timetable, query, page).map(formatRoute),
  };
}

function getExpectedLists(snapshot: Snapshot, query: RouteQuery, window: SearchWindow) {
  const formatRoute = ({ legs }: RankedRoute) =>
    legs
      .map((leg) => [
        leg.trainNumber,
        leg.boardId,
        leg.alightId,
        leg.departure,
        leg.arrival,
        leg.fare,
      ])
      .join(' + ');
  const { mainList, moreRoutes } = searchExhaustively(snapshot, query, window);
  return { mainList: mainList.map(formatRoute).sort(), moreRoutes: moreRoutes.map(formatRoute) };
}

describe.each<TimeMode>(['departure', 'arrival'])('a search by %s time', (timeMode) => {
  it.each<[string, (query: RouteQuery) => Partial<RouteQuery>]>([
    ['default options', () => ({})],
    ['Via', ({ viaId }) => ({ viaId })],
    ['one operator', () => ({ modes: ['TRA'] })],
    ['icCardOnly', () => ({ icCardOnly: true })],
    ['extraTransferMinutes', () => ({ extraTransferMinutes: 10 })],
    [
      'earliestDepAt',
      (query) => ({ earliestDepAt: getInitialWindow(query).startAt + 120.25 * MS_PER_MINUTE }),
    ],
  ])('with %s matches the exhaustive search', (_, getOverrides) => {
    const property = fc.property(scenarios, ({ snapshot, query: drawnQuery }) => {
      const baseQuery = { ...drawnQuery, timeMode };
      const query = { ...baseQuery, viaId: null, ...getOverrides(baseQuery) };
      const window = getInitialWindow(query);

      expect(getActualLists(snapshot, query, window)).toEqual(
        getExpectedLists(snapshot, query, window),
      );
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it.each(['earlierWindow', 'laterWindow'] as const)(
    'in its %s matches the exhaustive search',
    (side) => {
      const property = fc.property(scenarios, ({ snapshot, query: drawnQuery }) => {
        const query = { ...drawnQuery, timeMode, viaId: null };
        const window = searchRoutes(createTimetable(snapshot), query)[side];
        fc.pre(window !== null);

        expect(getActualLists(snapshot, query, window)).toEqual(
          getExpectedLists(snapshot, query, window),
        );
      });
      fc.assert(property, RUN_OPTIONS);
    },
  );
});
