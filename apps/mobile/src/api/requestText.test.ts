import { delay } from 'es-toolkit/promise/delay';

import { createOpenResponse } from '../../testing/createOpenResponse';
import { MAX_BODY_BYTES, requestText, type Fetch } from './requestText';

const URL = 'https://api.example/timetable';

/** `outcome` is the response or the error, so that a test can advance timers before awaiting it. */
function startRequest(respond: Fetch) {
  const fetch = jest.fn(respond);
  const onProgress = jest.fn();
  const outcome = requestText(fetch, URL, onProgress).catch((error) => error);
  return { outcome, onProgress, signal: fetch.mock.calls[0][1].signal };
}

function startStreamedRequest(headers?: HeadersInit) {
  const { response, body } = createOpenResponse({ headers });
  return { body, ...startRequest(async () => response) };
}

function startDelayedRequest(delayMs: number) {
  return startRequest((_url, init) => delay(delayMs, init).then(() => new Response('ok')));
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

describe('status', () => {
  it.each([304, 400, 404, 429, 500, 503])('reports %i as refused', async (status) => {
    const { outcome } = startRequest(async () => new Response(null, { status }));

    expect(await outcome).toMatchObject({
      reason: 'refused',
      message: `server answered with status ${status}`,
    });
  });

  it('returns an empty text for 204', async () => {
    const { outcome } = startRequest(async () => new Response(null, { status: 204 }));

    expect(await outcome).toMatchObject({ status: 204, text: '' });
  });

  it('reports a network error as unreachable', async () => {
    const { outcome } = startRequest(() => Promise.reject(new TypeError('no route to host')));

    expect(await outcome).toMatchObject({ name: 'ApiError', reason: 'unreachable' });
  });
});

describe('timeout', () => {
  it('accepts headers that arrive just within 10 s', async () => {
    const { outcome } = startDelayedRequest(9999);

    await jest.runAllTimersAsync();

    expect(await outcome).toMatchObject({ text: 'ok' });
  });

  it('fails when no headers arrive in 10 s', async () => {
    const { outcome } = startDelayedRequest(10_001);

    await jest.runAllTimersAsync();

    expect(await outcome).toMatchObject({ reason: 'unreachable' });
  });

  it('fails when the body stalls for 10 s, even if the abort does not end the read', async () => {
    const { outcome, body } = startStreamedRequest();
    body.enqueue(Buffer.from('{'));

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toMatchObject({ reason: 'unreachable' });
  });

  it('finishes a slow body that keeps arriving', async () => {
    const { outcome, body } = startStreamedRequest();

    for (const part of ['a', 'b', 'c']) {
      await jest.advanceTimersByTimeAsync(9000);
      body.enqueue(Buffer.from(part));
    }
    body.close();

    expect(await outcome).toMatchObject({ text: 'abc' });
  });

  it('leaves no timer behind after a success', async () => {
    await startRequest(async () => new Response('ok')).outcome;

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('body', () => {
  it('decodes a character that is split between two parts', async () => {
    const { outcome, body } = startStreamedRequest();
    const bytes = Buffer.from('臺北');

    body.enqueue(bytes.subarray(0, 4));
    body.enqueue(bytes.subarray(4));
    body.close();

    expect(await outcome).toMatchObject({ text: '臺北' });
  });

  it('reports a connection lost halfway as unreachable', async () => {
    const { outcome, body } = startStreamedRequest();

    body.error(new Error('connection reset'));

    expect(await outcome).toMatchObject({ reason: 'unreachable' });
  });

  it('refuses an oversized body without waiting for its end', async () => {
    const { outcome, body } = startStreamedRequest();

    body.enqueue(new Uint8Array(MAX_BODY_BYTES + 1));

    expect(await outcome).toMatchObject({
      reason: 'invalidResponse',
      message: 'body exceeds 16777216 bytes',
    });
  });

  it('aborts the download of an oversized body', async () => {
    const { outcome, body, signal } = startStreamedRequest();

    body.enqueue(new Uint8Array(MAX_BODY_BYTES + 1));
    await outcome;

    expect(signal.aborted).toBe(true);
  });
});

describe('progress', () => {
  it.each([
    ['follows the uncompressed length', { 'X-Uncompressed-Length': '4' }, [0.25, 1]],
    ['stops at 1 when the length is too small', { 'X-Uncompressed-Length': '2' }, [0.5, 1]],
    ['is not reported without a length', {}, []],
  ])('%s', async (_description, headers, expectedFractions) => {
    const { outcome, body, onProgress } = startStreamedRequest(headers);

    body.enqueue(Buffer.from('a'));
    body.enqueue(Buffer.from('bcd'));
    body.close();
    await outcome;

    expect(onProgress.mock.calls.flat()).toEqual(expectedFractions);
  });
});
