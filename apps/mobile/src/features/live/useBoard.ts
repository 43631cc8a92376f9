import type { EpochMs, Station, Timetable } from '@twinrail/planner';
import { useMemo, useState } from 'react';

import { useIsOnline } from '../../api/useConnectionState';
import { useNow } from '../../services';
import { areDelaysFresh } from '../delays/delayIndex';
import { listLiveRows, listScheduledRows, type BoardRow } from './boardRows';
import { useLiveBoardQuery } from './useLiveBoardQuery';

export type BoardSource =
  { kind: 'live'; updatedAt: EpochMs } | { kind: 'connecting' | 'scheduled' };

interface Board {
  rows: BoardRow[];
  source: BoardSource;
  isRefreshing: boolean;
  refreshBoard: () => Promise<void>;
}

/** Shows the cached timetable at once, and the server's board whenever that has fresh delays. */
export function useBoard(timetable: Timetable, station: Station): Board {
  const now = useNow();
  const isOnline = useIsOnline();
  const { data, isError, isFetched, isFetching, refetch } = useLiveBoardQuery(station.id);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const board = isOnline && !isError ? data?.board : undefined;
  const liveBoard = board && areDelaysFresh(board.delaysUpdatedAt, now) ? board : undefined;
  const arrivals = liveBoard?.arrivals;
  const rows = useMemo(
    () =>
      arrivals
        ? listLiveRows(timetable, station, arrivals)
        : listScheduledRows(timetable, station, now),
    [timetable, station, arrivals, now],
  );

  // After a failure or a response without delays, "no live data" stays in place during each poll.
  const isConnecting = isFetching && (!isFetched || Boolean(board?.delaysUpdatedAt));

  async function refreshBoard(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return {
    rows,
    source: liveBoard?.delaysUpdatedAt
      ? { kind: 'live', updatedAt: Date.parse(liveBoard.delaysUpdatedAt) }
      : { kind: isConnecting ? 'connecting' : 'scheduled' },
    // Offline, the request waits for a connection; the spinner does not.
    isRefreshing: isRefreshing && isOnline,
    refreshBoard,
  };
}
