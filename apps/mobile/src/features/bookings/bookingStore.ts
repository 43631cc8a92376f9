import { toTaiwanDate, type EpochMs, type Timetable } from '@twinrail/planner';
import { isEqual } from 'es-toolkit/predicate';

import { createRecordStore } from '../../storage';
import { bookingRecordSchema, type BookingRecord } from './bookingRecord';
import { findBookedRun } from './findBookedRun';

const { useStore, loadRecords, mutateRecords } = createRecordStore({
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
  return mutateRecords(async ({ records, putRecord }) => {
    for (const booking of records.filter(({ travelDate }) => travelDate >= today)) {
      const run = findBookedRun(timetable, booking);
      if (run && !isEqual(run, booking.run)) await putRecord({ ...booking, run });
    }
  });
}
