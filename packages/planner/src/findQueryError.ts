import type { RouteQuery } from './route';
import { isSameStationGroup, type Timetable } from './timetable';

export type QueryError = 'unknownStation' | 'sameStation' | 'viaMatchesEndpoint';

type QueryStations = Pick<RouteQuery, 'fromId' | 'toId' | 'viaId'>;

export function listQueryStationIds({ fromId, toId, viaId }: QueryStations): string[] {
  return viaId === null ? [fromId, toId] : [fromId, toId, viaId];
}

export function findQueryError(timetable: Timetable, stations: QueryStations): QueryError | null {
  const { fromId, toId, viaId } = stations;
  if (!listQueryStationIds(stations).every((id) => timetable.stationsById.has(id))) {
    return 'unknownStation';
  }
  if (isSameStationGroup(timetable, fromId, toId)) return 'sameStation';
  if (viaId !== null && [fromId, toId].some((id) => isSameStationGroup(timetable, id, viaId))) {
    return 'viaMatchesEndpoint';
  }
  return null;
}

const ERROR_MESSAGES: Record<QueryError, string> = {
  unknownStation: 'a station id is not in the timetable',
  sameStation: 'fromId and toId are in the same station group',
  viaMatchesEndpoint: 'viaId is in the station group of fromId or toId',
};

export function assertValidQuery(timetable: Timetable, stations: QueryStations): void {
  const error = findQueryError(timetable, stations);
  if (error === null) return;
  const { fromId, toId, viaId } = stations;
  throw new RangeError(`${ERROR_MESSAGES[error]}: ${JSON.stringify({ fromId, toId, viaId })}`);
}
