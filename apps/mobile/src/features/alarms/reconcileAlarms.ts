import { getElement, type EpochMs } from '@twinrail/planner';
import { unionBy } from 'es-toolkit/array/unionBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { findTripLeg, type Trip } from '../trips/trip';
import { computeFireAt, IMMEDIATE_DELAY_MS, type Alarm } from './alarm';
import type { AlarmServices } from './alarmActions';
import { mutateAlarms, useAlarmStore, useDeliveryStore } from './alarmStore';
import { restoreNotification } from './restoreNotification';

/** The alarm that a leg arriving at `arrAt` should have now. */
function getCurrentAlarm(alarm: Alarm, arrAt: EpochMs, now: EpochMs): Alarm {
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
export function reconcileAlarms(
  { alarmScheduler, clock }: AlarmServices,
  trips: readonly Trip[],
): Promise<void> {
  return mutateAlarms(async ({ records, putRecord }) => {
    useDeliveryStore.setState({ permission: await alarmScheduler.getPermission() });

    const changedAlarms: Alarm[] = [];
    for (const storedAlarm of records) {
      const tripLeg = findTripLeg(trips, storedAlarm.legId);
      if (!tripLeg) continue;

      const { arrAt } = getElement(tripLeg.trip.legs, tripLeg.legIndex);
      const alarm = getCurrentAlarm(storedAlarm, arrAt, clock.now());
      if (!isEqual(alarm, storedAlarm)) changedAlarms.push(alarm);

      // A retiming can end a leg before the time of its pending notification.
      const isObsolete = alarm.state === 'fired' && alarm.fireAt > clock.now();
      if (isObsolete) await alarmScheduler.cancel(alarm.notificationId);
      else await restoreNotification(alarmScheduler, alarm, tripLeg.trip);
    }

    // Applied before the writes, so that with full storage an alarm still shows the time at which
    // it will ring, and an overdue one does not ring again on every resume.
    useAlarmStore.setState({ records: unionBy(changedAlarms, records, ({ id }) => id) });
    for (const alarm of changedAlarms) await putRecord(alarm);
  });
}
