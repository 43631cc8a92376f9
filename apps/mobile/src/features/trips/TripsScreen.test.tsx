import { act, screen } from '@testing-library/react-native';

import { setSwitches } from '../../../dev/switches';
import {
  advanceTimers,
  answerConfirmation,
  openTab,
  pressControl,
  restartApp,
  resumeApp,
  waitUntilIdle,
} from '../../../testing/appDriver';
import { listRingTimes } from '../../../testing/createAlarmServices';
import { createTestServices, setClock } from '../../../testing/createTestServices';
import { buildTestSnapshot } from '../../../testing/testNetwork';
import { buildBooking, removeTrain, retimeTrain } from '../../../testing/travelFixtures';
import { getLegButton, openTripDetail, openTrips, seedTrip } from '../../../testing/tripDriver';
import { setAlarm } from '../alarms/alarmActions';
import { saveBooking, useBookingStore } from '../bookings/bookingStore';
import { refreshTimetable } from '../timetable/timetableStore';

const TRIP_CARD_NAME = /^Ruifang → Tainan/;

function getTripCard() {
  return screen.getByRole('button', { name: TRIP_CARD_NAME });
}

/** The second leg, HSR 625, has the code AB12 and an alarm at 12:01. */
async function openBookedTrips() {
  const services = createTestServices();
  const trip = await seedTrip(services);
  await setAlarm(services, { trip, legIndex: 1 }, 5);
  await saveBooking(buildBooking({ legId: trip.legs[1].id }));
  return openTrips(services);
}

async function publishTrains(services, trains) {
  services.server.snapshot = buildTestSnapshot(trains, { version: 'v2' });
  act(() => void refreshTimetable(services));
  await waitUntilIdle();
}

describe('My Trips', () => {
  it('reads an upcoming trip as one sentence with full units', async () => {
    await openBookedTrips();

    expect(getTripCard()).toHaveAccessibleName(
      'Ruifang → Tainan, Fri 8 Jan, departs 09:30, arrives 12:51, takes 3 hours 21 minutes, ' +
        '2 transfers, wait 37 minutes, 1509 New Taiwan dollars, ' +
        'by TRA Express 207 then HSR 625 then TRA Local 3732, Booked',
    );
  });

  it('describes a trip under way as soon as the app resumes', async () => {
    await openBookedTrips();

    await resumeApp('10:35');

    expect(getTripCard()).toHaveAccessibleName(
      'Ruifang → Tainan, leg 2 of 3, HSR 625, Get off in 2 stops, HSR Tainan, ' +
        'in 1 hour 31 minutes, scheduled 12:06, Alarm at 12:01, Booking code: A B 1 2, ' +
        'Then walk to Shalun for the 12:28 TRA Local 3732',
    );
  });

  it('tells a rider who waits for a train where to ride to', async () => {
    await openTrips();

    await resumeApp('12:20');

    expect(getTripCard()).toHaveTextContent(/Board at.*Shalun.*8 min.*Then ride to Tainan/);
  });

  it.each([
    ['10 hours', '19:00', '2027-01-08'],
    ['40 days', '09:00', '2027-02-17'],
  ])('lists the trip under Past on a resume after %s', async (_description, time, date) => {
    await openBookedTrips();

    await resumeApp(time, date);
    await pressControl('Past', 'radio');

    expect(getTripCard()).toHaveTextContent(/09:30 – 12:51/);
  });

  it('deletes a trip with its alarms, but not its booking records', async () => {
    const services = await openBookedTrips();

    await pressControl('Delete Ruifang → Tainan');
    await answerConfirmation('Delete this trip?', 'Delete');

    expect(screen.getByText('No upcoming trips')).toBeOnTheScreen();
    expect(listRingTimes(services)).toEqual([]);
    expect(useBookingStore.getState().records).toHaveLength(1);
  });

  it('keeps a trip when its deletion is not confirmed', async () => {
    await openTrips();

    await pressControl('Delete Ruifang → Tainan');
    await answerConfirmation('Delete this trip?', 'Cancel');

    expect(getTripCard()).toBeOnTheScreen();
  });

  it('flags a removed train instead of counting down on it', async () => {
    const services = await openTrips();
    await publishTrains(services, removeTrain('0625'));

    await resumeApp('10:35');

    expect(getTripCard()).toHaveTextContent(/Train removed/);
    expect(getTripCard()).not.toHaveTextContent(/Get off/);
  });
});

describe('a saved trip', () => {
  it('opens with its map and its stops offline, with no timetable', async () => {
    setSwitches({ api: 'offline' });
    await restartApp(await openTrips());
    await openTab('My Trips');

    await pressControl(TRIP_CARD_NAME);
    expect(screen.getByRole('img', { name: /^Map of the route/ })).toBeOnTheScreen();

    await pressControl(/^HSR 625, from/);
    expect(screen.getAllByRole('listitem')).toHaveLength(3);
  });

  it('moves the next-leg marker when the clock of the device changes', async () => {
    await openTripDetail();

    act(() => setClock('10:00'));
    await advanceTimers(1000);

    expect(screen.getByRole('button', { name: /, Next leg$/ })).toBe(getLegButton('HSR 625'));
  });

  it('takes the new times of a retimed train, also for its alarm', async () => {
    const services = await openBookedTrips();
    await pressControl(TRIP_CARD_NAME);

    await publishTrains(services, retimeTrain('0625', 3));

    expect(
      screen.getByText('HSR 625 now runs 10:13 → 12:09 (was 10:10 → 12:06).'),
    ).toBeOnTheScreen();
    expect(listRingTimes(services)).toEqual(['12:04']);
  });
});
