import { toTaiwanDate, type EpochMs } from '@twinrail/planner';
import { z } from 'zod';

import { getAlightStop, getBoardStop, type JourneyLeg } from '../../domain/journey';
import { operatorSchema, stationSummarySchema, summarizeStation } from '../../domain/station';
import { trainTypeSchema } from '../../domain/train';
import { addDelay, getStopStatus, type DelayIndex } from '../delays/delayIndex';

const bookedTrainSchema = z.object({
  operator: operatorSchema,
  trainNumber: z.string(),
  travelDate: z.iso.date(),
  from: stationSummarySchema,
  to: stationSummarySchema,
  /** Null for a train that the rider typed in and the timetable does not list. */
  run: z
    .object({
      serviceDate: z.iso.date(),
      trainType: trainTypeSchema,
      depAt: z.number(),
      arrAt: z.number(),
    })
    .nullable(),
});

export const bookingRecordSchema = bookedTrainSchema.extend({
  id: z.string(),
  legId: z.string().nullable(),
  code: z.string(),
  tickets: z.int(),
  note: z.string(),
  /** `travelled` follows from the clock, so it is never stored. */
  state: z.enum(['active', 'cancelled']),
  createdAt: z.number(),
});

export type BookedTrain = z.infer<typeof bookedTrainSchema>;
export type BookingRecord = z.infer<typeof bookingRecordSchema>;
export type BookingState = BookingRecord['state'] | 'travelled';

export function getBookedTrain(leg: JourneyLeg): BookedTrain {
  const { operator, trainNumber, serviceDate, trainType, depAt, arrAt } = leg;
  return {
    operator,
    trainNumber,
    travelDate: toTaiwanDate(depAt),
    from: summarizeStation(getBoardStop(leg)),
    to: summarizeStation(getAlightStop(leg)),
    run: { serviceDate, trainType, depAt, arrAt },
  };
}

function isStillRunning(booking: BookingRecord, delays: DelayIndex, now: EpochMs): boolean {
  const { operator, trainNumber, run, to } = booking;
  if (!run) return false;
  const { delayMinutes } = getStopStatus(
    delays,
    { operator, trainNumber, serviceDate: run.serviceDate },
    to.id,
  );
  return addDelay(run.arrAt, delayMinutes) > now;
}

export function getBookingState(
  booking: BookingRecord,
  delays: DelayIndex,
  now: EpochMs,
): BookingState {
  if (booking.state === 'cancelled') return 'cancelled';
  const isDateOver = booking.travelDate < toTaiwanDate(now);
  return isDateOver && !isStillRunning(booking, delays, now) ? 'travelled' : 'active';
}

/** Matches by train and stations too, for a code saved before the trip or typed in by hand. */
export function listLegBookings(
  bookings: readonly BookingRecord[],
  leg: JourneyLeg,
  legId: string | null,
): BookingRecord[] {
  return bookings.filter((booking) => {
    const isSameRide =
      booking.trainNumber === leg.trainNumber &&
      booking.run?.serviceDate === leg.serviceDate &&
      booking.from.id === leg.boardId &&
      booking.to.id === leg.alightId;
    return (
      booking.state === 'active' && (isSameRide || (legId !== null && booking.legId === legId))
    );
  });
}
