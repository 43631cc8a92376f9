import { buildJourney, SHALUN } from '../../../testing/testNetwork';
import { buildTrip } from '../../../testing/travelFixtures';
import { LOCALES } from '../../i18n';
import { describeNextStep } from './describeNextStep';

function describeStepAfter(legIndex: number, trip = buildTrip()) {
  return describeNextStep(LOCALES.en, { trip, legIndex });
}

describe('describeNextStep', () => {
  it('names the station to walk to and the train to catch', () => {
    expect(describeStepAfter(0)).toBe('Then walk to HSR Nangang for the 10:10 HSR 625');
  });

  it('names only the train for a change within one station', () => {
    const trip = buildTrip();
    trip.legs[1].walkMinutes = null;

    expect(describeStepAfter(0, trip)).toBe('Then change to the 10:10 HSR 625');
  });

  it('ends at the destination', () => {
    expect(describeStepAfter(2)).toBe('That’s your destination');
  });

  it('ends with a walk when the last train stops at the other station of a pair', () => {
    const trip = buildTrip(buildJourney({ toId: SHALUN }));

    expect(describeStepAfter(1, trip)).toBe('Then walk to Shalun');
  });
});
