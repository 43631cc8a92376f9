import { fireEvent, screen } from '@testing-library/react-native';
import { toIsoInstant } from '@twinrail/planner';
import { buildTrain } from '@twinrail/planner/testing';
import { FlatList } from 'react-native';

import { changeSwitches, launchApp, pressControl, resumeApp } from '../../../testing/appDriver';
import { buildSearch } from '../../../testing/buildSearch';
import { buildTrainStatus } from '../../../testing/buildTrainStatus';
import { createTestServices, setClock } from '../../../testing/createTestServices';
import { listDepartureTimes, listRouteCards } from '../../../testing/resultsDriver';
import {
  buildTestSnapshot,
  getInstant,
  RUIFANG,
  TAINAN,
  TAOYUAN,
  TOMORROW,
  TRAINS,
  ZHONGLI,
} from '../../../testing/testNetwork';
import { updatePlanStations } from '../plan/planStore';
import { updateSettings } from '../settings/settingsStore';
import * as routeDescription from './describeRoute';

/** Launches with Ruifang and `toId` on Plan. The other options replace the server's data. */
async function launchPlan({ time = '09:00', toId = TAINAN, ...serverData } = {}) {
  const services = createTestServices();
  Object.assign(services.server, serverData);
  setClock(time);
  const { from, to } = buildSearch(RUIFANG, toId);
  updatePlanStations({ from, to });
  return launchApp(services);
}

async function openResults(options) {
  const services = await launchPlan(options);
  await pressControl('Search');
  return services;
}

function buildSnapshotWithDirectTrain(departure, arrival) {
  const train = buildTrain(
    '175',
    { [RUIFANG]: departure, [TAINAN]: arrival },
    { type: 'Tze-Chiang', dayOffsets: [0, 1] },
  );
  return buildTestSnapshot([...TRAINS, train], { version: 'v2' });
}

describe('A route card', () => {
  it('reads as one sentence with full units', async () => {
    await openResults();

    expect(listRouteCards()[0]).toHaveAccessibleName(
      'departs 09:30, arrives 12:51, takes 3 hours 21 minutes, 2 transfers, wait 37 minutes, ' +
        '1509 New Taiwan dollars, by TRA Express 207 then HSR 625 then TRA Local 3732, Arrives first',
    );
  });

  it('says "fare unavailable" when one leg has no fare', async () => {
    await openResults({
      snapshot: buildTestSnapshot(TRAINS, { fares: [{ type: 'HSR', adultNtd: null }] }),
    });

    expect(listRouteCards()[0]).toHaveTextContent(/fare unavailable/);
  });

  it('marks an arrival after midnight with +1', async () => {
    await openResults({ time: '19:00', snapshot: buildSnapshotWithDirectTrain('19:30', '24:20') });

    expect(listRouteCards()[0]).toHaveTextContent(/^19:3000:20\+1/);
  });

  it('marks the last route of the day', async () => {
    await openResults();

    expect(screen.getByRole('button', { name: /Last of the day/ })).toHaveTextContent(/^10:00/);
  });

  it('shows a delay with its effect on the times and the connection', async () => {
    const trains = [buildTrainStatus('207', { delayMinutes: 6 })];

    await openResults({
      delays: { updatedAt: toIsoInstant(getInstant('09:00')), trains, alerts: [] },
    });

    expect(listRouteCards()[0]).toHaveTextContent(
      /^09:30.*6 min late · leaves 09:36.*Connection at risk/,
    );
  });
});

describe('Sorting', () => {
  it('puts the cheapest route first when sorted by fare', async () => {
    await openResults();

    await pressControl(/^Sort/);
    await pressControl('Lowest fare', 'radio');

    expect(listRouteCards()[0]).toHaveTextContent(/NT\$900/);
  });

  it('reorders the cards for a highlight without rendering them again', async () => {
    await openResults();
    const describeRoute = jest.spyOn(routeDescription, 'describeRoute');

    await pressControl('Fewest transfers: Direct');

    expect(listDepartureTimes()).toEqual(['10:00', '09:30']);
    expect(describeRoute).not.toHaveBeenCalled();
  });

  it('lists the routes of a refreshed timetable in the chosen order', async () => {
    const { server } = await openResults();
    await pressControl(/^Cheapest/);

    server.snapshot = buildSnapshotWithDirectTrain('11:00', '15:30');
    await resumeApp('09:01', TOMORROW);

    expect(listDepartureTimes()).toEqual(['11:00', '10:00', '09:30']);
  });
});

