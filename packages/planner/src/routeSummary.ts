/** What a missing total fare counts as in every comparison. */
export const MISSING_FARE_NTD = 1_000_000;

const TRANSFER_COST = 20;
const TRANSFER_ARRIVAL_PENALTY_MINUTES = 5;
const DIRECT_TRAIN_TOLERANCE_MINUTES = 60;

/** The values that rank a route, in minutes and NT$. Equal summaries take one list entry. */
export interface RouteSummary {
  departure: number;
  arrival: number;
  fare: number;
  transferCount: number;
}

/** Stops a saving of a few dollars from justifying a long wait or another transfer. */
export function getGeneralizedCost(route: RouteSummary): number {
  return route.fare + route.arrival - route.departure + TRANSFER_COST * route.transferCount;
}

/** Whether `a` is no worse than `b` on all four criteria, and better on at least one. */
export function dominatesRoute(a: RouteSummary, b: RouteSummary): boolean {
  const transferGain = b.transferCount - a.transferCount;
  const arrivalGain = b.arrival - a.arrival + TRANSFER_ARRIVAL_PENALTY_MINUTES * transferGain;
  if (transferGain < 0 || arrivalGain < 0) return false;
  // Riders expect to see a direct train even when another one overtakes it.
  if (b.transferCount === 0 && arrivalGain < DIRECT_TRAIN_TOLERANCE_MINUTES) return false;

  const departureGain = a.departure - b.departure;
  const costGain = getGeneralizedCost(b) - getGeneralizedCost(a);
  if (departureGain < 0 || costGain < 0) return false;
  return transferGain > 0 || arrivalGain > 0 || departureGain > 0 || costGain > 0;
}
