import { noop } from 'es-toolkit/function/noop';

import { createFakeServer } from '../../testing/createFakeServer';
import { createApiClient, type ApiClient } from './apiClient';

const EMPTY_BOARD = { arrivals: [], delaysUpdatedAt: null };

function createClient(apiUrl = 'https://api.example') {
  const server = createFakeServer();
  return { server, api: createApiClient(apiUrl, server.transport) };
}

describe('fetchTimetable', () => {
  it('returns the snapshot', async () => {
    const { api, server } = createClient();

    expect(await api.fetchTimetable(null, noop)).toEqual(server.snapshot);
  });

  it('returns null when the version is current', async () => {
    expect(await createClient().api.fetchTimetable('v1', noop)).toBeNull();
  });

  it.each([
    [null, 'https://api.example/timetable'],
    ['a+b&c', 'https://api.example/timetable?since=a%2Bb%26c'],
  ])('requests the version %p as %s', async (version, expectedUrl) => {
    const { api, server } = createClient('https://api.example/');

    await api.fetchTimetable(version, noop);

    expect(server.requests.map(String)).toEqual([expectedUrl]);
  });
});

describe('fetchLiveBoard', () => {
  it('has no socket path by default', async () => {
    const response = await createClient().api.fetchLiveBoard('TRA-1000');

    expect(response).toEqual({ board: EMPTY_BOARD, socketPath: null });
  });

  it('returns the socket path that the server offers', async () => {
    const { api, server } = createClient();
    server.handlers['/live'] = () =>
      Response.json(EMPTY_BOARD, { headers: { 'X-Live-Socket': '/ws/live' } });

    expect(await api.fetchLiveBoard('TRA-1000')).toMatchObject({ socketPath: '/ws/live' });
  });
});

describe.each([
  ['/timetable', (api: ApiClient) => api.fetchTimetable(null, noop)],
  ['/live', (api: ApiClient) => api.fetchLiveBoard('TRA-1000')],
  ['/delays', (api: ApiClient) => api.fetchDelays()],
])('%s', (path, sendRequest) => {
  it.each([
    ['the HTML of a captive portal', '<!doctype html><title>Sign in</title>'],
    ['a truncated body', '{"trains":[{"operator":"TR'],
    ['JSON of another shape', '{"success":true}'],
    ['an empty body', ''],
  ])('rejects %s', async (_description, body) => {
    const { api, server } = createClient();
    server.handlers[path] = () => new Response(body);

    await expect(sendRequest(api)).rejects.toMatchObject({ reason: 'invalidResponse' });
  });
});

describe('subscribeToLiveBoard', () => {
  function openSubscription(apiUrl?: string) {
    const { api, server } = createClient(apiUrl);
    const listeners = { onBoard: jest.fn(), onClose: jest.fn() };
    const unsubscribe = api.subscribeToLiveBoard({
      socketPath: '/ws/live',
      stationId: 'TRA-1000',
      ...listeners,
    });
    return { ...listeners, unsubscribe, socket: server.sockets[0] };
  }

  it.each([
    ['https://api.example', 'wss://api.example/ws/live?stationId=TRA-1000'],
    ['http://api.example:8000', 'ws://api.example:8000/ws/live?stationId=TRA-1000'],
  ])('connects from %s to %s', (apiUrl, expectedUrl) => {
    expect(openSubscription(apiUrl).socket.url).toBe(expectedUrl);
  });

  it('passes on each board', () => {
    const { socket, onBoard } = openSubscription();

    socket.onmessage({ data: JSON.stringify(EMPTY_BOARD) });

    expect(onBoard).toHaveBeenCalledWith(EMPTY_BOARD);
  });

  it('closes the socket after an invalid message', () => {
    const { socket } = openSubscription();

    socket.onmessage({ data: '{"arrivals":' });

    expect(socket.close).toHaveBeenCalled();
  });

  it('calls no listener after unsubscribing', () => {
    const { socket, unsubscribe, onBoard, onClose } = openSubscription();

    unsubscribe();
    socket.onmessage?.({ data: JSON.stringify(EMPTY_BOARD) });
    socket.onclose?.();

    expect(onBoard).not.toHaveBeenCalled();
    expect(onClose).not.toHaveBeenCalled();
  });
});
