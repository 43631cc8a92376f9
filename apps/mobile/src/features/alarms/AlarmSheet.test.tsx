import { act, fireEvent, screen } from '@testing-library/react-native';

import { setSwitches } from '../../../dev/switches';
import {
  changeSwitches,
  launchApp,
  pressControl,
  restartApp,
  resumeApp,
  waitUntilIdle,
} from '../../../testing/appDriver';
import { listRingTimes } from '../../../testing/createAlarmServices';
import { createTestServices, setClock } from '../../../testing/createTestServices';
import { buildJourney, ZHONGLI } from '../../../testing/testNetwork';
import { getLegButton, openTripDetail, seedTrip } from '../../../testing/tripDriver';
import { withFullStorage } from '../../../testing/withFullStorage';
import { setAlarm } from './alarmActions';

/** Opens the sheet of HSR 625, which arrives at 12:06, from the bell on Train Stops. */
async function openAlarmSheet() {
  const services = await openTripDetail();
  await pressControl(/^HSR 625, from/);
  await pressControl('Alarm');
  return services;
}

/** Role queries do not know Android's switch, and the sheet has the same label. */
function getAlarmSwitch() {
  return screen
    .getAllByLabelText('Stop alarm')
    .find(({ props }) => props.accessibilityRole === 'switch');
}

async function toggleAlarm(isOn: boolean) {
  fireEvent(getAlarmSwitch(), 'valueChange', isOn);
  await waitUntilIdle();
}

async function deliverAlarms({ alarmScheduler }, time: string) {
  act(() => {
    setClock(time);
    alarmScheduler.deliverDueNotifications();
  });
  await waitUntilIdle();
}

describe('Alarm Setup', () => {
  it('sets one alarm 5 minutes before the arrival when its button is double-tapped', async () => {
    const services = await openAlarmSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Set alarm for 12:01' }));
    await pressControl('Set alarm for 12:01');

    expect(screen.getByText('Alarm set for 12:01')).toBeOnTheScreen();
    expect(listRingTimes(services)).toEqual(['12:01']);
  });

  it('refuses a 30-minute lead 20 minutes before the arrival', async () => {
    await openAlarmSheet();
    await resumeApp('11:46');

    await pressControl('30 minutes', 'radio');
    await pressControl('Set alarm for 11:36');

    expect(screen.getByRole('alert')).toHaveTextContent('Too late to set this alarm');
  });

  it('switches an alarm on and off', async () => {
    const services = await openAlarmSheet();

    await toggleAlarm(true);
    expect(listRingTimes(services)).toEqual(['12:01']);

    await toggleAlarm(false);
    expect(listRingTimes(services)).toEqual([]);
  });

  it.each([
    ['notificationsDenied', 'Notifications are off'],
    ['exactAlarmsDenied', 'Alarms could ring late'],
  ])('explains %s and links to its system setting', async (denial, explanation) => {
    setSwitches({ alarms: denial });
    const { alarmScheduler } = await openAlarmSheet();
    const openSettings = jest.spyOn(alarmScheduler, 'openSettings');

    await pressControl('Set alarm for 12:01');
    await pressControl('Open system settings');

    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalledWith(denial);
  });

  it('stops showing an alarm as set when its permission is revoked', async () => {
    await openAlarmSheet();
    await pressControl('Set alarm for 12:01');

    await changeSwitches({ alarms: 'exactAlarmsDenied' });
    await resumeApp('09:05');

    expect(screen.getByRole('button', { name: 'Alarm may not ring' })).toBeOnTheScreen();
  });

  it('reports full storage and stays off', async () => {
    await openAlarmSheet();

    await withFullStorage(() => pressControl('Set alarm for 12:01'));

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByText('No alarm set')).toBeOnTheScreen();
  });
});

describe('a delivered alarm', () => {
  it('shows as fired', async () => {
    const services = await openAlarmSheet();
    await pressControl('Set alarm for 12:01');

    await deliverAlarms(services, '12:01');

    expect(screen.getByRole('button', { name: 'Rang at 12:01' })).toBeOnTheScreen();
  });

  it('opens its trip when tapped, also over the alarm sheet of a longer trip', async () => {
    const services = createTestServices();
    const trip = await seedTrip(services, buildJourney({ fromId: ZHONGLI }));
    await setAlarm(services, { trip, legIndex: 0 }, 5);
    await openTripDetail(services);
    fireEvent.press(screen.getAllByRole('button', { name: 'Alarm' })[2]);

    await deliverAlarms(services, '14:55');
    await pressControl(/^Get off at Tainan/);

    expect(getLegButton('Tze-Chiang 117')).toBeOnTheScreen();
  });

  it('opens its trip when the tap launches the app', async () => {
    const services = createTestServices();
    const trip = await seedTrip(services);
    await launchApp(services);
    services.alarmScheduler.onOpened = (listener) => {
      listener(trip.legs[1].id);
      return jest.fn();
    };

    await restartApp(services);

    expect(getLegButton('HSR 625')).toBeOnTheScreen();
  });
});
