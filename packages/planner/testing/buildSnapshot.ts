import {
  addDaysToDate,
  createTimetable,
  OPERATORS,
  type FareRow,
  type IsoDate,
  type Line,
  type Operator,
  type Snapshot,
  type Station,
  type StationPair,
  type Timetable,
  type TrainType,
} from '../src';
import { inferOperator, type TrainFixture } from './buildTrain';
import { TRAIN_TYPES } from './trainTypes';

export const DEFAULT_DATE = '2027-01-08';
export const DEFAULT_FARE_NTD = 100;

/** Sets the fare of every ride that matches the given fields. Null removes the fare. */
export interface FareOverride {
  type?: string;
  fareDirection?: number;
  fromId?: string;
  toId?: string;
  adultNtd: number | null;
}

type StationOverride = Partial<Station> & Pick<Station, 'id'>;

export interface SnapshotOptions {
  startDate?: IsoDate;
  /** Defaults to `startDate` through the last date on which any train runs. */
  coveredDates?: Partial<Record<Operator, IsoDate[]>>;
  /** A station that only a train or a pair names gets its id as its name. */
  stations?: StationOverride[];
  lines?: Line[];
  stationPairs?: StationPair[];
  trainTypes?: TrainType[];
  /** The first match applies. Any other ride costs `DEFAULT_FARE_NTD`. */
  fares?: FareOverride[];
}

function buildStation(id: string, overrides: StationOverride[]): Station {
  const operator = inferOperator(id);
  return {
    id,
    operator,
    code: id.replace(/^(TRA|HSR)-/, ''),
    nameZh: id,
    nameEn: id,
    cityZh: '',
    cityEn: '',
    lat: 24,
    lng: 121,
    lineIds: [operator],
    ...overrides.find((override) => override.id === id),
  };
}

function buildOperatorLine(operator: Operator, stations: Station[]): Line {
  return {
    id: operator,
    operator,
    nameZh: operator,
    nameEn: operator,
    stationIds: stations.filter((station) => station.operator === operator).map(({ id }) => id),
  };
}

function getFare(
  { type, fareDirection }: TrainFixture,
  fromId: string,
  toId: string,
  overrides: FareOverride[],
): number | null {
  const match = overrides.find(
    (override) =>
      (override.type ?? type) === type &&
      (override.fareDirection ?? fareDirection) === fareDirection &&
      (override.fromId ?? fromId) === fromId &&
      (override.toId ?? toId) === toId,
  );
  return match ? match.adultNtd : DEFAULT_FARE_NTD;
}

function buildFareRows(
  trains: TrainFixture[],
  stationIds: string[],
  overrides: FareOverride[],
): FareRow[] {
  const rowsByKey = new Map<string, FareRow>();
  for (const train of trains) {
    const { type, fareDirection } = train;
    train.stationIds.forEach((fromId, stopIndex) => {
      const key = `${type}/${fareDirection}/${fromId}`;
      const fromIndex = stationIds.indexOf(fromId);
      const row = rowsByKey.get(key) ?? {
        type,
        fareDirection,
        fromIndex,
        toIndexes: [],
        adultNtd: [],
      };
      for (const toId of train.stationIds.slice(stopIndex + 1)) {
        const toIndex = stationIds.indexOf(toId);
        const fare = getFare(train, fromId, toId, overrides);
        if (fare === null || row.toIndexes.includes(toIndex)) continue;
        row.toIndexes.push(toIndex);
        row.adultNtd.push(fare);
        rowsByKey.set(key, row);
      }
    });
  }
  return [...rowsByKey.values()];
}

export function buildSnapshot(trains: TrainFixture[], options: SnapshotOptions = {}): Snapshot {
  const { startDate = DEFAULT_DATE, stations: stationOverrides = [], stationPairs = [] } = options;
  const stationIds = [
    ...new Set([
      ...stationOverrides.map(({ id }) => id),
      ...trains.flatMap((train) => train.stationIds),
      ...stationPairs.flatMap((pair) => [pair.traId, pair.hsrId]),
    ]),
  ];
  const stations = stationIds.map((id) => buildStation(id, stationOverrides));
  const dayCount = Math.max(0, ...trains.flatMap((train) => train.dayOffsets)) + 1;
  const dates = Array.from({ length: dayCount }, (_, offset) => addDaysToDate(startDate, offset));

  return {
    startDate,
    operators: OPERATORS.map((id) => ({ id, coveredDates: options.coveredDates?.[id] ?? dates })),
    stations,
    lines: options.lines ?? OPERATORS.map((operator) => buildOperatorLine(operator, stations)),
    stationPairs,
    trainTypes: options.trainTypes ?? TRAIN_TYPES,
    trains: trains.map(({ stationIds: stopIds, ...train }) => ({
      ...train,
      stationIndexes: stopIds.map((id) => stationIds.indexOf(id)),
    })),
    fares: buildFareRows(trains, stationIds, options.fares ?? []),
  };
}

export function buildTimetable(trains: TrainFixture[], options?: SnapshotOptions): Timetable {
  return createTimetable(buildSnapshot(trains, options));
}
