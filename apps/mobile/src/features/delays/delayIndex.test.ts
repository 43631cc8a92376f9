import { buildTrainStatus } from '../../../testing/buildTrainStatus';
import {
  buildJourney,
  getInstant,
  NANGANG,
  RUIFANG,
  TAOYUAN,
  TOMORROW,
} from '../../../testing/testNetwork';
import { buildDelays } from '../../../testing/travelFixtures';
import { areDelaysFresh, createDelayIndex, getLegStatus, isConnectionTooShort } from './delayIndex';

const [leg] = buildJourney().legs;

describe('getLegStatus', () => {
  it('adds the delay to both scheduled times', () => {
    expect(getLegStatus(buildDelays({ delayMinutes: 7 }), leg)).toMatchObject({
      expectedDepAt: getInstant('09:37'),
      expectedArrAt: getInstant('10:02'),
    });
  });

  it.each([
    ['another service date', { serviceDate: TOMORROW }],
    ['the other operator', { operator: 'HSR' }],
  ])('ignores the delay of the same train number of %s', (_description, changes) => {
    const delays = buildDelays({ delayMinutes: 7, ...changes });

    expect(getLegStatus(delays, leg).delayMinutes).toBeNull();
  });

  it('takes the platform of the boarding station', () => {
    const platforms = [
      { stationId: NANGANG, platform: '1' },
      { stationId: RUIFANG, platform: '2A' },
    ];

    expect(getLegStatus(buildDelays({ platforms }), leg).platform).toBe('2A');
  });

  it.each([
    ['whole train', { isCancelled: true }],
    ['boarding stop', { cancelledStationIds: [RUIFANG] }],
    ['alighting stop', { cancelledStationIds: [NANGANG] }],
  ])('is cancelled when the %s is', (_description, status) => {
    expect(getLegStatus(buildDelays(status), leg).isCancelled).toBe(true);
  });

  it('is not cancelled when only another stop is', () => {
    const delays = buildDelays({ cancelledStationIds: [TAOYUAN] });

    expect(getLegStatus(delays, leg).isCancelled).toBe(false);
  });
});

describe('a stale report', () => {
  const delays = createDelayIndex(
    [buildTrainStatus('207', { delayMinutes: 7, isCancelled: true })],
    false,
  );

  it('has unknown delays', () => {
    expect(getLegStatus(delays, leg).delayMinutes).toBeNull();
  });

  it('keeps its cancellations', () => {
    expect(getLegStatus(delays, leg).isCancelled).toBe(true);
  });
});

describe('areDelaysFresh', () => {
  it.each([
    ['2027-01-08T08:55:00+08:00', true],
    ['2027-01-08T08:54:59+08:00', false],
    [null, false],
  ])('at 09:00 with updatedAt %p is %p', (updatedAt, expected) => {
    expect(areDelaysFresh(updatedAt, getInstant('09:00'))).toBe(expected);
  });
});

describe('isConnectionTooShort', () => {
  it.each([
    { departure: '10:08', walkMinutes: null, expected: false },
    { departure: '10:07', walkMinutes: null, expected: true },
    { departure: '10:15', walkMinutes: 5, expected: false },
    { departure: '10:14', walkMinutes: 5, expected: true },
  ])(
    'is $expected from 10:00 to $departure with walkMinutes $walkMinutes',
    ({ departure, walkMinutes, expected }) => {
      const arriving = { expectedArrAt: getInstant('10:00') };
      const departing = { expectedDepAt: getInstant(departure) };

      expect(isConnectionTooShort(arriving, departing, walkMinutes)).toBe(expected);
    },
  );
});
