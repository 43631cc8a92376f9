import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import { version } from '../../../package.json';
import { startCrashReporting } from './crashReporting';

// The real SDK builds each event, so the assertions read what would leave the phone.
const mockSend = jest.fn((_envelope: unknown) => Promise.resolve({}));

jest.mock('@sentry/react-native', () => {
  // The SDK starts intervals on import and on `init`, and real ones would keep Jest running.
  jest.useFakeTimers({ advanceTimers: true });
  const sdk = jest.requireActual<typeof Sentry>('@sentry/react-native');
  const transport = () => ({ send: mockSend, flush: () => Promise.resolve(true) });
  return {
    ...sdk,
    init: jest.fn((options: Sentry.ReactNativeOptions) => sdk.init({ ...options, transport })),
  };
});

const DSN = 'https://key@sentry.invalid/1';
const PRIVATE_TEXT = 'TRA-1000';

function buildError(message: string) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at saveTrip (address at main.jsbundle:1:2345)`;
  return error;
}

async function getSentEnvelopes() {
  await Sentry.flush();
  return mockSend.mock.calls.map(([envelope]) => envelope);
}

async function getSentEvent() {
  const [envelope] = await getSentEnvelopes();
  const [, [[, event]]] = envelope as [object, [[object, Sentry.ErrorEvent]]];
  return event;
}

async function expectRedactedReport() {
  const envelopes = await getSentEnvelopes();
  expect(envelopes).toHaveLength(1);
  expect(JSON.stringify(envelopes)).not.toContain(PRIVATE_TEXT);
}

beforeEach(() => {
  jest.clearAllMocks();
  // In development the SDK asks Metro to symbolicate each stack.
  jest.replaceProperty(globalThis as typeof globalThis & { __DEV__: boolean }, '__DEV__', false);
  Sentry.getIsolationScope().clear();
});

describe.each([undefined, ''])('with the DSN %p', (dsn) => {
  it('does not start the SDK', () => {
    startCrashReporting(dsn);

    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('sends nothing', async () => {
    startCrashReporting(dsn)(buildError('failed'));

    expect(await getSentEnvelopes()).toEqual([]);
  });
});

describe('with a DSN', () => {
  let reportError: (error: unknown) => void;

  beforeEach(() => {
    reportError = startCrashReporting(DSN);
  });

  it('sends the type and the bundle position of an error', async () => {
    reportError(buildError('failed'));

    expect((await getSentEvent()).exception?.values).toMatchObject([
      { type: 'TypeError', stacktrace: { frames: [{ lineno: 1, colno: 2345 }] } },
    ]);
  });

  it('sends the app version and the operating system', async () => {
    reportError(buildError('failed'));

    expect(await getSentEvent()).toMatchObject({
      release: `twinrail@${version}`,
      contexts: { os: { name: Platform.OS } },
    });
  });

  it('sends the debug ID that selects the source map', async () => {
    const image = { type: 'sourcemap', code_file: 'app:///main.jsbundle', debug_id: '1' } as const;

    Sentry.captureEvent({ message: 'failed', debug_meta: { images: [image] } });

    expect((await getSentEvent()).debug_meta).toEqual({ images: [image] });
  });

  it.each([
    ['the message', buildError(`unknown station ${PRIVATE_TEXT}`)],
    ['the message of the cause', new Error('failed', { cause: buildError(PRIVATE_TEXT) })],
    [
      'a message line that parses as a frame',
      buildError(`failed\n at ${PRIVATE_TEXT} (note:8:30)`),
    ],
    ['a property of the error', Object.assign(buildError('failed'), { stationId: PRIVATE_TEXT })],
    ['a thrown string', PRIVATE_TEXT],
    ['a thrown object', { name: PRIVATE_TEXT, message: PRIVATE_TEXT, [PRIVATE_TEXT]: 1 }],
  ])('omits %s', async (_description, error) => {
    reportError(error);

    await expectRedactedReport();
  });

  it.each<Sentry.Event>([
    { message: PRIVATE_TEXT },
    { breadcrumbs: [{ category: 'touch', message: PRIVATE_TEXT }] },
    { request: { url: `https://api.example.com/live?stationId=${PRIVATE_TEXT}` } },
    { contexts: { route: { fromId: PRIVATE_TEXT } } },
    { extra: { note: PRIVATE_TEXT } },
    { tags: { stationId: PRIVATE_TEXT } },
    { transaction: PRIVATE_TEXT },
    { user: { id: PRIVATE_TEXT } },
  ])('omits the event field %j', async (fields) => {
    Sentry.captureEvent({ message: 'failed', ...fields });

    await expectRedactedReport();
  });

  it('records no breadcrumb', () => {
    Sentry.addBreadcrumb({ category: 'console', message: PRIVATE_TEXT });

    expect(Sentry.getIsolationScope().getLastBreadcrumb()).toBeUndefined();
  });

  it('leaves the native SDKs off, since their events cannot be redacted', () => {
    expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ enableNative: false }));
  });
});
