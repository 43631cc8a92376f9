import { getElement, type EpochMs } from '@twinrail/planner';
import { isEqual } from 'es-toolkit/predicate';

import { findTripLeg, type Trip } from '../trips/trip';
import { computeFireAt, IMMEDIATE_DELAY_MS, type Alarm } from './alarm';
import type { AlarmServices } from './alarmActions';
import { mutateAlarms, useDeliveryStore } from './alarmStore';
import { createAlarmContent } from './createAlarmContent';

/** The alarm that a leg arriving at `arrAt` should have now. */
export function getCurrentAlarm(alarm: Alarm, arrAt: EpochMs, now: EpochMs): Alarm {
  if (alarm.state === 'cancelled') return alarm;

  const fireAt = computeFireAt(arrAt, alarm.leadMinutes);
  if (fireAt > now) return { ...alarm, fireAt, state: 'scheduled' };

  // A retiming can move an alarm that has not rung into the past, with the rider still on board.
  const isOverdue = alarm.state === 'scheduled' && alarm.fireAt > now && arrAt > now;
  return isOverdue ? { ...alarm, fireAt: now + IMMEDIATE_DELAY_MS } : { ...alarm, state: 'fired' };
}

/**
 * Marks the alarms that rang in the background as fired, and schedules the others again: the
 * system deletes them unseen when a permission is revoked, and a leg's times can change.
 */
export async function reconcileAlarms(
  { alarmScheduler, clock }: AlarmServices,
  trips: readonly Trip[],
): Promise<void> {
  useDeliveryStore.setState({ permission: await alarmScheduler.getPermission() });

  await mutateAlarms(async ({ records, putRecord }) => {
    const refusedLegIds: string[] = [];
    const changedAlarms: Alarm[] = [];

    for (const storedAlarm of records) {
      const tripLeg = findTripLeg(trips, storedAlarm.legId);
      if (!tripLeg) continue;

      const { arrAt } = getElement(tripLeg.trip.legs, tripLeg.legIndex);
      const alarm = getCurrentAlarm(storedAlarm, arrAt, clock.now());
      if (!isEqual(alarm, storedAlarm)) changedAlarms.push(alarm);
      if (alarm.state === 'scheduled') {
        await alarmScheduler
          .schedule(alarm.legId, alarm.fireAt, createAlarmContent(tripLeg))
          .catch(() => refusedLegIds.push(alarm.legId));
      }
    }

    useDeliveryStore.setState({ refusedLegIds });
    // Written last, so that full storage cannot keep an alarm from being scheduled.
    for (const alarm of changedAlarms) await putRecord(alarm);
  });
}
