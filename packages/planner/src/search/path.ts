import { compareStrings } from '../compareStrings';
import { getElement } from '../getElement';
import type { Stop } from '../network/network';
import { MISSING_FARE_NTD, type RouteSummary } from '../routeSummary';
import { COMPARATORS } from '../sortRoutes';

export interface PathLeg {
  board: Stop;
  alight: Stop;
}

/** A feasible route on the network's axis. */
export interface Path extends RouteSummary {
  legs: PathLeg[];
}

export function getLegFare(board: Stop, alight: Stop): number {
  return board.fares[alight.stationIndex] ?? MISSING_FARE_NTD;
}

export function listTransferGaps({ legs }: Path): number[] {
  return legs
    .slice(1)
    .map((leg, index) => leg.board.departure - getElement(legs, index).alight.arrival);
}

function compareLegs(a: Path, b: Path, compare: (a: PathLeg, b: PathLeg) => number): number {
  return a.legs.reduce((order, leg, index) => order || compare(leg, getElement(b.legs, index)), 0);
}

function compareTrainNumbers(a: PathLeg, b: PathLeg): number {
  const numberA = a.board.run.train.number;
  const numberB = b.board.run.train.number;
  return parseInt(numberA, 10) - parseInt(numberB, 10) || compareStrings(numberA, numberB);
}

function getShortestGap(path: Path): number {
  return path.transferCount === 0 ? 0 : Math.min(...listTransferGaps(path));
}

/** Orders paths with equal summaries; the first one represents them in a list. */
export function compareEquivalentPaths(a: Path, b: Path): number {
  return (
    getShortestGap(b) - getShortestGap(a) ||
    compareLegs(a, b, compareTrainNumbers) ||
    compareLegs(a, b, (legA, legB) => legA.alight.id - legB.alight.id)
  );
}

/** Returns one path per distinct summary, in earliest-departure order. */
export function listEntries(paths: Path[]): Path[] {
  const entries: Path[] = [];
  for (const path of [...paths].sort(COMPARATORS.departure)) {
    const lastEntry = entries[entries.length - 1];
    if (!lastEntry || COMPARATORS.departure(path, lastEntry) !== 0) entries.push(path);
    else if (compareEquivalentPaths(path, lastEntry) < 0) entries[entries.length - 1] = path;
  }
  return entries;
}
