import type { Route, Timetable } from '@twinrail/planner';

import { findWalkMinutes, getFirstLeg, getLastLeg } from '../../domain/journey';
import {
  getLegStatus,
  isConnectionTooShort,
  type DelayIndex,
  type LegStatus,
} from '../delays/delayIndex';

export interface RouteStatus extends Omit<LegStatus, 'platform'> {
  isConnectionAtRisk: boolean;
}

/** The worst status of the route's legs, or undefined when none is late or cancelled. */
export function getRouteStatus(
  timetable: Timetable,
  delays: DelayIndex,
  route: Route,
): RouteStatus | undefined {
  const legs = route.legs.map((leg) => ({ ...leg, ...getLegStatus(delays, leg) }));
  const delayMinutes = Math.max(...legs.map((leg) => leg.delayMinutes ?? 0));
  const isCancelled = legs.some((leg) => leg.isCancelled);
  if (delayMinutes === 0 && !isCancelled) return undefined;

  const isConnectionAtRisk = legs.some((leg, index) => {
    const previousLeg = legs[index - 1];
    if (!previousLeg) return false;
    return isConnectionTooShort(
      previousLeg,
      leg,
      findWalkMinutes(timetable, previousLeg.alightId, leg.boardId),
    );
  });

  return {
    delayMinutes,
    isCancelled,
    isConnectionAtRisk,
    expectedDepAt: getFirstLeg({ legs }).expectedDepAt,
    expectedArrAt: getLastLeg({ legs }).expectedArrAt,
  };
}
