import { getInstant } from '../../../testing/testNetwork';
import {
  buildDelays,
  buildRefreshedTrip,
  buildTrip,
  removeTrain,
  retimeTrain,
} from '../../../testing/travelFixtures';
import { LOCALES } from '../../i18n';
import { trackJourney } from '../route/trackJourney';
import { listTripWarnings } from './listTripWarnings';

function listSpokenWarnings(trip, status = {}) {
  const trackedLegs = trackJourney(trip, buildDelays(status), getInstant('09:00'));
  return listTripWarnings(LOCALES.en, trackedLegs).map(({ spokenText }) => spokenText);
}

describe('listTripWarnings', () => {
  it('is empty for a trip on time', () => {
    expect(listSpokenWarnings(buildTrip(), { delayMinutes: 0 })).toEqual([]);
  });

  it('puts a connection at risk before the delay that causes it', () => {
    expect(listSpokenWarnings(buildTrip(), { delayMinutes: 7 })).toEqual([
      'Connection at risk',
      '7 minutes late',
    ]);
  });

  it.each([
    ['Timetable changed', retimeTrain('0625', 3)],
    ['Train removed', removeTrain('0625')],
  ])('reports "%s" after a refresh', (expected, trains) => {
    expect(listSpokenWarnings(buildRefreshedTrip(trains))).toEqual([expected]);
  });
});
