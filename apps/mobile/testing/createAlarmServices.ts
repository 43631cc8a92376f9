import { randomUUID } from 'node:crypto';
import { toTaiwanTime } from '@twinrail/planner';

import {
  createFakeAlarmScheduler,
  type FakeAlarmScheduler,
} from '../dev/standIns/createFakeAlarmScheduler';
import { getInstant } from './testNetwork';

/** The services that alarm rules need, with the clock at 09:00 today. */
export function createAlarmServices() {
  const clock = { now: jest.fn(() => getInstant('09:00')) };
  return { clock, alarmScheduler: createFakeAlarmScheduler(clock), createId: randomUUID };
}

/** The times at which the phone will ring. */
export function listRingTimes({ alarmScheduler }: { alarmScheduler: FakeAlarmScheduler }) {
  return [...alarmScheduler.pendingNotifications.values()].map(({ fireAt }) =>
    toTaiwanTime(fireAt),
  );
}
