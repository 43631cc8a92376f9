import fc from 'fast-check';

import type { RouteQuery, Snapshot } from '../../src';
import { buildQuery, buildSnapshot, buildTrain, type TrainFixture } from '../../testing';
import { buildPair, NEXT_DATE } from './fixtures';

const TRA_IDS = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];
const HSR_IDS = ['HSR-A', 'HSR-C', 'HSR-X', 'HSR-F'];
const STATION_PAIRS = ['A', 'C', 'F'].map(buildPair);
const STATION_GROUPS = [
  ['A', 'HSR-A'],
  ['B'],
  ['C', 'HSR-C'],
  ['D'],
  ['E'],
  ['F', 'HSR-F'],
  ['G'],
  ['HSR-X'],
];

/** Few distinct values, so that ties and boundaries are common. */
const FARES = [20, 20, 40, 40, 41, 60, 100, 300];
const RIDE_MINUTES = [4, 5, 8, 10, 10, 20, 45];

interface Scenario {
  snapshot: Snapshot;
  query: RouteQuery;
}

interface NetworkSize {
  maxTrainCount: number;
  /** Short trains make routes need transfers. */
  maxStopCount: number;
  /** Trains start up to this long before or after the query's time. */
  spreadMinutes: number;
}

function generateStopIds(stationIds: string[], maxStopCount: number): fc.Arbitrary<string[]> {
  const maxLength = Math.min(maxStopCount, stationIds.length);
  const inLineOrder = fc.subarray(stationIds, { minLength: 2, maxLength });
  return fc.oneof(
    { weight: 4, arbitrary: inLineOrder },
    { weight: 4, arbitrary: inLineOrder.map((ids) => [...ids].reverse()) },
    // Can stop at one station twice.
    {
      weight: 1,
      arbitrary: fc.array(fc.constantFrom(...stationIds), { minLength: 2, maxLength: 5 }),
    },
  );
}

function generateTrain(queryMinute: number, size: NetworkSize): fc.Arbitrary<TrainFixture> {
  const { maxStopCount, spreadMinutes } = size;
  return fc
    .constantFrom('Local', 'Local', 'Tze-Chiang', 'Puyuma', 'HSR')
    .chain((type) =>
      fc.record({
        type: fc.constant(type),
        stopIds: generateStopIds(type === 'HSR' ? HSR_IDS : TRA_IDS, maxStopCount),
        fareDirection: fc.nat(1),
        startOffset: fc.integer({ min: -spreadMinutes, max: spreadMinutes }),
        rideMinutes: fc.constantFrom(...RIDE_MINUTES),
        dwellMinutes: fc.constantFrom(0, 0, 2, 12),
        cancelledIndex: fc.nat(40),
      }),
    )
    .map(({ stopIds, startOffset, rideMinutes, dwellMinutes, cancelledIndex, ...fareClass }) => {
      const startMinute = queryMinute + startOffset;
      const arrivalMinutes = stopIds.map(
        (_, index) => (startMinute % 1440) + index * (rideMinutes + dwellMinutes),
      );
      return buildTrain(
        '',
        stopIds.map((id): [string, string] => [id, '00:00']),
        {
          ...fareClass,
          dayOffsets: [Math.floor(startMinute / 1440)],
          arrivalMinutes,
          departureMinutes: arrivalMinutes.map((minute) => minute + dwellMinutes),
          cancelledStopIndexes: cancelledIndex < stopIds.length ? [cancelledIndex] : [],
        },
      );
    });
}

/** Gives each ride its own fare, so that fares are not symmetric, and removes a few. */
function assignFares(snapshot: Snapshot, fareIndexes: number[]): Snapshot {
  let rideCount = 0;
  const fares = snapshot.fares.map((row) => {
    const rides = row.toIndexes.flatMap((toIndex) => {
      const fare = FARES[fareIndexes[rideCount++ % fareIndexes.length] ?? 0];
      return fare === undefined ? [] : [{ toIndex, fare }];
    });
    return {
      ...row,
      toIndexes: rides.map((ride) => ride.toIndex),
      adultNtd: rides.map((ride) => ride.fare),
    };
  });
  return { ...snapshot, fares };
}

function generateSnapshot(queryMinute: number, size: NetworkSize): fc.Arbitrary<Snapshot> {
  return fc
    .record({
      trains: fc.array(generateTrain(queryMinute, size), {
        minLength: size.maxTrainCount / 2,
        maxLength: size.maxTrainCount,
        size: 'max',
      }),
      fareIndexes: fc.array(fc.nat(FARES.length), { minLength: 1, maxLength: 40, size: 'max' }),
    })
    .map(({ trains, fareIndexes }) => {
      const snapshot = buildSnapshot(
        trains.map((train, index) => ({ ...train, number: String(index + 1) })),
        { stations: STATION_GROUPS.flat().map((id) => ({ id })), stationPairs: STATION_PAIRS },
      );
      return assignFares(snapshot, fareIndexes);
    });
}

/** A random network, and a query with a Via on the middle one of its three dates. */
export function generateScenario(size: NetworkSize): fc.Arbitrary<Scenario> {
  const stationIds = fc
    .shuffledSubarray(STATION_GROUPS, { minLength: 3, maxLength: 3 })
    .chain((groups) => fc.tuple(...groups.map((ids) => fc.constantFrom(...ids))));

  return fc.constantFrom('01', '12', '23').chain((hour) =>
    fc.record({
      snapshot: generateSnapshot(1440 + Number(hour) * 60, size),
      query: stationIds.map(([fromId, toId, viaId]) =>
        buildQuery({ fromId, toId, viaId, date: NEXT_DATE, time: `${hour}:00` }),
      ),
    }),
  );
}
