import type { Stop } from '../network/network';
import { MISSING_FARE_NTD, type RouteSummary } from '../routeSummary';
import { MAX_TRANSFER_MINUTES } from '../rules';
import type { Bound, LowerBounds } from './lowerBounds';
import { getLegFare, type Path, type PathLeg } from './path';
import type { SearchContext } from './searchContext';

export interface PathCollector {
  /**
   * Must be monotonic: after rejecting a summary, it must also reject that summary with an earlier
   * departure, a later arrival or a higher fare, whatever is added in between.
   */
  isCandidate(summary: RouteSummary): boolean;
  addPath(path: Path): void;
}

/** A depth-first search for the paths with exactly `transferCount` transfers. */
class PathEnumerator {
  private readonly legs: PathLeg[] = [];
  /** By group id. */
  private readonly isVisited: boolean[];
  /** By arrival. Monotonicity lets one rejection answer for every higher fare. */
  private readonly lowestRejectedFares = new Map<number, number>();
  private departure = 0;

  constructor(
    private readonly context: SearchContext,
    private readonly bounds: LowerBounds,
    private readonly collector: PathCollector,
    private readonly transferCount: number,
  ) {
    this.isVisited = new Array<boolean>(context.network.groupsByStationIndex.length).fill(false);
    this.isVisited[context.origin.id] = true;
  }

  /** Calls must come in descending departure order. */
  enumerateFrom(board: Stop): void {
    this.departure = board.departure;
    if (this.transferCount > 0 || this.isCandidateLastLeg(board, 0)) {
      this.rideTrain(board, 0, this.transferCount);
    }
  }

  private rideTrain(board: Stop, paidFare: number, transfersLeft: number): void {
    const { isVisited, legs } = this;
    let alight = board.next;
    for (; alight && !isVisited[alight.group.id]; alight = alight.next) {
      if (alight.group === this.context.destination) {
        if (transfersLeft === 0) this.completePath({ board, alight }, paidFare);
        break;
      }
      isVisited[alight.group.id] = true;
      if (transfersLeft === 0) continue;

      const fare = paidFare + getLegFare(board, alight);
      if (transfersLeft > 1 || this.hasCandidate(this.bounds.getOneTrainBounds(alight), fare)) {
        legs.push({ board, alight });
        this.changeTrains(alight, fare, transfersLeft - 1);
        legs.pop();
      }
    }
    // Backtrack.
    for (let stop = board.next; stop && stop !== alight; stop = stop.next) {
      isVisited[stop.group.id] = false;
    }
  }

  private changeTrains(alight: Stop, paidFare: number, transfersLeft: number): void {
    const firstRun = this.legs[0]?.board.run;
    const lastDeparture = alight.arrival + MAX_TRANSFER_MINUTES;
    let board = alight.firstConnection;
    for (; board && board.departure <= lastDeparture; board = board.nextDeparture) {
      if (!board.next || this.isVisited[board.next.group.id]) continue;
      const isPromising =
        transfersLeft === 0
          ? this.isCandidateLastLeg(board, paidFare)
          : this.hasCandidate(this.bounds.getTwoTrainBounds(board), paidFare);
      if (isPromising && board.run !== firstRun && this.context.canTransfer(alight, board)) {
        this.rideTrain(board, paidFare, transfersLeft);
      }
    }
  }

  private completePath(lastLeg: PathLeg, paidFare: number): void {
    const fare = paidFare + getLegFare(lastLeg.board, lastLeg.alight);
    const summary = this.toSummary(lastLeg.alight.arrival, fare);
    this.collector.addPath({ ...summary, legs: [...this.legs, lastLeg] });
  }

  private isCandidateLastLeg(board: Stop, paidFare: number): boolean {
    const alight = this.bounds.findFinalStop(board);
    return !!alight && this.isCandidate(alight.arrival, paidFare + getLegFare(board, alight));
  }

  private hasCandidate(bounds: Bound | null, paidFare: number): boolean {
    for (let bound = bounds; bound; bound = bound.next) {
      if (this.isCandidate(bound.arrival, paidFare + bound.fare)) return true;
    }
    return false;
  }

  private isCandidate(arrival: number, fare: number): boolean {
    const rejectedFare = this.lowestRejectedFares.get(arrival);
    if (rejectedFare !== undefined && fare >= rejectedFare) return false;
    if (this.collector.isCandidate(this.toSummary(arrival, fare))) return true;
    this.lowestRejectedFares.set(arrival, fare);
    return false;
  }

  private toSummary(arrival: number, fare: number): RouteSummary {
    const { departure, transferCount } = this;
    return { departure, arrival, fare: Math.min(fare, MISSING_FARE_NTD), transferCount };
  }
}

/**
 * Passes every feasible path that starts at one of `boardingStops`, and that is a candidate, to
 * `collector`. Later departures come first, because only they can dominate the others.
 */
export function enumeratePaths(
  context: SearchContext,
  bounds: LowerBounds,
  boardingStops: Stop[],
  collector: PathCollector,
): void {
  const enumerators = (context.via ? [1] : [0, 1, 2]).map(
    (transferCount) => new PathEnumerator(context, bounds, collector, transferCount),
  );
  for (const board of [...boardingStops].reverse()) {
    for (const enumerator of enumerators) enumerator.enumerateFrom(board);
  }
}
