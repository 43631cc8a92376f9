// An exhaustive search that shares no code with the planner, in minutes after `startDate`.
import type { RouteQuery, Snapshot, StationPair, Train } from '../../src';

export interface Ride {
  runKey: string;
  trainNumber: string;
  boardId: string;
  alightId: string;
  boardIndex: number;
  alightIndex: number;
  departure: number;
  arrival: number;
  fare: number | null;
  /** The groups of the stops after boarding. */
  groupIds: string[];
}

export function toSnapshotMinute(snapshot: Snapshot, instant: number): number {
  return (instant - Date.parse(`${snapshot.startDate}T00:00+08:00`)) / 60_000;
}

function findPair(snapshot: Snapshot, stationId: string): StationPair | undefined {
  return snapshot.stationPairs.find((pair) => [pair.traId, pair.hsrId].includes(stationId));
}

function getGroupId(snapshot: Snapshot, stationId: string): string {
  return findPair(snapshot, stationId)?.traId ?? stationId;
}

export function getWalkMinutes(snapshot: Snapshot, idA: string, idB: string): number {
  return idA === idB ? 0 : (findPair(snapshot, idA)?.walkMinutes ?? NaN);
}

function findFare(
  snapshot: Snapshot,
  train: Train,
  fromIndex: number,
  toIndex: number,
): number | null {
  const fareRow = snapshot.fares.find(
    (row) =>
      row.type === train.type &&
      row.fareDirection === train.fareDirection &&
      row.fromIndex === fromIndex,
  );
  return fareRow?.adultNtd[fareRow.toIndexes.indexOf(toIndex)] ?? null;
}

function listRides(snapshot: Snapshot, train: Train, dayOffset: number): Ride[] {
  const stops = train.stationIndexes
    .map((stationIndex, index) => ({
      index,
      stationIndex,
      id: snapshot.stations[stationIndex]?.id ?? '',
      arrival: dayOffset * 1440 + (train.arrivalMinutes[index] ?? NaN),
      departure: dayOffset * 1440 + (train.departureMinutes[index] ?? NaN),
    }))
    .filter((stop) => !train.cancelledStopIndexes.includes(stop.index));

  return stops.flatMap((board, position) =>
    stops.slice(position + 1).map((alight, offset, laterStops) => ({
      runKey: `${train.operator}/${train.number}/${dayOffset}`,
      trainNumber: train.number,
      boardId: board.id,
      alightId: alight.id,
      boardIndex: board.index,
      alightIndex: alight.index,
      departure: board.departure,
      arrival: alight.arrival,
      fare: findFare(snapshot, train, board.stationIndex, alight.stationIndex),
      groupIds: laterStops.slice(0, offset + 1).map((stop) => getGroupId(snapshot, stop.id)),
    })),
  );
}

function isTrainAllowed(snapshot: Snapshot, query: RouteQuery, train: Train): boolean {
  const acceptsIcCard = snapshot.trainTypes.find(({ id }) => id === train.type)?.acceptsIcCard;
  const isExcluded = query.icCardOnly && train.operator === 'TRA' && !acceptsIcCard;
  return query.modes.includes(train.operator) && !isExcluded;
}

/** Every feasible sequence of rides, whatever the window. */
export function listFeasibleRoutes(snapshot: Snapshot, query: RouteQuery): Ride[][] {
  const toGroupId = (stationId: string): string => getGroupId(snapshot, stationId);
  const rides = snapshot.trains
    .filter((train) => isTrainAllowed(snapshot, query, train))
    .flatMap((train) => train.dayOffsets.flatMap((offset) => listRides(snapshot, train, offset)));

  function canConnect(previous: Ride, next: Ride): boolean {
    const gap = next.departure - previous.arrival;
    if (gap < 0 || gap > 90 || toGroupId(previous.alightId) !== toGroupId(next.boardId)) {
      return false;
    }
    const walkMinutes = getWalkMinutes(snapshot, previous.alightId, next.boardId);
    return gap >= (walkMinutes === 0 ? 8 : walkMinutes + 10) + query.extraTransferMinutes;
  }

  function extendRoute(previousLegs: Ride[], ride: Ride): Ride[][] {
    const legs = [...previousLegs, ride];
    const groupIds = [toGroupId(query.fromId), ...legs.flatMap((leg) => leg.groupIds)];
    if (new Set(groupIds).size < groupIds.length) return [];
    if (previousLegs.some((leg) => leg.runKey === ride.runKey)) return [];
    if (toGroupId(ride.alightId) === toGroupId(query.toId)) return [legs];
    if (legs.length === 3) return [];
    return rides
      .filter((next) => canConnect(ride, next))
      .flatMap((next) => extendRoute(legs, next));
  }

  const { viaId } = query;
  const earliestDeparture = toSnapshotMinute(snapshot, query.earliestDepAt ?? -Infinity);
  return rides
    .filter((ride) => toGroupId(ride.boardId) === toGroupId(query.fromId))
    .filter((ride) => ride.departure >= earliestDeparture)
    .flatMap((ride) => extendRoute([], ride))
    .filter(
      (legs) =>
        viaId === null || (legs.length === 2 && legs[0]?.groupIds.at(-1) === toGroupId(viaId)),
    );
}
