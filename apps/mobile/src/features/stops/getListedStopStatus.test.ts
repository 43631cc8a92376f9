import { buildJourney, getInstant } from '../../../testing/testNetwork';
import { buildDelays } from '../../../testing/travelFixtures';
import { getListedStopStatus } from './getListedStopStatus';

const [train] = buildJourney().legs;
const [origin] = train.stops;
const delays = buildDelays({ delayMinutes: 7 });

describe('getListedStopStatus', () => {
  it('shows the delay until the expected departure', () => {
    expect(getListedStopStatus(delays, train, origin, getInstant('09:37')).delayMinutes).toBe(7);
  });

  it('shows no delay at a stop that the train has left', () => {
    expect(getListedStopStatus(delays, train, origin, getInstant('09:38')).delayMinutes).toBeNull();
  });

  it('shows a stop that the timetable cancels', () => {
    const stop = { ...origin, isCancelled: true };

    expect(getListedStopStatus(delays, train, stop, getInstant('09:00')).isCancelled).toBe(true);
  });
});
