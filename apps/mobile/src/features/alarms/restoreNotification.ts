import type { AlarmScheduler } from '../../services';
import { findTripLeg, type Trip } from '../trips/trip';
import type { Alarm } from './alarm';
import { setAlarmRefused } from './alarmStore';
import { createAlarmContent } from './createAlarmContent';

/** Schedules a stored alarm again. A refusal does not reject: it shows the alarm as at risk. */
export async function restoreNotification(
  alarmScheduler: AlarmScheduler,
  { legId, fireAt, state }: Alarm,
  trip: Trip,
): Promise<void> {
  const tripLeg = findTripLeg([trip], legId);
  if (!tripLeg || state !== 'scheduled') return;

  try {
    await alarmScheduler.schedule(legId, fireAt, createAlarmContent(tripLeg));
    setAlarmRefused(legId, false);
  } catch {
    setAlarmRefused(legId, true);
  }
}
