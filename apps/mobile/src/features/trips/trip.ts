import { z } from 'zod';

import { getJourneyKey, journeyLegSchema, journeySchema, type Journey } from '../../domain/journey';

/** A saved journey. Its date and totals derive from its legs, so a retiming cannot outdate them. */
export const tripSchema = journeySchema.extend({
  id: z.string(),
  createdAt: z.number(),
  legs: z.array(journeyLegSchema.safeExtend({ id: z.string() })).min(1),
});

export type Trip = z.infer<typeof tripSchema>;

export interface TripLegReference {
  trip: Trip;
  legIndex: number;
}

export function findTripOfJourney(trips: readonly Trip[], journey: Journey): Trip | undefined {
  const key = getJourneyKey(journey);
  return trips.find((trip) => getJourneyKey(trip) === key);
}

export function findTripLeg(
  trips: readonly Trip[],
  legId: string | null,
): TripLegReference | undefined {
  for (const trip of trips) {
    const legIndex = trip.legs.findIndex(({ id }) => id === legId);
    if (legIndex >= 0) return { trip, legIndex };
  }
  return undefined;
}
