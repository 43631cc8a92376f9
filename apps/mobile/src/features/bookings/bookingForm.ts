import type { IsoDate, Timetable } from '@twinrail/planner';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { stationSummarySchema } from '../../domain/station';
import { stripLeadingZeros } from '../../i18n';
import type { BookedTrain, BookingRecord } from './bookingRecord';
import { findBookedRun } from './findBookedRun';

export const MIN_TICKET_COUNT = 1;
export const MAX_TICKET_COUNT = 10;
export const MAX_NOTE_LENGTH = 200;

const HSR_TRAIN_NUMBER_LENGTH = 4;

/** Text as pasted from a page or typed on a Chinese keyboard: full-width, spaced, or both. */
const compactTextSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((text) => text.replace(/[\s\u200b-\u200f\u202a-\u202e\u2060]/g, ''));

const requiredStationSchema = stationSummarySchema.nullable().pipe(stationSummarySchema);

export const bookingFormSchema = z
  .object({
    from: requiredStationSchema,
    to: requiredStationSchema,
    travelDate: z.iso.date(),
    trainNumber: compactTextSchema.toUpperCase().regex(/^\d{1,4}[A-Z]?$/),
    code: compactTextSchema.regex(/^[A-Za-z0-9]{4,20}$/),
    tickets: compactTextSchema
      .regex(/^\d+$/)
      .transform(Number)
      .pipe(z.int().min(MIN_TICKET_COUNT).max(MAX_TICKET_COUNT)),
    note: z.string().trim().max(MAX_NOTE_LENGTH),
  })
  .refine(({ from, to }) => from.operator === to.operator && from.id !== to.id, { path: ['to'] });

export type BookingFormInput = z.input<typeof bookingFormSchema>;
export type BookingFormValues = z.output<typeof bookingFormSchema>;

/** What the form starts from: an existing record, a leg's train, or nothing but an id. */
export type BookingDraft = Partial<BookingRecord> &
  Pick<BookingRecord, 'id' | 'legId' | 'state' | 'createdAt'>;

export function getFormInput(draft: BookingDraft, today: IsoDate): BookingFormInput {
  return {
    from: draft.from ?? null,
    to: draft.to ?? null,
    travelDate: draft.travelDate ?? today,
    trainNumber: stripLeadingZeros(draft.trainNumber ?? ''),
    code: draft.code ?? '',
    tickets: String(draft.tickets ?? MIN_TICKET_COUNT),
    note: draft.note ?? '',
  };
}

function getTrainFields({ trainNumber, travelDate, from, to }: Partial<BookedTrain>): unknown[] {
  return [trainNumber, travelDate, from?.id, to?.id];
}

export function createBookingRecord(
  draft: BookingDraft,
  values: BookingFormValues,
  timetable: Timetable | undefined,
): BookingRecord {
  const { operator } = values.from;
  const trainNumber = stripLeadingZeros(values.trainNumber).padStart(
    operator === 'HSR' ? HSR_TRAIN_NUMBER_LENGTH : 0,
    '0',
  );
  const booking = { ...draft, ...values, operator, trainNumber };

  const isSameTrain = isEqual(getTrainFields(draft), getTrainFields(booking));
  if (draft.run && isSameTrain) return { ...booking, run: draft.run };
  // A ticket for another train no longer belongs to the leg that it was saved from.
  return { ...booking, legId: null, run: timetable ? findBookedRun(timetable, booking) : null };
}
