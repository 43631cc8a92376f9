import {
  buildJourney,
  getInstant,
  HSR_TAOYUAN,
  NANGANG,
  TODAY,
  TOMORROW,
} from '../../../testing/testNetwork';
import { buildBooking, buildDelays, buildNightJourney } from '../../../testing/travelFixtures';
import { getBookedTrain, getBookingState, listLegBookings } from './bookingRecord';

describe('getBookedTrain', () => {
  it('dates a ticket by its boarding time, also on the previous day’s train', () => {
    const [leg] = buildNightJourney({ fromId: NANGANG }).legs;

    expect(getBookedTrain(leg)).toMatchObject({
      travelDate: TOMORROW,
      run: { serviceDate: TODAY },
    });
  });
});

describe('getBookingState', () => {
  const nightBooking = buildBooking({}, buildNightJourney().legs[0]);

  function getStateTomorrow(booking, time: string, delays = buildDelays()) {
    return getBookingState(booking, delays, getInstant(time, TOMORROW));
  }

  it('is active until the end of the travel date in Taiwan', () => {
    expect(getBookingState(buildBooking(), buildDelays(), getInstant('23:59'))).toBe('active');
  });

  it('is travelled from midnight in Taiwan', () => {
    expect(getStateTomorrow(buildBooking(), '00:00')).toBe('travelled');
  });

  it('is travelled from midnight for a train with unknown times', () => {
    expect(getStateTomorrow(buildBooking({ run: null }), '00:00')).toBe('travelled');
  });

  it('is active past midnight until the train arrives', () => {
    expect(getStateTomorrow(nightBooking, '00:49')).toBe('active');
    expect(getStateTomorrow(nightBooking, '00:50')).toBe('travelled');
  });

  it('is active past the scheduled arrival while the train is late', () => {
    const delays = buildDelays({ trainNumber: '199', delayMinutes: 20 });

    expect(getStateTomorrow(nightBooking, '01:00', delays)).toBe('active');
  });

  it('stays cancelled after the travel date', () => {
    expect(getStateTomorrow(buildBooking({ state: 'cancelled' }), '00:00')).toBe('cancelled');
  });
});

describe('listLegBookings', () => {
  const leg = buildJourney().legs[1];

  it('finds a code that was saved before the trip', () => {
    expect(listLegBookings([buildBooking({ legId: null })], leg, 'trip-1')).toHaveLength(1);
  });

  it.each([
    ['a cancelled ticket', buildBooking({ state: 'cancelled', legId: 'trip-1' })],
    ['a ticket for another date', buildBooking({}, buildJourney({ date: TOMORROW }).legs[1])],
    ['a ticket to another station', buildBooking({}, buildJourney({ toId: HSR_TAOYUAN }).legs[1])],
  ])('omits %s', (_description, booking) => {
    expect(listLegBookings([booking], leg, 'trip-1')).toEqual([]);
  });

  it('does not match an unsaved leg to every ticket that has no leg', () => {
    expect(listLegBookings([buildBooking()], buildJourney().legs[0], null)).toEqual([]);
  });
});
