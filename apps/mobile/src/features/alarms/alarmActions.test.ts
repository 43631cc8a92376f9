import { setSwitches } from '../../../dev/switches';
import { createAlarmServices, listRingTimes } from '../../../testing/createAlarmServices';
import { buildJourney, getInstant, ZHONGLI } from '../../../testing/testNetwork';
import { buildTrip } from '../../../testing/travelFixtures';
import { withFullStorage } from '../../../testing/withFullStorage';
import { setLanguage } from '../../i18n';
import { saveTrip, useTripStore } from '../trips/tripStore';
import {
  cancelAlarm,
  deleteTripWithAlarms,
  markAlarmFired,
  playTestSound,
  setAlarm,
} from './alarmActions';
import { useAlarmStore, useDeliveryStore } from './alarmStore';

let services;
let trip;
/** HSR 625, which arrives at 12:06. */
let tripLeg;

function listAlarms() {
  return useAlarmStore.getState().records;
}

beforeEach(async () => {
  setLanguage('en');
  services = createAlarmServices();
  await saveTrip(services, buildJourney());
  [trip] = useTripStore.getState().records;
  tripLeg = { trip, legIndex: 1 };
});

describe('setAlarm', () => {
  it.each([
    [1, '12:05'],
    [30, '11:36'],
  ])('with a lead of %d minutes rings at %s', async (leadMinutes, expected) => {
    await setAlarm(services, tripLeg, leadMinutes);

    expect(listRingTimes(services)).toEqual([expected]);
  });

  it('names the station and the next step in the notification', async () => {
    await setAlarm(services, tripLeg, 5);

    expect(services.alarmScheduler.pendingNotifications.get(trip.legs[1].id)).toMatchObject({
      title: 'Get off at HSR Tainan at 12:06',
      body: 'Then walk to Shalun for the 12:28 TRA Local 3732',
    });
  });

  it('replaces the alarm of the same leg', async () => {
    await setAlarm(services, tripLeg, 5);

    await setAlarm(services, tripLeg, 10);

    expect(listAlarms()).toMatchObject([{ leadMinutes: 10, state: 'scheduled' }]);
    expect(listRingTimes(services)).toEqual(['11:56']);
  });

  it('stores one alarm when two calls overlap', async () => {
    await Promise.all([setAlarm(services, tripLeg, 5), setAlarm(services, tripLeg, 5)]);

    expect(listAlarms()).toHaveLength(1);
  });

  it('refuses an alarm that is due now, without asking for permission', async () => {
    const requestPermission = jest.spyOn(services.alarmScheduler, 'requestPermission');
    services.clock.now.mockReturnValue(getInstant('12:01'));

    await expect(setAlarm(services, tripLeg, 5)).rejects.toMatchObject({ reason: 'tooLate' });

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it.each(['notificationsDenied', 'exactAlarmsDenied'])(
    'stores nothing with %s',
    async (reason) => {
      setSwitches({ alarms: reason });

      await expect(setAlarm(services, tripLeg, 5)).rejects.toMatchObject({ reason });

      expect(listAlarms()).toEqual([]);
    },
  );

  it('keeps the previous alarm when the new one is too late', async () => {
    services.clock.now.mockReturnValue(getInstant('11:46'));
    await setAlarm(services, tripLeg, 5);

    await expect(setAlarm(services, tripLeg, 30)).rejects.toMatchObject({ reason: 'tooLate' });

    expect(listRingTimes(services)).toEqual(['12:01']);
  });

  it('leaves no notification when storage is full', async () => {
    await expect(withFullStorage(() => setAlarm(services, tripLeg, 5))).rejects.toThrow('full');

    expect(listRingTimes(services)).toEqual([]);
  });
});

describe('with an alarm set', () => {
  beforeEach(() => setAlarm(services, tripLeg, 5));

  function expectUnchangedAlarm() {
    expect(listAlarms()).toMatchObject([{ leadMinutes: 5, state: 'scheduled' }]);
    expect(listRingTimes(services)).toEqual(['12:01']);
  }

  it('cancels the notification of an alarm that is switched off', async () => {
    await cancelAlarm(services, tripLeg);

    expect(listAlarms()).toMatchObject([{ state: 'cancelled' }]);
    expect(listRingTimes(services)).toEqual([]);
  });

  it('cancels every alarm of a deleted trip, and no other', async () => {
    const otherTrip = buildTrip(buildJourney({ toId: ZHONGLI }));
    await setAlarm(services, { trip, legIndex: 2 }, 5);
    await setAlarm(services, { trip: otherTrip, legIndex: 0 }, 5);

    await deleteTripWithAlarms(services, trip);

    expect(listAlarms()).toMatchObject([{ legId: otherTrip.legs[0].id }]);
    expect(listRingTimes(services)).toEqual(['10:40']);
  });

  describe.each([
    ['changing it', () => setAlarm(services, tripLeg, 10)],
    ['switching it off', () => cancelAlarm(services, tripLeg)],
    ['deleting its trip', () => deleteTripWithAlarms(services, trip)],
  ])('%s with full storage', (_description, changeAlarm) => {
    it('keeps the alarm', async () => {
      await expect(withFullStorage(changeAlarm)).rejects.toThrow('full');

      expectUnchangedAlarm();
    });

    it('marks the alarm as refused when its notification cannot be restored', async () => {
      jest
        .spyOn(services.alarmScheduler, 'cancel')
        .mockImplementation(async () => setSwitches({ alarms: 'notificationsDenied' }));

      await expect(withFullStorage(changeAlarm)).rejects.toThrow('full');

      expect(useDeliveryStore.getState().refusedLegIds).toEqual([trip.legs[1].id]);
    });
  });

  it('keeps the alarm on when the system cannot cancel its notification', async () => {
    jest.spyOn(services.alarmScheduler, 'cancel').mockRejectedValue(new Error('native failure'));

    await expect(cancelAlarm(services, tripLeg)).rejects.toThrow('native failure');

    expectUnchangedAlarm();
  });

  it('marks a delivered alarm as fired', async () => {
    await markAlarmFired(trip.legs[1].id);

    expect(listAlarms()).toMatchObject([{ state: 'fired' }]);
  });

  it('plays the test sound now, beside the alarm', async () => {
    await playTestSound(services);

    expect(listRingTimes(services)).toEqual(['12:01', '09:00']);
  });
});
