import { z } from 'zod';

import { OPERATORS, type Snapshot } from '../src';

const operator = z.enum(OPERATORS);
const index = z.int().nonnegative();
const namedRow = z.object({ id: z.string(), nameZh: z.string(), nameEn: z.string() });

export const snapshotSchema: z.ZodType<Snapshot> = z.object({
  formatVersion: z.literal(1),
  startDate: z.iso.date(),
  operators: z.array(z.object({ id: operator, coveredDates: z.array(z.iso.date()) })),
  stations: z.array(
    namedRow.extend({
      operator,
      code: z.string(),
      cityZh: z.string(),
      cityEn: z.string(),
      lat: z.number(),
      lng: z.number(),
      lineIds: z.array(z.string()),
    }),
  ),
  lines: z.array(namedRow.extend({ operator, stationIds: z.array(z.string()) })),
  stationPairs: z.array(z.object({ traId: z.string(), hsrId: z.string(), walkMinutes: z.int() })),
  trainTypes: z.array(
    namedRow.extend({
      category: z.enum(['highSpeed', 'express', 'local']),
      isBookable: z.boolean(),
      acceptsIcCard: z.boolean(),
    }),
  ),
  trains: z.array(
    z.object({
      operator,
      number: z.string(),
      type: z.string(),
      fareDirection: z.int(),
      dayOffsets: z.array(index),
      stationIndexes: z.array(index),
      arrivalMinutes: z.array(z.int()),
      departureMinutes: z.array(z.int()),
      directions: z.string(),
      cancelledStopIndexes: z.array(index),
      hasWheelchairSeats: z.boolean(),
      allowsBicycles: z.boolean(),
    }),
  ),
  fares: z.array(
    z.object({
      type: z.string(),
      fareDirection: z.int(),
      fromIndex: index,
      toIndexes: z.array(index),
      adultNtd: z.array(z.int()),
    }),
  ),
});
