import type { EpochMs, RouteQuery } from '@twinrail/planner';
import { union } from 'es-toolkit/array/union';

import { getAlightStop, getFirstLeg, type Journey } from '../../domain/journey';
import { createQuery, type SearchOptions } from '../results/createQuery';
import { createSchedule } from '../results/schedule';
import type { TrackedLeg } from './trackJourney';

/** Searches onward from the end of `previousLeg` at its expected arrival, or from the start. */
export function createRerouteQuery(
  journey: Journey,
  previousLeg: TrackedLeg | undefined,
  { modes, ...options }: SearchOptions & Pick<RouteQuery, 'modes'>,
  now: EpochMs,
): RouteQuery {
  const readyAt = previousLeg?.status.expectedArrAt ?? getFirstLeg(journey).depAt;
  const search = {
    from: previousLeg ? getAlightStop(previousLeg.leg) : journey.from,
    to: journey.to,
    via: null,
    modes: union(
      modes,
      journey.legs.map((leg) => leg.operator),
    ),
  };
  return createQuery(search, options, createSchedule('departure', Math.max(readyAt, now)), now);
}
