import { buildJourney, getInstant, ZHONGLI } from '../../../testing/testNetwork';
import { buildDelays } from '../../../testing/travelFixtures';
import { trackJourney } from '../route/trackJourney';
import { getLegProgress } from './getLegProgress';

// 207 departs at 09:30, then arrives at 09:55, 10:35 and 10:45.
function getProgressAt(time: string, status = {}) {
  const now = getInstant(time);
  const [trackedLeg] = trackJourney(buildJourney({ toId: ZHONGLI }), buildDelays(status), now);
  return getLegProgress(trackedLeg, now);
}

describe('getLegProgress', () => {
  it.each([
    ['09:20', 3],
    ['09:54', 3],
    ['09:55', 2],
    ['10:44', 1],
  ])('at %s counts %d remaining stops', (time, expected) => {
    expect(getProgressAt(time).remainingStopCount).toBe(expected);
  });

  it.each([
    ['09:20', 0],
    ['09:45', 0.2],
    ['11:00', 1],
  ])('at %s has the fraction %d', (time, expected) => {
    expect(getProgressAt(time).fraction).toBe(expected);
  });

  it('is behind by the delay of a late train', () => {
    expect(getProgressAt('10:00', { delayMinutes: 10 })).toEqual(getProgressAt('09:50'));
  });
});
