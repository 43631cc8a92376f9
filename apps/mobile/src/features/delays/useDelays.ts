import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { MS_PER_HOUR, toTaiwanDate, type EpochMs } from '@twinrail/planner';
import { useMemo } from 'react';

import type { ServiceAlert } from '../../api/generated';
import { DELAYS_QUERY_KEY, POLL_INTERVAL_MS } from '../../api/createQueryClient';
import { useNow, useServices } from '../../services';
import { areDelaysFresh, createDelayIndex, type DelayIndex } from './delayIndex';

/** Covers a train that runs very late, and one that departs just after midnight. */
const RELEVANCE_MARGIN_MS = 4 * MS_PER_HOUR;

export interface TravelInterval {
  depAt: EpochMs;
  arrAt: EpochMs;
}

function isTravelToday({ depAt, arrAt }: TravelInterval, now: EpochMs): boolean {
  return (
    arrAt >= now - RELEVANCE_MARGIN_MS &&
    toTaiwanDate(depAt) <= toTaiwanDate(now + RELEVANCE_MARGIN_MS)
  );
}

/** Polls while the screen is focused and any of `intervals` is today's travel. */
export function useDelays(intervals: readonly TravelInterval[]): {
  delays: DelayIndex;
  alerts: ServiceAlert[];
} {
  const { api } = useServices();
  const now = useNow();
  const isFocused = useIsFocused();
  const isRelevant = intervals.some((interval) => isTravelToday(interval, now));

  const {
    data: report,
    isError,
    isPaused,
  } = useQuery({
    queryKey: DELAYS_QUERY_KEY,
    queryFn: api.fetchDelays,
    enabled: isFocused && isRelevant,
    refetchInterval: POLL_INTERVAL_MS,
  });

  const trains = report?.trains;
  const isFresh = areDelaysFresh(report?.updatedAt ?? null, now);
  const delays = useMemo(() => createDelayIndex(trains ?? [], isFresh), [trains, isFresh]);
  const areAlertsCurrent = isRelevant && (isFresh || !(isError || isPaused));
  return { delays, alerts: areAlertsCurrent ? (report?.alerts ?? []) : [] };
}
