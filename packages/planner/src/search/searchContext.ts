import { assertValidQuery } from '../findQueryError';
import { getElement } from '../getElement';
import { getNetwork } from '../network/getNetwork';
import type { Network, Run, StationGroup, Stop } from '../network/network';
import { fromAxisMinute, toAxisMinute } from '../network/timeAxis';
import type { RouteQuery } from '../route';
import { getMinimumTransferMinutes } from '../rules';
import { getQueryInstant, type SearchWindow } from '../searchWindow';
import { toTaiwanDate } from '../time';
import { findStationIndex, type Timetable } from '../timetable';

/** A query on the network's axis. On a reversed axis the origin is the query's To. */
export interface SearchContext {
  network: Network;
  origin: StationGroup;
  destination: StationGroup;
  via: StationGroup | null;
  windowStart: number;
  windowEnd: number;
  /** Where a route may start between two minutes inclusive, in departure order. */
  listBoardingStops: (start: number, end: number) => Stop[];
  /** Where a route may end. */
  destinationStops: Stop[];
  isRunAllowed: (run: Run) => boolean;
  /** Checks the minimum gap; callers stop scanning at the maximum. */
  canTransfer: (alight: Stop, board: Stop) => boolean;
}

export function getSearchNetwork(
  timetable: Timetable,
  { timeMode }: RouteQuery,
  window: SearchWindow,
): Network {
  const date = toTaiwanDate(timeMode === 'departure' ? window.startAt : window.endAt);
  return getNetwork(timetable, date, timeMode);
}

export function createSearchContext(
  timetable: Timetable,
  query: RouteQuery,
  window: SearchWindow,
): SearchContext {
  assertValidQuery(timetable, query);
  const network = getSearchNetwork(timetable, query, window);
  const { axis } = network;
  const getGroup = (stationId: string): StationGroup =>
    getElement(network.groupsByStationIndex, findStationIndex(timetable, stationId));

  const originId = axis.isReversed ? query.toId : query.fromId;
  const originStationIndex = findStationIndex(timetable, originId);
  const origin = getGroup(originId);
  const destination = getGroup(axis.isReversed ? query.fromId : query.toId);
  const queryMinute = toAxisMinute(axis, getQueryInstant(query));
  const windowStart = toAxisMinute(axis, axis.isReversed ? window.endAt : window.startAt);

  function isRunAllowed({ train, trainType }: Run): boolean {
    if (query.icCardOnly && train.operator === 'TRA' && !trainType.acceptsIcCard) return false;
    return query.modes.includes(train.operator);
  }

  function canTransfer(alight: Stop, board: Stop): boolean {
    const walkMinutes = alight.stationIndex === board.stationIndex ? null : board.group.walkMinutes;
    const minimumGap = getMinimumTransferMinutes(walkMinutes) + query.extraTransferMinutes;
    return board.run !== alight.run && board.departure - alight.arrival >= minimumGap;
  }

  // Either end of a route can be its real departure, depending on the axis.
  function isUsableEnd(run: Run, minute: number): boolean {
    return (
      minute >= windowStart &&
      isRunAllowed(run) &&
      (query.earliestDepAt === null || fromAxisMinute(axis, minute) >= query.earliestDepAt)
    );
  }

  // A rider who pages back past the query's time can also start the walk earlier.
  function hasTimeToWalk(stop: Stop): boolean {
    if (stop.stationIndex === originStationIndex || windowStart < queryMinute) return true;
    return stop.departure >= queryMinute + (origin.walkMinutes ?? 0);
  }

  return {
    network,
    origin,
    destination,
    via: query.viaId === null ? null : getGroup(query.viaId),
    windowStart,
    windowEnd: toAxisMinute(axis, axis.isReversed ? window.startAt : window.endAt),
    listBoardingStops: (start, end) =>
      origin.stops
        .filter((stop) => stop.departure >= start && stop.departure <= end)
        .filter((stop) => isUsableEnd(stop.run, stop.departure) && hasTimeToWalk(stop)),
    destinationStops: destination.stops.filter((stop) => isUsableEnd(stop.run, stop.arrival)),
    isRunAllowed,
    canTransfer,
  };
}
