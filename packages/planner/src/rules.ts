export const WINDOW_MINUTES = 360;
export const MAX_ROUTE_COUNT = 30;
export const MAX_TRANSFER_MINUTES = 90;

const SAME_STATION_TRANSFER_MINUTES = 8;
const STATION_PAIR_BUFFER_MINUTES = 10;

/** `walkMinutes` is null for a transfer within one station. */
export function getMinimumTransferMinutes(walkMinutes: number | null): number {
  return walkMinutes === null
    ? SAME_STATION_TRANSFER_MINUTES
    : walkMinutes + STATION_PAIR_BUFFER_MINUTES;
}
