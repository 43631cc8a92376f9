import { fromAxisMinute, type TimeAxis } from '../network/timeAxis';
import type { Leg, Route } from '../route';
import { MISSING_FARE_NTD } from '../routeSummary';
import type { EpochMs } from '../time';
import { getStationId, type Timetable } from '../timetable';
import { getLegFare, listTransferGaps, type Path, type PathLeg } from './path';

function toRealTimes(
  axis: TimeAxis,
  departure: number,
  arrival: number,
): { depAt: EpochMs; arrAt: EpochMs } {
  return {
    depAt: fromAxisMinute(axis, axis.isReversed ? arrival : departure),
    arrAt: fromAxisMinute(axis, axis.isReversed ? departure : arrival),
  };
}

function toNullableFare(fare: number): number | null {
  return fare === MISSING_FARE_NTD ? null : fare;
}

function toLeg(timetable: Timetable, axis: TimeAxis, { board, alight }: PathLeg): Leg {
  const { train, trainType, serviceDate } = board.run;
  const realBoard = axis.isReversed ? alight : board;
  const realAlight = axis.isReversed ? board : alight;
  return {
    operator: train.operator,
    trainNumber: train.number,
    serviceDate,
    trainType,
    boardId: getStationId(timetable, realBoard.stationIndex),
    alightId: getStationId(timetable, realAlight.stationIndex),
    boardIndex: realBoard.stopIndex,
    alightIndex: realAlight.stopIndex,
    fareNtd: toNullableFare(getLegFare(board, alight)),
    ...toRealTimes(axis, board.departure, alight.arrival),
  };
}

export function toRoute(timetable: Timetable, axis: TimeAxis, path: Path): Route {
  const legs = path.legs.map((leg) => toLeg(timetable, axis, leg));
  const { depAt, arrAt } = toRealTimes(axis, path.departure, path.arrival);
  return {
    key: [depAt, arrAt, path.transferCount, path.fare].join('-'),
    legs: axis.isReversed ? legs.reverse() : legs,
    depAt,
    arrAt,
    transferCount: path.transferCount,
    totalMinutes: path.arrival - path.departure,
    waitMinutes: listTransferGaps(path).reduce((sum, gap) => sum + gap, 0),
    totalFareNtd: toNullableFare(path.fare),
  };
}
