import {
  findTrainRun,
  getElement,
  getStation,
  type Leg,
  type Timetable,
  type TrainKey,
} from '@twinrail/planner';
import { z } from 'zod';

import { operatorSchema, stationSummarySchema, summarizeStation } from './station';

export const trainTypeSchema = z.object({
  id: z.string(),
  nameZh: z.string(),
  nameEn: z.string(),
  category: z.enum(['highSpeed', 'express', 'local']),
  isBookable: z.boolean(),
  acceptsIcCard: z.boolean(),
});

const stopSchema = stationSummarySchema.extend({
  lat: z.number(),
  lng: z.number(),
  arrAt: z.number().nullable(),
  depAt: z.number().nullable(),
  isCancelled: z.boolean(),
});

/** One run of a train, with everything needed to show it without a timetable. */
export const trainDetailsSchema = z.object({
  operator: operatorSchema,
  trainNumber: z.string(),
  serviceDate: z.iso.date(),
  trainType: trainTypeSchema,
  hasWheelchairSeats: z.boolean(),
  allowsBicycles: z.boolean(),
  stops: z.array(stopSchema).min(2),
});

export type Stop = z.infer<typeof stopSchema>;
export type TrainDetails = z.infer<typeof trainDetailsSchema>;

export function getTrainId({ operator, trainNumber, serviceDate }: TrainKey): string {
  return `${operator}-${trainNumber}-${serviceDate}`;
}

export function getTerminus({ stops }: TrainDetails): Stop {
  return getElement(stops, stops.length - 1);
}

export function findTrainDetails(timetable: Timetable, key: TrainKey): TrainDetails | undefined {
  const run = findTrainRun(timetable, key);
  if (!run) return undefined;

  const stops = run.stops.map(({ stationId, ...times }) => {
    const station = getStation(timetable, stationId);
    return { ...summarizeStation(station), lat: station.lat, lng: station.lng, ...times };
  });
  return { ...run, stops };
}

export type Ride = Pick<Leg, 'boardIndex' | 'alightIndex' | 'depAt' | 'arrAt'>;

/** Returns undefined unless `train` calls at `boardId` and then at `alightId`. */
export function findRide(
  { stops }: TrainDetails,
  boardId: string,
  alightId: string,
): Ride | undefined {
  const stationIds = stops.map(({ id }) => id);
  const alightIndex = stationIds.indexOf(alightId, stationIds.indexOf(boardId) + 1);
  // A train that circles the island can call at a station twice.
  const boardIndex = stationIds.lastIndexOf(boardId, alightIndex);
  const depAt = stops[boardIndex]?.depAt;
  const arrAt = stops[alightIndex]?.arrAt;
  return depAt && arrAt ? { boardIndex, alightIndex, depAt, arrAt } : undefined;
}
