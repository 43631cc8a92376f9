import {
  countMinutesBetween,
  findStationPair,
  getElement,
  getStation,
  toTaiwanDate,
  type EpochMs,
  type IsoDate,
  type Leg,
  type Route,
  type RouteQuery,
  type Timetable,
} from '@twinrail/planner';
import { z } from 'zod';

import { stationSummarySchema, summarizeStation } from './station';
import { findTrainDetails, getTrainId, trainDetailsSchema, type Stop } from './train';

/** What later timetables did to a saved leg. */
const timetableChangeSchema = z.object({
  originalDepAt: z.number(),
  originalArrAt: z.number(),
  isRemoved: z.boolean(),
});

export const journeyLegSchema = trainDetailsSchema
  .extend({
    boardId: z.string(),
    alightId: z.string(),
    boardIndex: z.int().nonnegative(),
    alightIndex: z.int(),
    depAt: z.number(),
    arrAt: z.number(),
    fareNtd: z.number().nullable(),
    /** The walk to the boarding station from the other station of its pair, or null for none. */
    walkMinutes: z.number().nullable(),
    timetableChange: timetableChangeSchema.nullable(),
  })
  .refine((leg) => leg.boardIndex < leg.alightIndex && leg.alightIndex < leg.stops.length);

/** A route that carries its own stops and names, so that it needs no timetable. */
export const journeySchema = z.object({
  from: stationSummarySchema,
  to: stationSummarySchema,
  viaId: z.string().nullable(),
  legs: z.array(journeyLegSchema).min(1),
  /** The walk from the last alighting station to `to`, or null for none. */
  finalWalkMinutes: z.number().nullable(),
});

export type JourneyLeg = z.infer<typeof journeyLegSchema>;
export type Journey = z.infer<typeof journeySchema>;

export interface JourneyTotals {
  depAt: EpochMs;
  arrAt: EpochMs;
  transferCount: number;
  totalMinutes: number;
  waitMinutes: number;
  totalFareNtd: number | null;
}

export function findWalkMinutes(timetable: Timetable, fromId: string, toId: string): number | null {
  return fromId === toId ? null : (findStationPair(timetable, fromId)?.walkMinutes ?? null);
}

function createJourneyLeg(timetable: Timetable, leg: Leg, previousStationId: string): JourneyLeg {
  const train = findTrainDetails(timetable, leg);
  if (!train) throw new Error(`train ${getTrainId(leg)} is not in the timetable`);

  const walkMinutes = findWalkMinutes(timetable, previousStationId, leg.boardId);
  return { ...leg, ...train, walkMinutes, timetableChange: null };
}

export function createJourney(timetable: Timetable, query: RouteQuery, { legs }: Route): Journey {
  return {
    from: summarizeStation(getStation(timetable, query.fromId)),
    to: summarizeStation(getStation(timetable, query.toId)),
    viaId: query.viaId,
    legs: legs.map((leg, index) =>
      createJourneyLeg(timetable, leg, legs[index - 1]?.alightId ?? query.fromId),
    ),
    finalWalkMinutes: findWalkMinutes(timetable, getLastLeg({ legs }).alightId, query.toId),
  };
}

export function getFirstLeg<LegType>({ legs }: { legs: LegType[] }): LegType {
  return getElement(legs, 0);
}

export function getLastLeg<LegType>({ legs }: { legs: LegType[] }): LegType {
  return getElement(legs, legs.length - 1);
}

export function getTravelDate(journey: Journey): IsoDate {
  return toTaiwanDate(getFirstLeg(journey).depAt);
}

export function getBoardStop(leg: JourneyLeg): Stop {
  return getElement(leg.stops, leg.boardIndex);
}

export function getAlightStop(leg: JourneyLeg): Stop {
  return getElement(leg.stops, leg.alightIndex);
}

/** The stops from boarding to alighting, both included, without those that the train skips. */
export function listRiddenStops({ stops, boardIndex, alightIndex }: JourneyLeg): Stop[] {
  return stops.filter(
    (stop, index) =>
      index === boardIndex ||
      index === alightIndex ||
      (index > boardIndex && index < alightIndex && !stop.isCancelled),
  );
}

/** Equal for journeys that ride the same trains between the same stations. */
export function getJourneyKey({ legs }: Journey): string {
  return legs.map((leg) => `${getTrainId(leg)}:${leg.boardId}:${leg.alightId}`).join('/');
}

export function computeJourneyTotals(journey: Journey): JourneyTotals {
  const { legs } = journey;
  const { depAt } = getFirstLeg(journey);
  const { arrAt } = getLastLeg(journey);
  const totalMinutes = countMinutesBetween(depAt, arrAt);
  const rideMinutes = legs.reduce((sum, leg) => sum + countMinutesBetween(leg.depAt, leg.arrAt), 0);
  const fares = legs.map((leg) => leg.fareNtd);

  return {
    depAt,
    arrAt,
    transferCount: legs.length - 1,
    totalMinutes,
    waitMinutes: Math.max(0, totalMinutes - rideMinutes),
    totalFareNtd: fares.every((fare) => fare !== null)
      ? fares.reduce((sum, fare) => sum + fare, 0)
      : null,
  };
}
