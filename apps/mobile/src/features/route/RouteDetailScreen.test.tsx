import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  advanceTimers,
  launchApp,
  pressControl,
  runSearch,
  waitUntilIdle,
} from '../../../testing/appDriver';
import { buildTrainStatus } from '../../../testing/buildTrainStatus';
import { createTestServices } from '../../../testing/createTestServices';
import { listDepartureTimes } from '../../../testing/resultsDriver';
import { buildJourney, RUIFANG, TAOYUAN, ZHONGLI } from '../../../testing/testNetwork';
import { buildNightJourney } from '../../../testing/travelFixtures';
import { getLegButton, openTripDetail, publishDelays } from '../../../testing/tripDriver';
import { withFullStorage } from '../../../testing/withFullStorage';
import { POLL_INTERVAL_MS } from '../../api/createQueryClient';
import { useTripStore } from '../trips/tripStore';

const LATE_207 = buildTrainStatus('207', {
  delayMinutes: 7,
  platforms: [{ stationId: RUIFANG, platform: '2A' }],
});

async function openSearchResult() {
  const services = await launchApp();
  await runSearch();
  await pressControl(/^departs 09:30/);
  return services;
}

function openTripWithReport(report) {
  const services = createTestServices();
  publishDelays(services, report);
  return openTripDetail(services);
}

describe('Route Detail', () => {
  it('reads each leg and transfer in order, with full units', async () => {
    await openSearchResult();

    const steps = screen.getAllByLabelText(/, from |^wait |^walk /);

    expect(steps.map(({ props }) => props.accessibilityLabel ?? props['aria-label'])).toEqual([
      'Puyuma 207, from Ruifang at 09:30, to Nangang at 09:55, 82 New Taiwan dollars, no IC cards',
      'wait 15 minutes',
      'walk 5 minutes from Nangang to HSR Nangang',
      'HSR 625, from HSR Nangang at 10:10, to HSR Tainan at 12:06, 1390 New Taiwan dollars',
      'wait 22 minutes',
      'walk 5 minutes from HSR Tainan to Shalun',
      'Local 3732, from Shalun at 12:28, to Tainan at 12:51, 37 New Taiwan dollars, no booking needed',
    ]);
  });

  it('saves one trip when Save is double-tapped', async () => {
    await openSearchResult();

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Save');

    expect(screen.getByText('Saved to My Trips')).toBeOnTheScreen();
    expect(useTripStore.getState().records).toHaveLength(1);
  });

  it('reports full storage and still offers Save', async () => {
    await openSearchResult();

    await withFullStorage(() => pressControl('Save'));

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Saved/)).not.toBeOnTheScreen();
  });

  it('saves the trip before it opens Alarm Setup', async () => {
    await openSearchResult();

    fireEvent.press(screen.getAllByRole('button', { name: 'Alarm' })[1]);

    expect(await screen.findByText('HSR 625 reaches Tainan at 12:06')).toBeOnTheScreen();
    expect(useTripStore.getState().records).toHaveLength(1);
  });

  it('passes the route to the share sheet', async () => {
    const shareText = jest.fn(() => Promise.resolve());
    await openTripDetail({ ...createTestServices(), shareText });

    await pressControl('Share');

    expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/^Ruifang → Tainan · Fri 8 Jan/));
  });
});

describe('delays on Route Detail', () => {
  it('shows the platform and both times, with the delay applied once after two fetches', async () => {
    const { server } = await openTripWithReport({ trains: [LATE_207] });

    await advanceTimers(POLL_INTERVAL_MS);

    expect(server.countRequests('/delays')).toBe(2);
    expect(getLegButton('Puyuma 207')).toHaveTextContent(/09:37.*09:30.*Platform 2A.*7 min late/);
  });

  it('warns of a connection that the delay makes too short', async () => {
    await openTripWithReport({ trains: [LATE_207] });

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Connection at risk.*Only 8 minutes to catch HSR 625 at HSR Nangang/,
    );
    expect(screen.getByText('wait 8 min')).toBeOnTheScreen();
  });

  it('offers neither booking nor an alarm on a cancelled train', async () => {
    await openTripWithReport({ trains: [buildTrainStatus('207', { isCancelled: true })] });

    expect(screen.queryAllByHintText('Puyuma 207')).toHaveLength(0);
    expect(screen.queryAllByHintText('HSR 625')).toHaveLength(2);
  });

  it('searches onward from a transfer', async () => {
    await openTripDetail();

    fireEvent.press(screen.getAllByRole('button', { name: 'Find another way' })[1]);
    await waitUntilIdle();

    expect(listDepartureTimes()).toEqual(['12:28']);
  });

  it('opens the details of a service alert', async () => {
    const alert = { id: '1', operator: 'HSR', severity: 'disrupted', title: 'Earthquake' };
    await openTripWithReport({ alerts: [{ ...alert, description: 'Trains run slowly.' }] });

    await pressControl('Details');

    expect(screen.getByText('Trains run slowly.')).toBeOnTheScreen();
  });
});

describe('Train Stops', () => {
  it('lists every stop in order and marks where the rider boards and gets off', async () => {
    await openSearchResult();

    await pressControl(/^Puyuma 207, from/);

    expect(screen.getAllByRole('listitem').map(({ props }) => props['aria-label'])).toEqual([
      'Ruifang, Board, departs 09:30',
      'Nangang, Get off, arrives 09:55, departs 09:56',
      'Taoyuan, arrives 10:35, departs 10:35',
      'Zhongli, arrives 10:45',
    ]);
  });

  it('opens two stops above the boarding stop', async () => {
    await openTripDetail(createTestServices(), buildJourney({ fromId: TAOYUAN, toId: ZHONGLI }));
    await pressControl(/^Puyuma 207, from/);

    fireEvent(screen.getByRole('listitem', { name: /^Ruifang,/ }), 'layout', {
      nativeEvent: { layout: { y: 500 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 500, animated: false });
  });

  it('marks a time after midnight', async () => {
    await openTripDetail(createTestServices(), buildNightJourney());

    await pressControl(/^Tze-Chiang 199, from/);

    const terminus = screen.getByRole('listitem', { name: /arrives 00:50 on Sat 9 Jan/ });
    expect(within(terminus).getByText('+1')).toBeOnTheScreen();
  });

  it('shows the expected and the scheduled time of a late train', async () => {
    await openTripWithReport({ trains: [LATE_207] });

    await pressControl(/^Puyuma 207, from/);

    expect(screen.getByRole('listitem', { name: /^Zhongli,/ })).toHaveTextContent(/10:52.*10:45/);
  });
});
