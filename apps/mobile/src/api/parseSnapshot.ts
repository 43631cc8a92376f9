import { chunk } from 'es-toolkit/array/chunk';
import { delay } from 'es-toolkit/promise/delay';
import { z } from 'zod';

import { ApiError } from './ApiError';
import type { FareRow, TimetableSnapshot, Train } from './generated';
import { zFareRow, zTimetableSnapshot, zTrain } from './generated/zod.gen';
import { parseJson, validateBody } from './parseBody';

export const SNAPSHOT_FORMAT_VERSION = 1;

const VALIDATION_BATCH_SIZE = 100;

const formatSchema = zTimetableSnapshot.pick({ formatVersion: true });

/** Leaves the two large tables to be validated in batches. */
const outlineSchema = zTimetableSnapshot
  .extend({ trains: z.array(z.unknown()).min(1), fares: z.array(z.unknown()) })
  .refine(({ stations, lines, stationPairs }) => {
    const stationIds = new Set(stations.map(({ id }) => id));
    return [
      ...lines.flatMap((line) => line.stationIds),
      ...stationPairs.flatMap((pair) => [pair.traId, pair.hsrId]),
    ].every((id) => stationIds.has(id));
  }, 'a line or station pair names an unknown station');

function isConsistentTrain(train: Train, stationCount: number): boolean {
  const { stationIndexes, arrivalMinutes, departureMinutes, directions } = train;
  const stopCount = stationIndexes.length;
  const minutes = arrivalMinutes.flatMap((arrival, index) => [
    arrival,
    departureMinutes[index] ?? 0,
  ]);
  return (
    stopCount >= 2 &&
    [arrivalMinutes, departureMinutes, directions].every(({ length }) => length === stopCount) &&
    stationIndexes.every((index) => index < stationCount) &&
    train.cancelledStopIndexes.every((index) => index < stopCount) &&
    minutes.every((minute, index) => minute >= (minutes[index - 1] ?? 0))
  );
}

function isConsistentFareRow(
  { fromIndex, toIndexes, adultNtd }: FareRow,
  stationCount: number,
): boolean {
  return (
    toIndexes.length === adultNtd.length &&
    fromIndex < stationCount &&
    toIndexes.every((index) => index < stationCount)
  );
}

/** Yields between batches, so that a background refresh does not block touches. */
async function validateRows<Row>(rowSchema: z.ZodType<Row>, rows: unknown[]): Promise<Row[]> {
  const batchSchema = z.array(rowSchema);
  const validRows: Row[] = [];
  for (const batch of chunk(rows, VALIDATION_BATCH_SIZE)) {
    if (validRows.length > 0) await delay(0);
    validRows.push(...validateBody(batchSchema, batch));
  }
  return validRows;
}

/** Returns a snapshot that the planner can index safely, or rejects with an `ApiError`. */
export async function parseSnapshot(text: string): Promise<TimetableSnapshot> {
  const body = parseJson(text);
  const { formatVersion } = validateBody(formatSchema, body);
  if (formatVersion !== SNAPSHOT_FORMAT_VERSION) {
    throw new ApiError(
      'unsupportedFormat',
      `snapshot has formatVersion ${formatVersion}, expected ${SNAPSHOT_FORMAT_VERSION}`,
    );
  }

  const outline = validateBody(outlineSchema, body);
  const stationCount = outline.stations.length;
  const trainSchema = zTrain.refine((train) => isConsistentTrain(train, stationCount));
  const fareRowSchema = zFareRow.refine((row) => isConsistentFareRow(row, stationCount));
  return {
    ...outline,
    trains: await validateRows(trainSchema, outline.trains),
    fares: await validateRows(fareRowSchema, outline.fares),
  };
}
