import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit/function/noop';

import { setSwitches } from '../../dev/switches';
import {
  changeSwitches,
  launchApp,
  openTab,
  pressControl,
  restartApp,
  resumeApp,
  runSearch,
  waitUntilIdle,
} from '../../testing/appDriver';
import { createOpenResponse } from '../../testing/createOpenResponse';
import { createTestServices } from '../../testing/createTestServices';
import { rejectWritesAfter } from '../../testing/storageFaults';
import { buildJourney } from '../../testing/testNetwork';
import { saveTrip } from '../features/trips/tripStore';

describe('first launch', () => {
  it('shows the progress of the download', async () => {
    const services = createTestServices();
    const { response, body } = createOpenResponse({ headers: { 'X-Uncompressed-Length': '100' } });
    services.server.handlers['/timetable'] = () => response;
    await launchApp(services);

    body.enqueue(new Uint8Array(40));
    await waitUntilIdle();

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  });

  it('downloads on Retry after a server error', async () => {
    setSwitches({ api: 'error' });
    await launchApp();
    await changeSwitches({ api: 'ok' });

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });

  it('asks for a connection until there is one', async () => {
    setSwitches({ api: 'offline' });
    await launchApp();
    expect(screen.getByText('Connect once to download timetables')).toBeOnTheScreen();

    await changeSwitches({ api: 'ok' });

    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });

  it('says when storage has no room for the timetable', async () => {
    rejectWritesAfter(0);

    await launchApp();

    expect(screen.getByText(/couldn’t be saved for offline use/)).toBeOnTheScreen();
  });
});

describe('with a cached timetable', () => {
  it('gives its date after an offline launch', async () => {
    const services = await launchApp();
    await changeSwitches({ api: 'offline' });

    await restartApp(services);

    expect(screen.getByText('Offline · timetable as of 8 Jan')).toBeOnTheScreen();
  });

  it.each([
    ['does not refresh on a resume after 10 hours', '2027-01-08', 1],
    ['refreshes on a resume after 40 days', '2027-02-17', 2],
  ])('%s', async (_description, date, expectedRequestCount) => {
    const { server } = await launchApp();

    await resumeApp('19:00', date);

    expect(server.countRequests('/timetable')).toBe(expectedRequestCount);
  });

  it('asks for an app update when the server has a newer format', async () => {
    const { server } = await launchApp();
    server.handlers['/timetable'] = () => Response.json({ formatVersion: 2 });

    await resumeApp('10:00', '2027-01-09');

    expect(screen.getByText('Update the app · timetable as of 8 Jan')).toBeOnTheScreen();
  });
});

it('lists a saved trip although the settings and another trip are damaged', async () => {
  const services = createTestServices();
  await AsyncStorage.setItem('settings:0', '{"formatVer');
  await AsyncStorage.setItem('trip:damaged', '{"formatVer');
  await saveTrip(services, buildJourney());

  await launchApp(services);
  await openTab('My Trips');

  expect(screen.getByText(/^1 saved item can’t be read/)).toBeOnTheScreen();
  expect(screen.getByText(/Ruifang → Tainan/)).toBeOnTheScreen();
});

it('reports a failed read as such, and not as a failed write', async () => {
  const { getAllKeys } = AsyncStorage;
  AsyncStorage.getAllKeys = () => Promise.reject(new Error('database is locked'));
  await launchApp();
  AsyncStorage.getAllKeys = getAllKeys;

  await openTab('My Trips');

  expect(screen.getByText('Couldn’t open your saved data')).toBeOnTheScreen();
  expect(screen.queryByText(/^Couldn’t save/)).toBeNull();
});

describe('when a screen throws', () => {
  const error = new Error('render failed');
  const reportError = jest.fn();
  let consoleError: jest.SpyInstance;

  function ThrowingAdSlot(): never {
    throw error;
  }

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation(noop);
    await launchApp({ ...createTestServices(), AdSlot: ThrowingAdSlot, reportError });
    await runSearch();
  });

  afterEach(() => consoleError.mockRestore());

  it('reports the error', () => {
    expect(reportError).toHaveBeenCalledWith(error, expect.anything());
  });

  it('returns to Plan, with its stations, from the error screen', async () => {
    await pressControl('Reopen Twinrail');

    expect(screen.getByRole('button', { name: 'From: Ruifang' })).toBeOnTheScreen();
  });
});