describe('The route list', () => {
  it('appends later trains', async () => {
    await openResults({ snapshot: buildSnapshotWithDirectTrain('16:00', '21:00') });

    await pressControl('Later trains');

    expect(listDepartureTimes()).toEqual(['09:30', '10:00', '16:00']);
  });

  it('prepends earlier trains', async () => {
    await openResults({ time: '09:45', toId: ZHONGLI });

    await pressControl('Earlier trains');

    expect(listDepartureTimes()).toEqual(['09:30', '10:00']);
  });

  it('adds a dominated route under More routes', async () => {
    await openResults();

    await pressControl('More routes');

    expect(listRouteCards()[2]).toHaveAccessibleName(/TRA Express 207 then TRA Express 117$/);
  });

  it('opens at the latest route of an arrive-by search', async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await launchPlan({ time: '09:05' });
    await pressControl('Arrive by', 'radio');
    await pressControl('Search');

    fireEvent(listRouteCards()[0], 'contentSizeChange', 390, 2000);

    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: 2000, animated: false });
  });

  it('offers the search to a nearby high-speed station, with its distance', async () => {
    await openResults({ toId: TAOYUAN });
    expect(screen.getByText(/10\.3 km from TRA Taoyuan/)).toBeOnTheScreen();

    await pressControl('Search to it');

    expect(screen.getByRole('heading', { name: 'Ruifang → HSR Taoyuan' })).toBeOnTheScreen();
  });

  it('removes the ad when it fails', async () => {
    await openResults();
    const ad = screen.getByText('Sample advertisement');

    await changeSwitches({ ads: 'error' });

    expect(ad).not.toBeOnTheScreen();
  });

  it('searches the cached timetable offline, and gives its date', async () => {
    await launchPlan();
    await changeSwitches({ api: 'offline' });

    await pressControl('Search');

    expect(listDepartureTimes()).toEqual(['09:30', '10:00']);
    expect(screen.getByText('Offline · timetable as of 8 Jan')).toBeOnTheScreen();
  });

  it('gives the date of a fresh timetable too when the server answers 500', async () => {
    await launchPlan();
    await changeSwitches({ api: 'error' });

    await pressControl('Search');

    expect(screen.getByText('Couldn’t update · timetable as of 8 Jan')).toBeOnTheScreen();
  });
});

describe('An empty result', () => {
  it('shows the first train of the next morning', async () => {
    await openResults({ time: '23:00' });

    expect(screen.getByText('First train tomorrow')).toBeOnTheScreen();
    expect(listDepartureTimes()).toEqual(['09:30']);
  });

  it('leads to tomorrow’s trains', async () => {
    await openResults({ time: '23:00' });

    await pressControl('See tomorrow’s trains');

    expect(screen.getByText('Sat 9 Jan · from 09:30')).toBeOnTheScreen();
  });

  it('leads to a search of both railways when one does not serve a station', async () => {
    updateSettings({ modes: ['HSR'] });
    await openResults();

    await pressControl('Search both railways');

    expect(listDepartureTimes()).toEqual(['09:30', '10:00']);
  });

  it('leads back to Plan when the date is not published', async () => {
    await launchPlan();
    await resumeApp('09:00', '2027-01-20');
    await pressControl('Search');

    await pressControl('Change search');

    expect(screen.getByRole('button', { name: 'From: Ruifang' })).toBeOnTheScreen();
  });

  it('asks for a connection when the cached timetable has expired', async () => {
    await launchPlan();
    await changeSwitches({ api: 'offline' });
    await resumeApp('09:00', '2027-02-17');

    await pressControl('Search');

    expect(screen.getByText('Connect once to download timetables')).toBeOnTheScreen();
  });
});
