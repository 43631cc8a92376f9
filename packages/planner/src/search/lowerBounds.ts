import type { StationGroup, Stop } from '../network/network';
import { MAX_TRANSFER_MINUTES } from '../rules';
import { getLegFare } from './path';
import type { SearchContext } from './searchContext';

/** A linked list of arrivals at the destination, each with the fare that remains to be paid. */
export interface Bound {
  arrival: number;
  fare: number;
  /** Where the rider leaves the train before the last. */
  alight: Stop;
  next: Bound | null;
}

/** Copies only the head of `list`, which stays valid for the stops that share it. */
function insertByArrival(list: Bound | null, bound: Bound): Bound {
  const isFirst = list === null || bound.arrival <= list.arrival;
  const { arrival, fare, alight } = isFirst ? bound : list;
  return { arrival, fare, alight, next: isFirst ? list : insertByArrival(list.next, bound) };
}

/**
 * Scans backward from the destination, on demand. Every feasible way to finish a route is no
 * earlier and no cheaper than one of its bounds. A bound itself may be infeasible, because it
 * ignores the stations that the route has already visited.
 */
export class LowerBounds {
  // Each memo is indexed by stop id. Bounds are undefined until computed, and null when empty.
  private readonly finalStops: (Stop | undefined)[];
  private readonly oneTrainBounds: (Bound | null | undefined)[];
  private readonly downstreamBounds: (Bound | null | undefined)[];
  private readonly twoTrainBounds: (Bound | null | undefined)[];
  /** By group id: where the last legs that board in the group stop next. */
  private readonly onwardGroups: (Set<StationGroup> | undefined)[] = [];

  constructor(private readonly context: SearchContext) {
    const { stopCount } = context.network;
    this.finalStops = new Array<undefined>(stopCount);
    this.oneTrainBounds = new Array<undefined>(stopCount);
    this.downstreamBounds = new Array<undefined>(stopCount);
    this.twoTrainBounds = new Array<undefined>(stopCount);
    for (const finalStop of context.destinationStops) this.addLastLegs(finalStop);
  }

  /** Where the train boarded at `board` reaches the destination, if it may be the last leg. */
  findFinalStop(board: Stop): Stop | undefined {
    return this.finalStops[board.id];
  }

  /** The bounds for leaving a train at `alight` and taking exactly one more. */
  getOneTrainBounds(alight: Stop): Bound | null {
    const bounds = this.oneTrainBounds[alight.id];
    if (bounds !== undefined) return bounds;
    return (this.oneTrainBounds[alight.id] = this.computeOneTrainBounds(alight));
  }

  /** The bounds for boarding at `board` and then changing trains exactly once. */
  getTwoTrainBounds(board: Stop): Bound | null {
    const bounds = this.twoTrainBounds[board.id];
    if (bounds !== undefined) return bounds;
    return (this.twoTrainBounds[board.id] = this.computeTwoTrainBounds(board));
  }

  /** The one-train bounds of every stop after `board`, in arrival order. */
  private getDownstreamBounds(board: Stop): Bound | null {
    const bounds = this.downstreamBounds[board.id];
    if (bounds !== undefined) return bounds;
    return (this.downstreamBounds[board.id] = this.computeDownstreamBounds(board));
  }

  private addLastLegs(finalStop: Stop): void {
    const { origin, destination, via } = this.context;
    let onwardGroup = destination;
    for (let stop = finalStop.previous; stop && onwardGroup !== origin; stop = stop.previous) {
      const { group } = stop;
      if (group === destination) break;
      if (via === null || group === via) {
        this.finalStops[stop.id] = finalStop;
        (this.onwardGroups[group.id] ??= new Set()).add(onwardGroup);
      }
      onwardGroup = group;
    }
  }

  private computeOneTrainBounds(alight: Stop): Bound | null {
    const onwardGroups = this.onwardGroups[alight.group.id];
    if (!onwardGroups || !alight.previous) return null;
    // A last leg cannot go back to the station that the rider has just come from.
    const previousGroup = alight.previous.group;
    if (onwardGroups.size === 1 && onwardGroups.has(previousGroup)) return null;

    const { finalStops } = this;
    const lastDeparture = alight.arrival + MAX_TRANSFER_MINUTES;
    let bounds: Bound | null = null;
    let board = alight.firstConnection;
    for (; board && board.departure <= lastDeparture; board = board.nextDeparture) {
      const finalStop = finalStops[board.id];
      if (!finalStop) continue;
      const { arrival } = finalStop;
      const fare = getLegFare(board, finalStop);
      if (bounds && bounds.arrival <= arrival && bounds.fare <= fare) continue;
      if (board.next?.group !== previousGroup && this.context.canTransfer(alight, board)) {
        bounds = { arrival, fare, alight, next: bounds };
      }
    }
    return bounds;
  }

  private computeDownstreamBounds({ next: alight }: Stop): Bound | null {
    const { origin, destination } = this.context;
    if (!alight || alight.group === origin || alight.group === destination) return null;

    let bounds = this.getDownstreamBounds(alight);
    for (let bound = this.getOneTrainBounds(alight); bound; bound = bound.next) {
      bounds = insertByArrival(bounds, bound);
    }
    return bounds;
  }

  /** Keeps the Pareto set: in arrival order, each bound that is cheaper than all before it. */
  private computeTwoTrainBounds(board: Stop): Bound | null {
    if (!this.context.isRunAllowed(board.run)) return null;

    let bounds: Bound | null = null;
    let lowestFare = Infinity;
    for (let bound = this.getDownstreamBounds(board); bound; bound = bound.next) {
      const fare = getLegFare(board, bound.alight) + bound.fare;
      if (fare >= lowestFare) continue;
      lowestFare = fare;
      bounds = { arrival: bound.arrival, fare, alight: bound.alight, next: bounds };
    }
    return bounds;
  }
}
