import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise/delay';
import { Dimensions, RefreshControl, StyleSheet } from 'react-native';

import {
  advanceTimers,
  changeAppState,
  changeSwitches,
  launchApp,
  openTab,
  pressControl,
  resumeApp,
  waitUntilIdle,
} from '../../../testing/appDriver';
import { createTestServices, type TestServices } from '../../../testing/createTestServices';
import { RUIFANG, TAINAN, TODAY, ZHONGLI } from '../../../testing/testNetwork';
import type { LiveArrival } from '../../api/generated';
import { updateSettings } from '../settings/settingsStore';

const POLL_INTERVAL_MS = 60_000;
const TIMEOUT_MS = 10_000;

const SCHEDULED_ROWS = ['09:14, Local 1154, to Ruifang', '10:45, Puyuma 207, ends here'];

function buildArrival(trainNumber: string, time: string, overrides: Partial<LiveArrival> = {}) {
  return {
    stationId: ZHONGLI,
    trainNumber,
    type: 'Local',
    direction: 'N',
    scheduledAt: `${TODAY}T${time}:00+08:00`,
    delayMinutes: 0,
    terminusId: RUIFANG,
    serviceDate: TODAY,
    isCancelled: false,
    platform: null,
    ...overrides,
  };
}

function buildBoard(...arrivals: object[]) {
  return { arrivals, delaysUpdatedAt: `${TODAY}T09:00:00+08:00` };
}

let services: TestServices;
let server: TestServices['server'];

async function openBoard() {
  updateSettings({ liveStationId: ZHONGLI });
  await launchApp(services);
  await openTab('Live Board');
}

function listRows(container = screen.root) {
  return within(container)
    .queryAllByRole('button', { name: /^\d\d:\d\d, / })
    .map((row) => row.props.accessibilityLabel);
}

beforeEach(() => {
  services = createTestServices();
  server = services.server;
  server.board = buildBoard(buildArrival('1154', '09:14'));
});

describe('rows', () => {
  it('splits the trains by direction, each with its status', async () => {
    server.board = buildBoard(
      buildArrival('1152', '08:55', { delayMinutes: 7, platform: '2A' }),
      buildArrival('1154', '09:14'),
      buildArrival('1155', '09:20', { direction: 'S', terminusId: TAINAN, isCancelled: true }),
      buildArrival('1157', '09:40', { direction: 'S', terminusId: ZHONGLI, delayMinutes: null }),
    );

    await openBoard();

    expect(listRows(screen.getByLabelText('Northbound'))).toEqual([
      '08:55, Local 1152, to Ruifang, 7 minutes late, Platform 2A',
      '09:14, Local 1154, to Ruifang, On time',
    ]);
    expect(listRows(screen.getByLabelText('Southbound'))).toEqual([
      '09:20, Local 1155, to Tainan, Cancelled',
      '09:40, Local 1157, ends here',
    ]);
  });

  it('opens the stops of a train', async () => {
    await openBoard();

    await pressControl(/^09:14, Local 1154/);

    expect(screen.getByLabelText(/^Nangang, arrives 10:20/)).toBeOnTheScreen();
  });

  it('gives the time of the next train in an empty column', async () => {
    await openBoard();

    await resumeApp('23:00');

    expect(screen.getByLabelText('Northbound')).toHaveTextContent(/Next: 09:14 tomorrow/);
  });

  it('stacks the two columns at 200% text', async () => {
    function areColumnsSideBySide() {
      let ancestor = screen.getByLabelText('Northbound');
      while (!within(ancestor).queryByLabelText('Southbound')) ancestor = ancestor.parent;
      return StyleSheet.flatten(ancestor.props.style).flexDirection === 'row';
    }
    const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
    Dimensions.set({ window });
    await openBoard();
    expect(areColumnsSideBySide()).toBe(true);

    act(() => Dimensions.set({ window: { ...window, fontScale: 2 } }));

    expect(areColumnsSideBySide()).toBe(false);
  });
});

