import { assertValidQuery, listQueryStationIds } from './findQueryError';
import { toAxisMinute } from './network/timeAxis';
import { findLastRoute } from './nextAndLastRoute';
import { getOperatingDay, toOperatingDate } from './operatingDay';
import type { RouteQuery } from './route';
import { listScheduledArrivals } from './scheduledArrivals';
import { isDestinationReachable } from './search/isDestinationReachable';
import { createSearchContext } from './search/searchContext';
import { searchRoutes } from './searchRoutes';
import { getInitialWindow, getQueryInstant } from './searchWindow';
import type { Operator, Station } from './snapshot';
import { toInstant } from './time';
import { findStationPair, getStation, isDateCovered, type Timetable } from './timetable';

export type EmptyResultCause =
  | { kind: 'dateNotPublished'; operator: Operator }
  | { kind: 'stationNotServed'; stationId: string }
  | { kind: 'excludedByOptions' }
  | { kind: 'nothingThroughVia' }
  | { kind: 'noMoreTrains' }
  | { kind: 'outsideWindow' }
  | { kind: 'tooManyTransfers' };

/** A time at which the operating day and the calendar date agree. */
const NOON = '12:00';

/** The stations in the group of `stationId` that belong to one of the query's modes. */
function listUsableStations(timetable: Timetable, query: RouteQuery, stationId: string): Station[] {
  const pair = findStationPair(timetable, stationId);
  return (pair ? [pair.traId, pair.hsrId] : [stationId])
    .map((id) => getStation(timetable, id))
    .filter((station) => query.modes.includes(station.operator));
}

function isServedOnDate(timetable: Timetable, query: RouteQuery, stationId: string): boolean {
  const { startAt, endAt } = getOperatingDay(toInstant(query.date, NOON));
  return listUsableStations(timetable, query, stationId)
    .flatMap((station) => listScheduledArrivals(timetable, station.id, startAt, endAt))
    .some((arrival) => !arrival.isCancelled);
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

/** A station of the query has no chosen operator with a timetable for the date. */
function findOperatorCause(timetable: Timetable, query: RouteQuery): EmptyResultCause | null {
  for (const stationId of listQueryStationIds(query)) {
    const stations = listUsableStations(timetable, query, stationId);
    if (!stations[0]) return { kind: 'stationNotServed', stationId };
    if (!stations.some(({ operator }) => isDateCovered(timetable, operator, query.date))) {
      return { kind: 'dateNotPublished', operator: stations[0].operator };
    }
  }
  return null;
}

/** The same window has a route without the options, or without Via. */
function findRestrictionCause(timetable: Timetable, query: RouteQuery): EmptyResultCause | null {
  if (hasOptions(query) && hasRouteInWindow(timetable, removeOptions(query))) {
    return { kind: 'excludedByOptions' };
  }
  if (query.viaId !== null && hasRouteInWindow(timetable, { ...query, viaId: null })) {
    return { kind: 'nothingThroughVia' };
  }
  return null;
}

function findUnpublishedCause(timetable: Timetable, query: RouteQuery): EmptyResultCause | null {
  const operator = query.modes.find((mode) => !isDateCovered(timetable, mode, query.date));
  return operator ? { kind: 'dateNotPublished', operator } : null;
}

/** The same window has a journey with more transfers, within the operating day. */
function findTransferCause(timetable: Timetable, query: RouteQuery): EmptyResultCause | null {
  if (query.viaId !== null) return null;

  const context = createSearchContext(timetable, query, getInitialWindow(query));
  const { axis } = context.network;
  const day = getOperatingDay(getQueryInstant(query));
  const lastArrival = toAxisMinute(axis, axis.isReversed ? day.startAt : day.endAt);
  if (!isDestinationReachable(context, lastArrival)) return null;
  // The trains of an unpublished operator may save the extra transfers.
  return findUnpublishedCause(timetable, query) ?? { kind: 'tooManyTransfers' };
}

/** The same query has a route at another time of the day. */
function findTimeCause(timetable: Timetable, query: RouteQuery): EmptyResultCause | null {
  const lastRoute = findLastRoute(timetable, query);
  if (!lastRoute) {
    const isAfterMidnight = toOperatingDate(getQueryInstant(query)) !== query.date;
    return isAfterMidnight && hasRouteOnDate(timetable, query) ? { kind: 'outsideWindow' } : null;
  }
  // The window is empty, so a last route inside it departs too soon to walk to.
  const isMissed =
    lastRoute.depAt < (query.earliestDepAt ?? -Infinity) ||
    (query.timeMode === 'departure' && lastRoute.depAt <= getInitialWindow(query).endAt);
  return { kind: isMissed ? 'noMoreTrains' : 'outsideWindow' };
}

/** The query has no route at any time of the day. */
function getWholeDayCause(timetable: Timetable, query: RouteQuery): EmptyResultCause {
  if (hasOptions(query) && hasRouteOnDate(timetable, removeOptions(query))) {
    return { kind: 'excludedByOptions' };
  }

  const unpublishedCause = findUnpublishedCause(timetable, query);
  if (unpublishedCause) return unpublishedCause;

  const stationId = listQueryStationIds(query).find((id) => !isServedOnDate(timetable, query, id));
  if (stationId) return { kind: 'stationNotServed', stationId };

  return { kind: query.viaId === null ? 'tooManyTransfers' : 'nothingThroughVia' };
}

/** Names the reason why the initial window of `query` has no route. */
export function explainEmptyResult(timetable: Timetable, query: RouteQuery): EmptyResultCause {
  assertValidQuery(timetable, query);
  return (
    findOperatorCause(timetable, query) ??
    findRestrictionCause(timetable, query) ??
    findTransferCause(timetable, query) ??
    findTimeCause(timetable, query) ??
    getWholeDayCause(timetable, query)
  );
}
