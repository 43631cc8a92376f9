import { getElement } from '@twinrail/planner';
import { without } from 'es-toolkit/array';

import { getCurrentLocale } from '../../i18n';
import { AlarmError, type Services } from '../../services';
import type { Trip, TripLegReference } from '../trips/trip';
import { computeFireAt, IMMEDIATE_DELAY_MS } from './alarm';
import { mutateAlarms, useDeliveryStore } from './alarmStore';
import { createAlarmContent } from './createAlarmContent';

const SOUND_TEST_ID = 'sound-test';

export type AlarmServices = Pick<Services, 'alarmScheduler' | 'clock' | 'createId'>;

async function requestPermission({ alarmScheduler }: AlarmServices): Promise<void> {
  const permission = await alarmScheduler.requestPermission();
  // After a first refusal Android can ask again, which reads as undetermined.
  useDeliveryStore.setState({
    permission: permission === 'undetermined' ? 'notificationsDenied' : permission,
  });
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
    } catch (error) {
      await alarmScheduler.cancel(notificationId);
      if (previous?.state === 'scheduled')
        await alarmScheduler.schedule(legId, previous.fireAt, content);
      throw error;
    }
  });
  useDeliveryStore.setState(({ refusedLegIds }) => ({
    refusedLegIds: without(refusedLegIds, legId),
  }));
}

/** Writes before it cancels, so that a failure never leaves a silent alarm shown as set. */
export function cancelAlarm({ alarmScheduler }: AlarmServices, legId: string): Promise<void> {
  return mutateAlarms(async ({ records, putRecord }) => {
    const alarm = records.find((record) => record.legId === legId);
    if (!alarm) return;
    await putRecord({ ...alarm, state: 'cancelled' });
    await alarmScheduler.cancel(alarm.notificationId);
  });
}

export function deleteTripAlarms({ alarmScheduler }: AlarmServices, trip: Trip): Promise<void> {
  return mutateAlarms(async ({ records, removeRecords }) => {
    const alarms = records.filter((alarm) => trip.legs.some(({ id }) => id === alarm.legId));
    await removeRecords(alarms);
    await Promise.all(alarms.map((alarm) => alarmScheduler.cancel(alarm.notificationId)));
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
