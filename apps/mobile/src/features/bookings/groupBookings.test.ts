import { getInstant } from '../../../testing/testNetwork';
import { buildBooking, buildDelays } from '../../../testing/travelFixtures';
import { groupBookings } from './groupBookings';

const [first, second, third, fourth] = ['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-09'].map(
  (travelDate) => buildBooking({ travelDate, run: null }),
);

function groupAfterMidnight(bookings) {
  return groupBookings(bookings, buildDelays(), getInstant('00:30', '2027-01-08'));
}

describe('groupBookings', () => {
  it('lists active bookings soonest first', () => {
    expect(groupAfterMidnight([fourth, first, third, second]).active).toEqual([third, fourth]);
  });

  it('lists travelled bookings newest first', () => {
    expect(groupAfterMidnight([fourth, first, third, second]).earlier).toEqual([second, first]);
  });

  it('lists a cancelled booking with the earlier ones', () => {
    const cancelled = { ...fourth, state: 'cancelled' };

    expect(groupAfterMidnight([cancelled])).toEqual({ active: [], earlier: [cancelled] });
  });
});
