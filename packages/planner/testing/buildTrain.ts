import type { Direction, Operator, Train } from '../src';

/** A train that names its stations by id. `buildSnapshot` assigns their indexes. */
export interface TrainFixture extends Omit<Train, 'stationIndexes'> {
  stationIds: string[];
}

type StopTimes = Record<string, string> | [stationId: string, times: string][];

interface TrainOptions extends Partial<Omit<TrainFixture, 'number' | 'stationIds'>> {
  /** The direction at every stop. */
  direction?: Direction;
}

export function inferOperator(stationId: string): Operator {
  return stationId.startsWith('HSR') ? 'HSR' : 'TRA';
}

function parseMinutes(time: string): number {
  const match = /^(\d\d):([0-5]\d)$/.exec(time);
  if (!match) throw new RangeError(`stop time "${time}" must be HH:mm`);
  return Number(match[1]) * 60 + Number(match[2]);
}

/**
 * Builds a train that runs on the snapshot's first date, unless `dayOffsets` is given.
 * A stop is `'08:30'`, or `'08:30/08:32'` for arrival and departure; `'24:10'` is past midnight.
 * Station ids that start with `HSR` make a high-speed train, and any others a TRA Local.
 */
export function buildTrain(
  number: string,
  stopTimes: StopTimes,
  { direction = 'S', ...overrides }: TrainOptions = {},
): TrainFixture {
  const stops = Array.isArray(stopTimes) ? stopTimes : Object.entries(stopTimes);
  const stationIds = stops.map(([stationId]) => stationId);
  const operator = inferOperator(stationIds[0] ?? '');
  return {
    operator,
    number,
    type: operator === 'HSR' ? 'HSR' : 'Local',
    fareDirection: 0,
    dayOffsets: [0],
    stationIds,
    arrivalMinutes: stops.map(([, times]) => parseMinutes(times.slice(0, 5))),
    departureMinutes: stops.map(([, times]) => parseMinutes(times.slice(-5))),
    directions: direction.repeat(stops.length),
    cancelledStopIndexes: [],
    hasWheelchairSeats: false,
    allowsBicycles: false,
    ...overrides,
  };
}
