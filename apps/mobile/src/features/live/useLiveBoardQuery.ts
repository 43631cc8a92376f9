import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { LiveBoardResponse } from '../../api/apiClient';
import { POLL_INTERVAL_MS } from '../../api/createQueryClient';
import { useIsAppActive } from '../../api/useConnectionState';
import { useServices } from '../../services';

/** Each socket message restarts the interval, so this poll runs only when the socket falls silent. */
const SOCKET_FALLBACK_INTERVAL_MS = 2.5 * POLL_INTERVAL_MS;

/** Follows a station's board while the screen is in view: by socket when offered, else by polling. */
export function useLiveBoardQuery(stationId: string): UseQueryResult<LiveBoardResponse> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isSocketOpen, setIsSocketOpen] = useState(false);

  const query = useQuery({
    queryKey: ['live', stationId],
    queryFn: () => api.fetchLiveBoard(stationId),
    enabled: isFocused,
    refetchInterval: isSocketOpen ? SOCKET_FALLBACK_INTERVAL_MS : POLL_INTERVAL_MS,
  });

  const socketPath = isFocused && isAppActive && query.isSuccess ? query.data.socketPath : null;
  useEffect(() => {
    if (socketPath === null) return;

    const unsubscribe = api.subscribeToLiveBoard({
      socketPath,
      stationId,
      onBoard(board) {
        setIsSocketOpen(true);
        queryClient.setQueryData<LiveBoardResponse>(['live', stationId], { board, socketPath });
      },
      onClose: () => setIsSocketOpen(false),
    });
    return () => {
      unsubscribe();
      setIsSocketOpen(false);
    };
  }, [api, queryClient, socketPath, stationId]);

  return query;
}
