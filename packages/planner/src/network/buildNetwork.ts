import { getElement } from '../getElement';
import type { TimeMode } from '../route';
import { getMinimumTransferMinutes } from '../rules';
import { addDaysToDate, toStartOfDay, type IsoDate } from '../time';
import { findStationPair, getTrainType, listTrains, type Timetable } from '../timetable';
import { buildFareTable, getFareMatrix, type FareTable } from './fareTable';
import type { Network, Run, StationGroup, Stop } from './network';
import { createTimeAxis, toAxisMinute } from './timeAxis';

const SERVICE_DAY_OFFSETS = [-1, 0, 1];

function buildGroupsByStationIndex(timetable: Timetable): StationGroup[] {
  const groupsByKey = new Map<string, StationGroup>();
  return timetable.snapshot.stations.map((station) => {
    const pair = findStationPair(timetable, station.id);
    const key = pair?.traId ?? station.id;
    const group = groupsByKey.get(key) ?? {
      id: groupsByKey.size,
      walkMinutes: pair?.walkMinutes ?? null,
      stops: [],
    };
    groupsByKey.set(key, group);
    return group;
  });
}

/** Leaves out cancelled stops, and stops before the axis origin, which no window reaches. */
function addStops(network: Network, run: Run, midnightMinute: number, fareTable: FareTable): void {
  const { stationIndexes, arrivalMinutes, departureMinutes, cancelledStopIndexes } = run.train;
  const { isReversed } = network.axis;
  const fareMatrix = getFareMatrix(fareTable, run.train);
  let previous: Stop | null = null;

  for (let position = 0; position < stationIndexes.length; position++) {
    const stopIndex = isReversed ? stationIndexes.length - 1 - position : position;
    const arrivalMinute = getElement(arrivalMinutes, stopIndex);
    const departureMinute = getElement(departureMinutes, stopIndex);
    const departure = isReversed
      ? midnightMinute - arrivalMinute
      : midnightMinute + departureMinute;
    if (departure < 0 || cancelledStopIndexes.includes(stopIndex)) continue;

    const stationIndex = getElement(stationIndexes, stopIndex);
    const stop: Stop = {
      id: network.stopCount++,
      run,
      stopIndex,
      stationIndex,
      group: getElement(network.groupsByStationIndex, stationIndex),
      arrival: isReversed ? midnightMinute - departureMinute : midnightMinute + arrivalMinute,
      departure,
      fares: fareMatrix[stationIndex] ?? [],
      previous,
      next: null,
      nextDeparture: null,
      firstConnection: null,
    };
    stop.group.stops.push(stop);
    if (previous) previous.next = stop;
    previous = stop;
  }
}

function linkConnections({ stops }: StationGroup): void {
  stops.sort((a, b) => a.departure - b.departure);
  const shortestTransferMinutes = getMinimumTransferMinutes(null);
  // Arrivals are nearly in departure order, so the cursor moves only a few steps per stop.
  let cursor = 0;
  stops.forEach((stop, index) => {
    const readyMinute = stop.arrival + shortestTransferMinutes;
    while (cursor > 0 && getElement(stops, cursor - 1).departure >= readyMinute) cursor--;
    while (cursor < stops.length && getElement(stops, cursor).departure < readyMinute) cursor++;
    stop.firstConnection = stops[cursor] ?? null;
    stop.nextDeparture = stops[index + 1] ?? null;
  });
}

export function buildNetwork(timetable: Timetable, date: IsoDate, timeMode: TimeMode): Network {
  const axis = createTimeAxis(date, timeMode);
  const fareTable = buildFareTable(timetable.snapshot.fares, axis.isReversed);
  const groupsByStationIndex = buildGroupsByStationIndex(timetable);
  const network: Network = { axis, groupsByStationIndex, stopCount: 0 };
  let runCount = 0;

  for (const dayOffset of SERVICE_DAY_OFFSETS) {
    const serviceDate = addDaysToDate(date, dayOffset);
    const midnightMinute = toAxisMinute(axis, toStartOfDay(serviceDate));
    for (const train of listTrains(timetable, serviceDate)) {
      const trainType = getTrainType(timetable, train.type);
      const run: Run = { id: runCount++, train, trainType, serviceDate };
      addStops(network, run, midnightMinute, fareTable);
    }
  }
  new Set(groupsByStationIndex).forEach(linkConnections);
  return network;
}
