import { buildJourney, getInstant, RUIFANG } from '../../../testing/testNetwork';
import { buildDelays } from '../../../testing/travelFixtures';
import { LOCALES } from '../../i18n';
import { trackJourney } from '../route/trackJourney';
import { describeCurrentStep } from './describeCurrentStep';

function describeStep(phase: 'waiting' | 'riding', time: string, delayMinutes = 0) {
  const now = getInstant(time);
  const delays = buildDelays({ delayMinutes, platforms: [{ stationId: RUIFANG, platform: '2' }] });
  const [trackedLeg] = trackJourney(buildJourney(), delays, now);
  return describeCurrentStep(LOCALES.en, trackedLeg, phase, now);
}

describe('describeCurrentStep', () => {
  it('counts down to boarding for a rider who is waiting', () => {
    expect(describeStep('waiting', '09:20')).toEqual({
      instruction: 'Board at',
      station: 'Ruifang',
      platform: 'Platform 2',
      times: ['scheduled 09:30'],
      remainingMinutes: 10,
    });
  });

  it('counts down to the arrival for a rider on board', () => {
    expect(describeStep('riding', '09:40')).toEqual({
      instruction: 'Get off at the next stop',
      station: 'Nangang',
      platform: null,
      times: ['scheduled 09:55'],
      remainingMinutes: 15,
    });
  });

  it('counts down to the expected time of a late train', () => {
    expect(describeStep('riding', '09:40', 7)).toMatchObject({
      times: ['scheduled 09:55', 'expected 10:02'],
      remainingMinutes: 22,
    });
  });
});
