import { listQueryStationIds } from './findQueryError';
import { findLastRoute } from './nextAndLastRoute';
import { getOperatingDay, toOperatingDate } from './operatingDay';
import type { RouteQuery } from './route';
import { listScheduledArrivals } from './scheduledArrivals';
import { searchRoutes } from './searchRoutes';
import { getInitialWindow, getQueryInstant } from './searchWindow';
import type { Operator, Station } from './snapshot';
import { toInstant } from './time';
import { findStationPair, isDateCovered, type Timetable } from './timetable';

export type EmptyResultCause =
  | { kind: 'dateNotPublished'; operator: Operator }
  | { kind: 'stationNotServed'; stationId: string }
  | { kind: 'excludedByOptions' }
  | { kind: 'nothingThroughVia' }
  | { kind: 'noMoreTrains' }
  | { kind: 'outsideWindow' }
  | { kind: 'tooManyTransfers' };

type CauseFinder = (timetable: Timetable, query: RouteQuery) => EmptyResultCause | undefined;

const NOON = '12:00';

/** The stations in the group of `stationId` that belong to one of the query's modes. */
function listUsableStations(timetable: Timetable, query: RouteQuery, stationId: string): Station[] {
  const pair = findStationPair(timetable, stationId);
  return (pair ? [pair.traId, pair.hsrId] : [stationId])
    .flatMap((id) => timetable.stationsById.get(id) ?? [])
    .filter((station) => query.modes.includes(station.operator));
}

function hasOptions(query: RouteQuery): boolean {
  return query.icCardOnly || query.extraTransferMinutes > 0;
}

function removeOptions(query: RouteQuery): RouteQuery {
  return { ...query, icCardOnly: false, extraTransferMinutes: 0 };
}

function hasRouteInWindow(timetable: Timetable, query: RouteQuery): boolean {
  return searchRoutes(timetable, query).routes.length > 0;
}

function hasRouteOnDate(timetable: Timetable, query: RouteQuery): boolean {
  return findLastRoute(timetable, { ...query, time: NOON }) !== undefined;
}

const findModeCause: CauseFinder = (timetable, query) => {
  const stationId = listQueryStationIds(query).find(
    (id) => listUsableStations(timetable, query, id).length === 0,
  );
  return stationId === undefined ? undefined : { kind: 'stationNotServed', stationId };
};

const findUnpublishedStationCause: CauseFinder = (timetable, query) => {
  const station = listQueryStationIds(query)
    .map((id) => listUsableStations(timetable, query, id))
    .find(
      (group) => !group.some(({ operator }) => isDateCovered(timetable, operator, query.date)),
    )?.[0];
  return station && { kind: 'dateNotPublished', operator: station.operator };
};

const findRestrictionCause: CauseFinder = (timetable, query) => {
  if (hasOptions(query) && hasRouteInWindow(timetable, removeOptions(query))) {
    return { kind: 'excludedByOptions' };
  }
  if (query.viaId !== null && hasRouteInWindow(timetable, { ...query, viaId: null })) {
    return { kind: 'nothingThroughVia' };
  }
  return undefined;
};

const findTimeCause: CauseFinder = (timetable, query) => {
  const lastRoute = findLastRoute(timetable, query);
  if (!lastRoute) {
    const isBeforeOperatingDay = toOperatingDate(getQueryInstant(query)) !== query.date;
    return isBeforeOperatingDay && hasRouteOnDate(timetable, query)
      ? { kind: 'outsideWindow' }
      : undefined;
  }
  // The window is empty, so a last route inside it leaves too soon to walk to.
  const isMissed =
    lastRoute.depAt < (query.earliestDepAt ?? -Infinity) ||
    (query.timeMode === 'departure' && lastRoute.depAt <= getInitialWindow(query).endAt);
  return { kind: isMissed ? 'noMoreTrains' : 'outsideWindow' };
};

const findWholeDayCause: CauseFinder = (timetable, query) => {
  if (hasOptions(query) && hasRouteOnDate(timetable, removeOptions(query))) {
    return { kind: 'excludedByOptions' };
  }

  const operator = query.modes.find((mode) => !isDateCovered(timetable, mode, query.date));
  if (operator) return { kind: 'dateNotPublished', operator };

  const { startAt, endAt } = getOperatingDay(toInstant(query.date, NOON));
  const stationId = listQueryStationIds(query).find((id) =>
    listUsableStations(timetable, query, id)
      .flatMap((station) => listScheduledArrivals(timetable, station.id, startAt, endAt))
      .every((arrival) => arrival.isCancelled),
  );
  if (stationId !== undefined) return { kind: 'stationNotServed', stationId };

  return query.viaId === null ? undefined : { kind: 'nothingThroughVia' };
};

/** Names the reason why the initial window of `query` has no route. */
export function explainEmptyResult(timetable: Timetable, query: RouteQuery): EmptyResultCause {
  return (
    findModeCause(timetable, query) ??
    findUnpublishedStationCause(timetable, query) ??
    findRestrictionCause(timetable, query) ??
    findTimeCause(timetable, query) ??
    findWholeDayCause(timetable, query) ?? { kind: 'tooManyTransfers' }
  );
}
