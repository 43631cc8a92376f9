import AsyncStorage from '@react-native-async-storage/async-storage';
import { MS_PER_DAY, MS_PER_HOUR } from '@twinrail/planner';

import { createFakeServer } from '../../../testing/createFakeServer';
import { createOpenResponse } from '../../../testing/createOpenResponse';
import { hashText } from '../../../testing/hashText';
import { resetStores } from '../../../testing/resetStores';
import { readAllItems, rejectWritesAfter, restoreWrites } from '../../../testing/storageFaults';
import { buildTestSnapshot, getInstant, TRAINS } from '../../../testing/testNetwork';
import { createApiClient } from '../../api/apiClient';
import { MAX_BODY_BYTES } from '../../api/requestText';
import {
  loadCachedTimetable,
  refreshTimetable,
  refreshTimetableIfStale,
  useTimetableStore,
} from './timetableStore';

const FIRST_LAUNCH_AT = getInstant('09:00');
const NEW_SNAPSHOT = buildTestSnapshot(TRAINS.slice(1), { version: 'v2' });

const { getState } = useTimetableStore;

function createServices() {
  const server = createFakeServer();
  return {
    server,
    api: createApiClient('https://api.example', server.transport),
    clock: { now: jest.fn(() => FIRST_LAUNCH_AT) },
    hashText,
  };
}

let services: ReturnType<typeof createServices>;

async function reloadCache() {
  resetStores();
  await loadCachedTimetable(services);
}

async function launchAfter(elapsedMs: number) {
  services.clock.now.mockReturnValue(FIRST_LAUNCH_AT + elapsedMs);
  await reloadCache();
  await Promise.all([refreshTimetableIfStale(services), jest.runAllTimersAsync()]);
}

function getVersion() {
  return getState().current?.snapshot.version;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  services = createServices();
});

describe('without a cache', () => {
  it('downloads the timetable and stores it', async () => {
    await launchAfter(0);
    await reloadCache();

    expect(getState().current).toMatchObject({
      snapshot: services.server.snapshot,
      fetchedAt: FIRST_LAUNCH_AT,
    });
  });

  it('treats a 204 as an invalid response', async () => {
    services.server.handlers['/timetable'] = () => new Response(null, { status: 204 });

    await launchAfter(0);

    expect(getState()).toMatchObject({ current: null, refreshFailure: 'invalidResponse' });
  });

  it('sends no request until storage has been read', async () => {
    await refreshTimetable(services);

    expect(services.server.requests).toEqual([]);
  });
});

describe('with a cache of the current version', () => {
  beforeEach(() => launchAfter(0));

  it('stores the time of a 204', async () => {
    await launchAfter(2 * MS_PER_DAY);
    await reloadCache();

    expect(getState().current.fetchedAt).toBe(FIRST_LAUNCH_AT + 2 * MS_PER_DAY);
  });

  it('keeps the same timetable object after a 204, so that its search index survives', async () => {
    const { timetable } = getState().current;

    await refreshTimetable(services);

    expect(getState().current.timetable).toBe(timetable);
  });

  it('downloads the same version again when a chunk is missing', async () => {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.removeItem(keys.find((key) => key.startsWith('timetableChunk:')));

    await launchAfter(MS_PER_HOUR);

    expect(getVersion()).toBe('v1');
  });

  it('downloads the same version again when storage cannot be read', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('row too big'));

    await launchAfter(MS_PER_HOUR);

    expect(getVersion()).toBe('v1');
  });
});

describe('with a cache of an older version', () => {
  beforeEach(async () => {
    await launchAfter(0);
    services.server.snapshot = NEW_SNAPSHOT;
    services.server.requests.length = 0;
  });

  it.each([
    ['keeps it after 10 hours', 10 * MS_PER_HOUR, 'v1'],
    ['keeps it after exactly 24 hours', MS_PER_DAY, 'v1'],
    ['refreshes it just after 24 hours', MS_PER_DAY + 1, 'v2'],
    ['refreshes it after 40 days', 40 * MS_PER_DAY, 'v2'],
    ['refreshes it when the clock was set back', -MS_PER_HOUR, 'v2'],
  ])('%s', async (_description, elapsedMs, expectedVersion) => {
    await launchAfter(elapsedMs);

    expect(getVersion()).toBe(expectedVersion);
  });

  it('sends one request for overlapping refreshes', async () => {
    await Promise.all([refreshTimetable(services), refreshTimetable(services)]);

    expect(services.server.countRequests('/timetable')).toBe(1);
  });

  it('starts no refresh while another is writing', async () => {
    async function refreshAndHashText(text: string) {
      await refreshTimetable(services);
      return hashText(text);
    }

    await refreshTimetable({ ...services, hashText: refreshAndHashText });

    expect(services.server.countRequests('/timetable')).toBe(1);
  });

  describe.each([
    ['a network error', 'unreachable', () => Promise.reject(new TypeError('offline'))],
    ['a stalled body', 'unreachable', () => createOpenResponse().response],
    ['status 429', 'refused', () => new Response(null, { status: 429 })],
    ['a captive portal', 'invalidResponse', () => new Response('<html>Sign in</html>')],
    [
      'a truncated body',
      'invalidResponse',
      () => new Response(JSON.stringify(NEW_SNAPSHOT).slice(0, -1)),
    ],
    [
      'an oversized body',
      'invalidResponse',
      () => new Response(new Uint8Array(MAX_BODY_BYTES + 1)),
    ],
    [
      'a newer format',
      'unsupportedFormat',
      () => Response.json({ ...NEW_SNAPSHOT, formatVersion: 2 }),
    ],
  ])('after %s', (_description, expectedFailure, handler) => {
    beforeEach(() => {
      services.server.handlers['/timetable'] = handler;
    });

    it(`reports ${expectedFailure} and keeps the old timetable in use`, async () => {
      await launchAfter(2 * MS_PER_DAY);

      expect(getState()).toMatchObject({
        refreshFailure: expectedFailure,
        refreshProgress: null,
        current: { snapshot: { version: 'v1' }, fetchedAt: FIRST_LAUNCH_AT },
      });
    });

    it('leaves storage unchanged', async () => {
      const expectedItems = await readAllItems();

      await launchAfter(2 * MS_PER_DAY);

      expect(await readAllItems()).toEqual(expectedItems);
    });
  });

  describe('when storage is full', () => {
    beforeEach(async () => {
      rejectWritesAfter(0);
      await launchAfter(2 * MS_PER_DAY);
    });

    it('reports it', () => {
      expect(getState().refreshFailure).toBe('storageFull');
    });

    it('uses the new timetable from memory', () => {
      expect(getVersion()).toBe('v2');
    });

    it('stores the new timetable at the next check once there is room', async () => {
      restoreWrites();

      await refreshTimetableIfStale(services);
      await reloadCache();

      expect(getVersion()).toBe('v2');
    });
  });
});
