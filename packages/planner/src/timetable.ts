import { getElement } from './getElement';
import type { Operator, Snapshot, Station, StationPair, Train, TrainType } from './snapshot';
import { countDaysBetween, type IsoDate } from './time';

/** A snapshot with its lookup tables. Searches index each date on first use. */
export interface Timetable {
  readonly snapshot: Snapshot;
  readonly stationsById: ReadonlyMap<string, Station>;
}

export function createTimetable(snapshot: Snapshot): Timetable {
  return {
    snapshot,
    stationsById: new Map(snapshot.stations.map((station) => [station.id, station])),
  };
}

export function getStation(timetable: Timetable, stationId: string): Station {
  const station = timetable.stationsById.get(stationId);
  if (!station) throw new RangeError(`stationId "${stationId}" is not in the timetable`);
  return station;
}

export function getStationId(timetable: Timetable, stationIndex: number): string {
  return getElement(timetable.snapshot.stations, stationIndex).id;
}

/** Returns -1 for an unknown `stationId`. */
export function findStationIndex(timetable: Timetable, stationId: string): number {
  return timetable.snapshot.stations.findIndex((station) => station.id === stationId);
}

export function findStationPair(timetable: Timetable, stationId: string): StationPair | undefined {
  return timetable.snapshot.stationPairs.find(
    (pair) => pair.traId === stationId || pair.hsrId === stationId,
  );
}

/** The two stations of a pair form one group; any other station is a group of one. */
export function isSameStationGroup(timetable: Timetable, idA: string, idB: string): boolean {
  const pair = findStationPair(timetable, idA);
  return idA === idB || pair?.traId === idB || pair?.hsrId === idB;
}

/** An unknown `typeId` is treated as needing a ticket, so no rider boards it with an IC card. */
export function getTrainType(timetable: Timetable, typeId: string): TrainType {
  return (
    timetable.snapshot.trainTypes.find((trainType) => trainType.id === typeId) ?? {
      id: typeId,
      nameZh: typeId,
      nameEn: typeId,
      category: 'express',
      isBookable: true,
      acceptsIcCard: false,
    }
  );
}

export function isDateCovered(timetable: Timetable, operator: Operator, date: IsoDate): boolean {
  return timetable.snapshot.operators.some(
    ({ id, coveredDates }) => id === operator && coveredDates.includes(date),
  );
}

export function listTrains(timetable: Timetable, serviceDate: IsoDate): Train[] {
  const { startDate, trains } = timetable.snapshot;
  const dayOffset = countDaysBetween(startDate, serviceDate);
  return trains.filter((train) => train.dayOffsets.includes(dayOffset));
}