describe('refreshing', () => {
  it.each([
    ['after 60 s', () => advanceTimers(POLL_INTERVAL_MS)],
    ['on a pull', () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')],
  ])('shows a new delay %s', async (_description, triggerRefresh) => {
    await openBoard();
    server.board = buildBoard(buildArrival('1154', '09:14', { delayMinutes: 3 }));

    await triggerRefresh();
    await waitUntilIdle();

    expect(screen.getByText('3 min late')).toBeOnTheScreen();
  });

  it.each([
    ['on another tab', () => openTab('Plan')],
    ['in the background', () => changeAppState('background')],
  ])('does not poll %s', async (_description, leaveBoard) => {
    await openBoard();

    await leaveBoard();
    await advanceTimers(2 * POLL_INTERVAL_MS);

    expect(server.countRequests('/live')).toBe(1);
  });

  it('ignores a late response for the previous station', async () => {
    server.handlers['/live'] = ({ searchParams }) =>
      searchParams.get('stationId') === ZHONGLI
        ? delay(5000).then(() => Response.json(server.board))
        : Response.json(buildBoard(buildArrival('1154', '10:58')));
    await openBoard();

    act(() => updateSettings({ liveStationId: RUIFANG }));
    await advanceTimers(5000);

    expect(listRows()).toEqual(['10:58, Local 1154, ends here, On time']);
  });
});

describe('with the socket switched on', () => {
  beforeEach(async () => {
    server.handlers['/live'] = () =>
      Response.json(server.board, { headers: { 'X-Live-Socket': '/ws/live' } });
    await openBoard();
    const board = buildBoard(buildArrival('1154', '09:14', { delayMinutes: 4 }));
    act(() => server.sockets[0].onmessage({ data: JSON.stringify(board) }));
  });

  it('shows the pushed board instead of polling', async () => {
    await advanceTimers(2 * POLL_INTERVAL_MS);

    expect(screen.getByText('4 min late')).toBeOnTheScreen();
  });

  it('polls again after the socket drops', async () => {
    act(() => server.sockets[0].onclose());

    await advanceTimers(POLL_INTERVAL_MS);
    await waitUntilIdle();

    expect(screen.getByText('On time')).toBeOnTheScreen();
  });

  it('closes the socket in the background', async () => {
    await changeAppState('background');

    expect(server.sockets[0].close).toHaveBeenCalled();
  });
});

describe('without live data', () => {
  function expectScheduledBoard() {
    expect(listRows()).toEqual(SCHEDULED_ROWS);
    expect(screen.getByText('no live data')).toBeOnTheScreen();
  }

  it.each([
    ['offline', 0],
    ['error', POLL_INTERVAL_MS],
    ['timeout', POLL_INTERVAL_MS + TIMEOUT_MS],
  ] as const)('shows scheduled times once the API is %s', async (api, elapsedMs) => {
    await openBoard();

    await changeSwitches({ api });
    await advanceTimers(elapsedMs);

    expectScheduledBoard();
  });

  it('shows scheduled times when the delays are over 5 minutes old', async () => {
    await openBoard();

    await resumeApp('09:06');

    expectScheduledBoard();
  });

  it('keeps the tag in place while a failed request is repeated', async () => {
    server.handlers['/live'] = (_url, signal) => delay(POLL_INTERVAL_MS, { signal });
    await openBoard();

    await advanceTimers(TIMEOUT_MS + POLL_INTERVAL_MS);

    expect(server.countRequests('/live')).toBe(2);
    expectScheduledBoard();
  });

  it('says why an expired timetable cannot be updated, after 40 days offline', async () => {
    await openBoard();
    await changeSwitches({ api: 'offline' });
    await resumeApp('09:00', '2027-02-17');

    await pressControl('Update timetable');

    expect(screen.getByText('No timetable for today')).toBeOnTheScreen();
    expect(screen.getByText(/^The server can’t be reached/)).toBeOnTheScreen();
  });
});

it('collapses the ad when it fails', async () => {
  await openBoard();
  expect(screen.getByText('Sample advertisement')).toBeOnTheScreen();

  await changeSwitches({ ads: 'error' });

  expect(screen.queryByText('Sample advertisement')).toBeNull();
});
