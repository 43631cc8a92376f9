import type { Leg, Route, Timetable } from '@twinrail/planner';

import { findWalkMinutes, getFirstLeg, getLastLeg } from '../../domain/journey';
import {
  getLegStatus,
  isConnectionTooShort,
  type DelayIndex,
  type LegStatus,
} from '../delays/delayIndex';

export interface RouteStatus extends Omit<LegStatus, 'platform'> {
  /** The first cancelled leg, or else the one with the longest delay. */
  affectedLeg: Leg;
  /** False for a cancelled route. */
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
  const affectedLeg =
    legs.find((leg) => leg.isCancelled) ??
    legs.find((leg) => delayMinutes > 0 && leg.delayMinutes === delayMinutes);
  if (!affectedLeg) return undefined;

  const hasShortConnection = legs.some((leg, index) => {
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
    affectedLeg,
    isCancelled: affectedLeg.isCancelled,
    isConnectionAtRisk: hasShortConnection && !affectedLeg.isCancelled,
    expectedDepAt: getFirstLeg({ legs }).expectedDepAt,
    expectedArrAt: getLastLeg({ legs }).expectedArrAt,
  };
}
