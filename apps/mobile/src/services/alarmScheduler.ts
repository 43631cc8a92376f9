import type { EpochMs } from '@twinrail/planner';

export type AlarmDenial = 'notificationsDenied' | 'exactAlarmsDenied';
export type AlarmPermission = 'granted' | 'undetermined' | AlarmDenial;
export type AlarmErrorReason = AlarmDenial | 'tooLate' | 'limitReached';

export class AlarmError extends Error {
  override readonly name = 'AlarmError';

  constructor(readonly reason: AlarmErrorReason) {
    super(`alarm was not scheduled: ${reason}`);
  }
}

export interface AlarmContent {
  title: string;
  body: string;
}

export interface AlarmScheduler {
  /** `granted` means that an alarm will sound, and on time. */
  getPermission: () => Promise<AlarmPermission>;
  /** Shows the system prompt, unless the rider has already answered it. */
  requestPermission: () => Promise<AlarmPermission>;
  openSettings: (denial: AlarmDenial) => Promise<void>;
  /** Replaces the leg's pending notification and returns its id. Rejects with an `AlarmError`. */
  schedule: (legId: string, fireAt: EpochMs, content: AlarmContent) => Promise<string>;
  cancel: (notificationId: string) => Promise<void>;
  /** Reports deliveries in the foreground only. Returns the unsubscribe function. */
  onDelivered: (listener: (legId: string) => void) => () => void;
  /** Reports taps, including one that launched the app. Returns the unsubscribe function. */
  onOpened: (listener: (legId: string) => void) => () => void;
}

/** The preconditions of `AlarmScheduler.schedule`. The platforms would fail silently instead. */
export function assertSchedulable(
  permission: AlarmPermission,
  fireAt: EpochMs,
  now: EpochMs,
): void {
  if (fireAt <= now) throw new AlarmError('tooLate');
  if (permission === 'exactAlarmsDenied') throw new AlarmError('exactAlarmsDenied');
  if (permission !== 'granted') throw new AlarmError('notificationsDenied');
}
