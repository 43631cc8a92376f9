import {
  buildJourney,
  buildTestSnapshot,
  getInstant,
  NANGANG,
  SHALUN,
  TOMORROW,
  ZHONGLI,
} from '../../testing/testNetwork';
import {
  buildNightJourney,
  buildRefreshedTrip,
  changeTrain,
  retimeTrain,
} from '../../testing/travelFixtures';
import {
  computeJourneyTotals,
  getJourneyKey,
  getTravelDate,
  journeySchema,
  listRiddenStops,
} from './journey';

describe('createJourney', () => {
  it('copies the stops of the whole train, also those after the leg', () => {
    const { stops } = buildJourney().legs[0];

    expect(stops.map(({ nameEn }) => nameEn)).toEqual(['Ruifang', 'Nangang', 'Taoyuan', 'Zhongli']);
  });

  it('adds a walk to each transfer between operators', () => {
    expect(buildJourney().legs.map(({ walkMinutes }) => walkMinutes)).toEqual([null, 5, 5]);
  });

  it('adds a walk at each end that uses the other station of a pair', () => {
    expect(buildJourney({ fromId: NANGANG, toId: SHALUN })).toMatchObject({
      legs: [{ operator: 'HSR', walkMinutes: 5 }],
      finalWalkMinutes: 5,
    });
  });
});

describe('journeySchema', () => {
  const journey = buildJourney();

  it('restores a journey from JSON unchanged', () => {
    expect(journeySchema.parse(JSON.parse(JSON.stringify(journey)))).toEqual(journey);
  });

  it.each([
    ['no legs', []],
    ['a leg that ends where it starts', [{ ...journey.legs[0], alightIndex: 0 }]],
    ['a leg that ends after the last stop', [{ ...journey.legs[0], alightIndex: 4 }]],
  ])('rejects %s', (_description, legs) => {
    expect(journeySchema.safeParse({ ...journey, legs }).success).toBe(false);
  });
});

describe('computeJourneyTotals', () => {
  it('sums the times and fares of the legs', () => {
    expect(computeJourneyTotals(buildJourney())).toEqual({
      depAt: getInstant('09:30'),
      arrAt: getInstant('12:51'),
      transferCount: 2,
      totalMinutes: 201,
      waitMinutes: 37,
      totalFareNtd: 1509,
    });
  });

  it('has no total fare when the fare of one leg is missing', () => {
    const journey = buildJourney();
    journey.legs[1].fareNtd = null;

    expect(computeJourneyTotals(journey).totalFareNtd).toBeNull();
  });
});

describe('getTravelDate', () => {
  it('is the date of boarding, not the service date of the train', () => {
    expect(getTravelDate(buildNightJourney({ fromId: NANGANG }))).toBe(TOMORROW);
  });
});

describe('getJourneyKey', () => {
  const key = getJourneyKey(buildJourney());

  it('differs for the same trains on another date', () => {
    expect(getJourneyKey(buildJourney({ date: TOMORROW }))).not.toBe(key);
  });

  it('stays the same when a train is retimed', () => {
    expect(getJourneyKey(buildRefreshedTrip(retimeTrain('0625', 3)))).toBe(key);
  });
});

describe('listRiddenStops', () => {
  it('ends at the alighting stop', () => {
    const stops = listRiddenStops(buildJourney().legs[0]);

    expect(stops.map(({ nameEn }) => nameEn)).toEqual(['Ruifang', 'Nangang']);
  });

  it('omits a stop that the train skips', () => {
    const snapshot = buildTestSnapshot(changeTrain('207', { cancelledStopIndexes: [2] }));

    const stops = listRiddenStops(buildJourney({ toId: ZHONGLI }, snapshot).legs[0]);

    expect(stops.map(({ nameEn }) => nameEn)).toEqual(['Ruifang', 'Nangang', 'Zhongli']);
  });
});
