import type { EpochMs, RouteQuery } from '@twinrail/planner';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { Search } from '../history/historyEntry';
import { resolveSchedule, type Schedule } from './schedule';

export type SearchOptions = Pick<RouteQuery, 'icCardOnly' | 'extraTransferMinutes'>;

export function getStationIds({
  from,
  to,
  via,
}: Omit<Search, 'modes'>): Pick<RouteQuery, 'fromId' | 'toId' | 'viaId'> {
  return { fromId: from.id, toId: to.id, viaId: via?.id ?? null };
}

export function createQuery(
  search: Search,
  options: SearchOptions,
  schedule: Schedule,
  now: EpochMs,
): RouteQuery {
  return {
    ...getStationIds(search),
    ...resolveSchedule(schedule, now),
    ...options,
    modes: search.modes,
    earliestDepAt: schedule.timeMode === 'arrival' ? startOfMinute(now).getTime() : null,
  };
}
