import type { DelayReport, LiveBoard, TimetableSnapshot } from './generated';
import { zDelayReport, zLiveBoard } from './generated/zod.gen';
import { parseJson, validateBody } from './parseBody';
import { parseSnapshot } from './parseSnapshot';
import { requestText, type Fetch, type ProgressListener } from './requestText';

const HTTP_NO_CONTENT = 204;

export type Socket = Pick<WebSocket, 'onmessage' | 'onclose' | 'close'>;

export interface Transport {
  fetch: Fetch;
  openSocket: (url: string) => Socket;
}

export interface LiveBoardResponse {
  board: LiveBoard;
  /** Null unless the server has its socket switched on. */
  socketPath: string | null;
}

export interface LiveBoardSubscription {
  socketPath: string;
  stationId: string;
  onBoard: (board: LiveBoard) => void;
  onClose: () => void;
}

/** Every request rejects with an `ApiError`. */
export interface ApiClient {
  /** Returns null when `sinceVersion` is current. */
  fetchTimetable: (
    sinceVersion: string | null,
    onProgress: ProgressListener,
  ) => Promise<TimetableSnapshot | null>;
  fetchLiveBoard: (stationId: string) => Promise<LiveBoardResponse>;
  fetchDelays: () => Promise<DelayReport>;
  /** Returns the unsubscribe function. */
  subscribeToLiveBoard: (subscription: LiveBoardSubscription) => () => void;
}

export function createApiClient(apiUrl: string, { fetch, openSocket }: Transport): ApiClient {
  const baseUrl = apiUrl.replace(/\/$/, '');

  function buildUrl(path: string, parameters?: Record<string, string>): string {
    return baseUrl + path + (parameters ? `?${new URLSearchParams(parameters).toString()}` : '');
  }

  return {
    async fetchTimetable(sinceVersion, onProgress) {
      const url = buildUrl(
        '/timetable',
        sinceVersion === null ? undefined : { since: sinceVersion },
      );
      const { status, text } = await requestText(fetch, url, onProgress);
      return status === HTTP_NO_CONTENT ? null : parseSnapshot(text);
    },

    async fetchLiveBoard(stationId) {
      const { headers, text } = await requestText(fetch, buildUrl('/live', { stationId }));
      return {
        board: validateBody(zLiveBoard, parseJson(text)),
        socketPath: headers.get('X-Live-Socket'),
      };
    },

    async fetchDelays() {
      const { text } = await requestText(fetch, buildUrl('/delays'));
      return validateBody(zDelayReport, parseJson(text));
    },

    subscribeToLiveBoard({ socketPath, stationId, onBoard, onClose }) {
      const socket = openSocket(buildUrl(socketPath, { stationId }).replace(/^http/, 'ws'));
      socket.onclose = onClose;
      socket.onmessage = ({ data }) => {
        try {
          onBoard(validateBody(zLiveBoard, parseJson(String(data))));
        } catch {
          socket.close();
        }
      };
      return () => {
        // A closing socket can still deliver messages.
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
