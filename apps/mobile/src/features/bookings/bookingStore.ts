import { toTaiwanDate, type EpochMs, type Timetable } from '@twinrail/planner';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { createRecordStore } from '../../storage';
import { bookingRecordSchema, type BookingRecord } from './bookingRecord';
import { findBookedRun } from './findBookedRun';

const { useStore, loadRecords, mutateRecords, updateRecords } = createRecordStore({
  name: 'booking',
  formatVersion: 1,
  schema: bookingRecordSchema,
});

export { loadRecords as loadBookings, useStore as useBookingStore };

export function saveBooking(booking: BookingRecord): Promise<void> {
  return mutateRecords(({ putRecord }) => putRecord(booking));
}

export function deleteBooking(booking: BookingRecord): Promise<void> {
  return mutateRecords(({ removeRecords }) => removeRecords([booking]));
}

export function applyTimetableToBookings(timetable: Timetable, now: EpochMs): Promise<void> {
  const today = toTaiwanDate(now);
  return updateRecords((booking) => {
    const run = booking.travelDate >= today && findBookedRun(timetable, booking);
    return run && !isEqual(run, booking.run) ? { ...booking, run } : booking;
  });
}
