import { dominatesRoute, type RouteSummary } from '../routeSummary';
import { COMPARATORS, type RouteComparator, type SortOrder } from '../sortRoutes';
import { enumeratePaths, type PathCollector } from './enumeratePaths';
import { LowerBounds } from './lowerBounds';
import { compareEquivalentPaths, listEntries, type Path } from './path';
import type { SearchContext } from './searchContext';

/** Routes that depart this soon after the window keep poor ones from surviving at its edge. */
const LOOKAHEAD_MINUTES = 90;

/** The list holds the window's true first route under each of these. */
const GUARANTEED_SORT_ORDERS: SortOrder[] = ['arrival', 'duration', 'fare', 'transfers'];

/** Each list has one path per entry, in earliest-departure order. */
export interface MainPaths {
  bestPaths: Path[];
  nonDominatedPaths: Path[];
}

class NonDominatedCollector implements PathCollector {
  /** Newest first: the nearest departures are the likeliest to dominate. */
  paths: Path[] = [];

  isCandidate(summary: RouteSummary): boolean {
    return !this.paths.some((path) => dominatesRoute(path, summary));
  }

  addPath(path: Path): void {
    if (!this.isCandidate(path)) return;
    this.paths = [path, ...this.paths.filter((other) => !dominatesRoute(path, other))];
  }
}

class BestPathCollector implements PathCollector {
  path: Path | undefined;

  constructor(private readonly compare: RouteComparator) {}

  isCandidate(summary: RouteSummary): boolean {
    return !this.path || this.compare(summary, this.path) <= 0;
  }

  addPath(path: Path): void {
    const best = this.path;
    if (!best || (this.compare(path, best) || compareEquivalentPaths(path, best)) < 0) {
      this.path = path;
    }
  }
}

function combineCollectors(collectors: PathCollector[]): PathCollector {
  return {
    isCandidate: (summary) => collectors.some((collector) => collector.isCandidate(summary)),
    addPath(path) {
      for (const collector of collectors) collector.addPath(path);
    },
  };
}

export function findMainPaths(context: SearchContext): MainPaths {
  const { windowStart, windowEnd, listBoardingStops } = context;
  const bounds = new LowerBounds(context);
  const nonDominated = new NonDominatedCollector();
  const bests = GUARANTEED_SORT_ORDERS.map((order) => new BestPathCollector(COMPARATORS[order]));

  const lookaheadStops = listBoardingStops(windowEnd + 1, windowEnd + LOOKAHEAD_MINUTES);
  enumeratePaths(context, bounds, lookaheadStops, nonDominated);
  const windowStops = listBoardingStops(windowStart, windowEnd);
  enumeratePaths(context, bounds, windowStops, combineCollectors([...bests, nonDominated]));

  return {
    bestPaths: listEntries(bests.flatMap(({ path }) => path ?? [])),
    nonDominatedPaths: listEntries(
      nonDominated.paths.filter((path) => path.departure <= windowEnd),
    ),
  };
}
