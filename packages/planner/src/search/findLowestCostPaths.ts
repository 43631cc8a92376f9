import { getGeneralizedCost } from '../routeSummary';
import { COMPARATORS } from '../sortRoutes';
import { enumeratePaths } from './enumeratePaths';
import { LowerBounds } from './lowerBounds';
import { compareEquivalentPaths, listEntries, type Path } from './path';
import type { SearchContext } from './searchContext';

const INITIAL_COST_STEP = 30;

interface CostLimitedResult {
  entries: Path[];
  /** Infinity when the limit excluded nothing. */
  lowestExcludedCost: number;
}

/** The times tell apart the two visits of a train that stops at one station twice. */
function getTrainSequenceKey({ departure, arrival, legs }: Path): string {
  return [departure, arrival, ...legs.map((leg) => leg.board.run.id)].join();
}

function findEntriesWithinCost(
  context: SearchContext,
  bounds: LowerBounds,
  costLimit: number,
): CostLimitedResult {
  const pathsByTrainSequence = new Map<string, Path>();
  let lowestExcludedCost = Infinity;

  const boardingStops = context.listBoardingStops(context.windowStart, context.windowEnd);
  enumeratePaths(context, bounds, boardingStops, {
    isCandidate(summary) {
      const cost = getGeneralizedCost(summary);
      if (cost > costLimit) lowestExcludedCost = Math.min(lowestExcludedCost, cost);
      return cost <= costLimit;
    },
    addPath(path) {
      const key = getTrainSequenceKey(path);
      const current = pathsByTrainSequence.get(key);
      if (!current || (path.fare - current.fare || compareEquivalentPaths(path, current)) < 0) {
        pathsByTrainSequence.set(key, path);
      }
    },
  });

  return { entries: listEntries([...pathsByTrainSequence.values()]), lowestExcludedCost };
}

/**
 * Returns the first `count` entries of the window by generalized cost and then departure. The cost
 * limit rises in steps, because a window can hold millions of paths.
 */
export function findLowestCostPaths(context: SearchContext, count: number): Path[] {
  const bounds = new LowerBounds(context);
  let result: CostLimitedResult = { entries: [], lowestExcludedCost: 0 };
  let costStep = INITIAL_COST_STEP;
  while (result.entries.length < count && result.lowestExcludedCost < Infinity) {
    result = findEntriesWithinCost(context, bounds, result.lowestExcludedCost + costStep);
    // The step stays small until the first entry, since a large one would admit too many paths.
    if (result.entries.length > 0) costStep *= 2;
  }
  return result.entries
    .sort((a, b) => getGeneralizedCost(a) - getGeneralizedCost(b) || COMPARATORS.departure(a, b))
    .slice(0, count);
}
