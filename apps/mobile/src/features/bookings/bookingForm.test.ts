import { buildTestTimetable, getInstant, TODAY, TOMORROW } from '../../../testing/testNetwork';
import { buildBooking, buildTrip } from '../../../testing/travelFixtures';
import { bookingFormSchema, createBookingRecord, getFormInput } from './bookingForm';

const booking = buildBooking({ legId: 'trip-1' });

function parseForm(changes = {}) {
  return bookingFormSchema.safeParse({ ...getFormInput(booking, TODAY), ...changes });
}

function listInvalidFields(changes) {
  return parseForm(changes).error?.issues.map(({ path }) => path[0]);
}

describe('bookingFormSchema', () => {
  it.each([
    ['code', 'AB12', 'AB12'],
    ['code', 'a'.repeat(20), 'a'.repeat(20)],
    ['code', ' 0481 7263\n', '04817263'],
    ['code', 'ＡＢ\u3000１２', 'AB12'],
    ['code', '\u200b0481\u00a07263\u202c', '04817263'],
    ['tickets', '1', 1],
    ['tickets', '１０', 10],
    ['trainNumber', ' ６２５ ', '625'],
    ['note', ' Car 6 ', 'Car 6'],
  ])('reads %s %j as %j', (field, text, expected) => {
    expect(parseForm({ [field]: text }).data[field]).toBe(expected);
  });

  it.each([
    ['code', ''],
    ['code', 'A!'],
    ['code', 'A B 1'],
    ['code', 'AB-12'],
    ['code', '訂位代號'],
    ['code', 'a'.repeat(21)],
    ['tickets', ''],
    ['tickets', '0'],
    ['tickets', '11'],
    ['tickets', '1.5'],
    ['tickets', '1e1'],
    ['trainNumber', ''],
    ['trainNumber', '12345'],
    ['from', null],
    ['to', null],
  ])('rejects %s %j', (field, value) => {
    expect(listInvalidFields({ [field]: value })).toEqual([field]);
  });

  it('rejects a note of 201 characters', () => {
    expect(listInvalidFields({ note: 'a'.repeat(201) })).toEqual(['note']);
  });

  it('rejects a ticket that ends where it starts', () => {
    expect(listInvalidFields({ to: booking.from })).toEqual(['to']);
  });

  it('rejects stations of different operators', () => {
    expect(listInvalidFields({ to: buildTrip().to })).toEqual(['to']);
  });
});

describe('createBookingRecord', () => {
  const timetable = buildTestTimetable();
  const blankDraft = { id: 'booking', legId: null, state: 'active', createdAt: 0 };

  it('finds a high-speed train typed without its leading zero', () => {
    const record = createBookingRecord(
      blankDraft,
      parseForm({ trainNumber: '625' }).data,
      timetable,
    );

    expect(record).toMatchObject({ trainNumber: '0625', run: { depAt: getInstant('10:10') } });
  });

  it('accepts a train that the timetable does not list', () => {
    const record = createBookingRecord(
      blankDraft,
      parseForm({ trainNumber: '9999' }).data,
      timetable,
    );

    expect(record).toMatchObject({ trainNumber: '9999', run: null });
  });

  it('keeps the train and the leg when only the code is edited, also with no timetable', () => {
    const record = createBookingRecord(booking, parseForm({ code: 'CD34' }).data, undefined);

    expect(record).toEqual({ ...booking, code: 'CD34' });
  });

  it('moves a ticket off its leg when it is changed to another date', () => {
    const record = createBookingRecord(
      booking,
      parseForm({ travelDate: TOMORROW }).data,
      timetable,
    );

    expect(record).toMatchObject({ legId: null, run: { serviceDate: TOMORROW } });
  });
});
