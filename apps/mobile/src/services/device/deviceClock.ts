import type { Clock } from '../services';

export const deviceClock: Clock = {
  now: () => Date.now(),
  getUtcOffsetMinutes: (instant) => -new Date(instant).getTimezoneOffset(),
};
