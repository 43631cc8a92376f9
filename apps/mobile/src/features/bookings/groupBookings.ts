import { toStartOfDay, type EpochMs } from '@twinrail/planner';
import { partition } from 'es-toolkit/array/partition';

import type { DelayIndex } from '../delays/delayIndex';
import { getBookingState, type BookingRecord } from './bookingRecord';

function getDepAt({ run, travelDate }: BookingRecord): EpochMs {
  return run?.depAt ?? toStartOfDay(travelDate);
}

/** Active bookings are soonest first, and the others newest first. */
export function groupBookings(
  bookings: readonly BookingRecord[],
  delays: DelayIndex,
  now: EpochMs,
): Record<'active' | 'earlier', BookingRecord[]> {
  const [active, earlier] = partition(
    [...bookings].sort((a, b) => getDepAt(a) - getDepAt(b) || a.createdAt - b.createdAt),
    (booking) => getBookingState(booking, delays, now) === 'active',
  );
  return { active, earlier: earlier.reverse() };
}
