import { buildJourney, getInstant, TOMORROW } from '../../../testing/testNetwork';
import { buildDelays, buildNightJourney, buildTrip } from '../../../testing/travelFixtures';
import { getTripPhase, groupTrips } from './groupTrips';

describe('getTripPhase', () => {
  it.each([
    ['09:14', 'later'],
    ['09:15', 'underWay'],
    ['12:50', 'underWay'],
    ['12:51', 'past'],
  ])('of a trip from 09:30 to 12:51 at %s is %s', (time, expected) => {
    expect(getTripPhase(buildTrip(), buildDelays(), getInstant(time))).toBe(expected);
  });

  it('keeps a trip under way past midnight', () => {
    const trip = buildTrip(buildNightJourney());

    expect(getTripPhase(trip, buildDelays(), getInstant('00:49', TOMORROW))).toBe('underWay');
  });

  it('keeps a trip under way while its last train is late', () => {
    const delays = buildDelays({ trainNumber: '3732', delayMinutes: 10 });

    expect(getTripPhase(buildTrip(), delays, getInstant('13:00'))).toBe('underWay');
  });
});

describe('groupTrips', () => {
  const [first, second, third] = ['2027-01-08', '2027-01-09', '2027-01-10'].map((date) =>
    buildTrip(buildJourney({ date }), date),
  );
  const trips = [second, third, first];

  it('lists upcoming trips soonest first', () => {
    const { later } = groupTrips(trips, buildDelays(), getInstant('00:30'));

    expect(later).toEqual([first, second, third]);
  });

  it('lists past trips newest first', () => {
    const { past } = groupTrips(trips, buildDelays(), getInstant('00:30', '2027-01-11'));

    expect(past).toEqual([third, second, first]);
  });
});
