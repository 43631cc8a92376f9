import type { Socket, Transport } from '../src/api/apiClient';
import { buildTestSnapshot } from './testNetwork';

type Handler = (url: URL, signal: AbortSignal) => Response | Promise<Response>;

/** An in-memory API. A test replaces its data, or a whole handler. */
export function createFakeServer() {
  const server = {
    snapshot: buildTestSnapshot(),
    delays: { updatedAt: null, trains: [], alerts: [] },
    board: { arrivals: [], delaysUpdatedAt: null },
    requests: [] as URL[],
    sockets: [] as (Socket & { url: string })[],

    handlers: {
      '/timetable': (url) =>
        url.searchParams.get('since') === server.snapshot.version
          ? new Response(null, { status: 204 })
          : Response.json(server.snapshot),
      '/delays': () => Response.json(server.delays),
      '/live': () => Response.json(server.board),
    } as Record<string, Handler>,

    countRequests: (path: string) => server.requests.filter((url) => url.pathname === path).length,

    transport: {
      async fetch(address, { signal }) {
        const url = new URL(address);
        server.requests.push(url);
        return server.handlers[url.pathname](url, signal);
      },
      openSocket(url) {
        const socket = { url, onmessage: null, onclose: null, close: jest.fn() };
        server.sockets.push(socket);
        return socket;
      },
    } as Transport,
  };
  return server;
}
