import { setSwitches } from '../../../dev/switches';
import { createAlarmServices, listRingTimes } from '../../../testing/createAlarmServices';
import { resetStores } from '../../../testing/resetStores';
import { getInstant } from '../../../testing/testNetwork';
import { buildRefreshedTrip, buildTrip, retimeTrain } from '../../../testing/travelFixtures';
import { withFullStorage } from '../../../testing/withFullStorage';
import { setLanguage } from '../../i18n';
import { cancelAlarm, setAlarm } from './alarmActions';
import { loadAlarms, useAlarmStore, useDeliveryStore } from './alarmStore';
import { reconcileAlarms } from './reconcileAlarms';

const trip = buildTrip();
const legId = trip.legs[1].id;

let services;

function reconcileAt(time: string, currentTrip = trip) {
  services.clock.now.mockReturnValue(getInstant(time));
  services.alarmScheduler.deliverDueNotifications();
  return reconcileAlarms(services, [currentTrip]);
}

function getAlarm() {
  return useAlarmStore.getState().records[0];
}

// The leg arrives at 12:06, so the alarm is due at 12:01.
beforeEach(async () => {
  setLanguage('en');
  services = createAlarmServices();
  await setAlarm(services, { trip, legIndex: 1 }, 5);
});

describe('reconcileAlarms', () => {
  it('stores an alarm that rang in the background as fired', async () => {
    await reconcileAt('12:01');

    resetStores();
    await loadAlarms();
    expect(getAlarm().state).toBe('fired');
  });

  it('does not repeat an alarm that has rung', async () => {
    await reconcileAt('12:02');

    expect(listRingTimes(services)).toEqual([]);
  });

  it('restores a notification that the system deleted', async () => {
    services.alarmScheduler.pendingNotifications.clear();

    await reconcileAt('12:00');

    expect(listRingTimes(services)).toEqual(['12:01']);
  });

  it('does not restore an alarm that was switched off', async () => {
    await cancelAlarm(services, { trip, legIndex: 1 });

    await reconcileAt('10:00');

    expect(listRingTimes(services)).toEqual([]);
  });

  it('restores an alarm after a clock that ran ahead is corrected', async () => {
    await reconcileAt('19:00');

    await reconcileAt('10:00');

    expect(getAlarm().state).toBe('scheduled');
    expect(listRingTimes(services)).toEqual(['12:01']);
  });

  it('keeps the notification of a trip that could not be read', async () => {
    await reconcileAlarms(services, []);

    expect(listRingTimes(services)).toEqual(['12:01']);
  });

  it('rewrites a pending notification in the current language', async () => {
    setLanguage('zh-Hant');

    await reconcileAt('10:00');

    const { title } = services.alarmScheduler.pendingNotifications.get(legId);
    expect(title).toBe('12:06 抵達高鐵台南，準備下車');
  });
});

describe('after a permission is revoked', () => {
  beforeEach(async () => {
    setSwitches({ alarms: 'exactAlarmsDenied' });
    await reconcileAt('10:00');
  });

  it('records the refusal', () => {
    expect(useDeliveryStore.getState()).toEqual({
      permission: 'exactAlarmsDenied',
      refusedLegIds: [legId],
    });
  });

  it('clears the refusal once the permission is back', async () => {
    setSwitches({ alarms: 'granted' });

    await reconcileAt('10:01');

    expect(useDeliveryStore.getState()).toEqual({ permission: 'granted', refusedLegIds: [] });
  });
});

describe('after the train is retimed 4 minutes earlier', () => {
  const retimedTrip = buildRefreshedTrip(retimeTrain('0625', -4));

  it('moves the alarm with it', async () => {
    await reconcileAt('10:00', retimedTrip);

    expect(listRingTimes(services)).toEqual(['11:57']);
  });

  it('shows and rings the new time even when storage is full', async () => {
    await expect(withFullStorage(() => reconcileAt('10:00', retimedTrip))).rejects.toThrow('full');

    expect(getAlarm().fireAt).toBe(getInstant('11:57'));
    expect(listRingTimes(services)).toEqual(['11:57']);
  });

  it('rings at once when the new time has passed with the rider on board', async () => {
    await reconcileAt('11:59', retimedTrip);

    expect(listRingTimes(services)).toEqual(['11:59']);
  });

  it('rings an overdue alarm only once, even when storage was full', async () => {
    await expect(withFullStorage(() => reconcileAt('11:59', retimedTrip))).rejects.toThrow('full');

    await reconcileAt('12:00', retimedTrip);

    expect(listRingTimes(services)).toEqual([]);
  });
});

describe('after a retiming puts the arrival in the past', () => {
  it('cancels the notification at the old time', async () => {
    await reconcileAt('11:50', buildRefreshedTrip(retimeTrain('0625', -30)));

    expect(listRingTimes(services)).toEqual([]);
  });
});
