import type { EpochMs } from '@twinrail/planner';
import { clamp } from 'es-toolkit/math/clamp';

import { listRiddenStops } from '../../domain/journey';
import type { TrackedLeg } from '../route/trackJourney';

export interface LegProgress {
  /** The share of the ride that is over, from 0 to 1. */
  fraction: number;
  /** Each ridden stop's position on the same scale. */
  stopFractions: number[];
  remainingStopCount: number;
}

export function getLegProgress({ leg, status }: TrackedLeg, now: EpochMs): LegProgress {
  const durationMs = Math.max(1, leg.arrAt - leg.depAt);
  const fraction = clamp((now - status.expectedDepAt) / durationMs, 0, 1);
  const stopFractions = listRiddenStops(leg).map((stop) =>
    clamp(((stop.arrAt ?? leg.depAt) - leg.depAt) / durationMs, 0, 1),
  );
  return {
    fraction,
    stopFractions,
    remainingStopCount: stopFractions.filter((value) => value > fraction).length,
  };
}
