import { getElement } from '@twinrail/planner';

import { getCurrentLocale } from '../../i18n';
import { AlarmError, type Services } from '../../services';
import type { Trip, TripLegReference } from '../trips/trip';
import { removeTrip } from '../trips/tripStore';
import { computeFireAt, IMMEDIATE_DELAY_MS } from './alarm';
import { mutateAlarms, setAlarmRefused, useDeliveryStore } from './alarmStore';
import { createAlarmContent } from './createAlarmContent';
import { restoreNotification } from './restoreNotification';

const SOUND_TEST_ID = 'sound-test';

export type AlarmServices = Pick<Services, 'alarmScheduler' | 'clock' | 'createId'>;

async function requestPermission({ alarmScheduler }: AlarmServices): Promise<void> {
  useDeliveryStore.setState({ permission: await alarmScheduler.requestPermission() });
}

/** Sets or replaces a leg's alarm. On any failure the previous alarm stays as it was. */
export async function setAlarm(
  services: AlarmServices,
  tripLeg: TripLegReference,
  leadMinutes: number,
): Promise<void> {
  const { alarmScheduler, clock, createId } = services;
  const { id: legId, arrAt } = getElement(tripLeg.trip.legs, tripLeg.legIndex);
  const fireAt = computeFireAt(arrAt, leadMinutes);
  // Checked first, so that the rider is not asked for a permission in vain.
  if (fireAt <= clock.now()) throw new AlarmError('tooLate');
  await requestPermission(services);

  const content = createAlarmContent(tripLeg);
  await mutateAlarms(async ({ records, putRecord }) => {
    const previous = records.find((alarm) => alarm.legId === legId);
    const notificationId = await alarmScheduler.schedule(legId, fireAt, content);
    try {
      await putRecord({
        id: previous?.id ?? createId(),
        legId,
        leadMinutes,
        fireAt,
        notificationId,
        state: 'scheduled',
      });
      setAlarmRefused(legId, false);
    } catch (error) {
      await alarmScheduler.cancel(notificationId);
      if (previous) await restoreNotification(alarmScheduler, previous, tripLeg.trip);
      throw error;
    }
  });
}

/**
 * On any failure the alarm stays on. The notification goes first: if the app is killed in between,
 * the next launch restores it from the record, whereas one with no record would ring unannounced.
 */
export function cancelAlarm(
  { alarmScheduler }: AlarmServices,
  { trip, legIndex }: TripLegReference,
): Promise<void> {
  const legId = getElement(trip.legs, legIndex).id;
  return mutateAlarms(async ({ records, putRecord }) => {
    const alarm = records.find((record) => record.legId === legId);
    if (!alarm) return;
    try {
      await alarmScheduler.cancel(alarm.notificationId);
      await putRecord({ ...alarm, state: 'cancelled' });
    } catch (error) {
      await restoreNotification(alarmScheduler, alarm, trip);
      throw error;
    }
  });
}

/** A trip that cannot be deleted keeps its alarms. */
export function deleteTripWithAlarms({ alarmScheduler }: AlarmServices, trip: Trip): Promise<void> {
  return mutateAlarms(async ({ records, removeRecords }) => {
    const alarms = records.filter((alarm) => trip.legs.some(({ id }) => id === alarm.legId));
    try {
      for (const alarm of alarms) await alarmScheduler.cancel(alarm.notificationId);
      await removeTrip(trip);
    } catch (error) {
      for (const alarm of alarms) await restoreNotification(alarmScheduler, alarm, trip);
      throw error;
    }
    await removeRecords(alarms);
  });
}

export function markAlarmFired(legId: string): Promise<void> {
  return mutateAlarms(async ({ records, putRecord }) => {
    const alarm = records.find((record) => record.legId === legId);
    if (alarm?.state === 'scheduled') await putRecord({ ...alarm, state: 'fired' });
  });
}

/** Sends a real notification, so that the rider hears exactly what an alarm will sound like. */
export async function playTestSound(services: AlarmServices): Promise<void> {
  const { t } = getCurrentLocale();
  await requestPermission(services);
  await services.alarmScheduler.schedule(SOUND_TEST_ID, services.clock.now() + IMMEDIATE_DELAY_MS, {
    title: t('alarms.title'),
    body: t('alarms.testBody'),
  });
}
