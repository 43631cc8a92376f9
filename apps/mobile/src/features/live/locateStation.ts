import type { Station } from '@twinrail/planner';
import { minBy } from 'es-toolkit/array/minBy';
import { withTimeout } from 'es-toolkit/promise/withTimeout';

import { measureDistanceKm } from '../../domain/distance';
import type { LocationPermission, LocationProvider } from '../../services';

export const POSITION_TIMEOUT_MS = 8000;
/** No point of the main island is this far from a station. */
const MAX_DISTANCE_KM = 70;

export type LocationFailure = Exclude<LocationPermission, 'granted'> | 'unavailable' | 'tooFar';
export type LocationResult = { status: 'found'; stationId: string } | { status: LocationFailure };

/** Finds the nearest station. The system prompt appears only when `mayPrompt` is true. */
export async function locateStation(
  location: LocationProvider,
  stations: readonly Station[],
  { mayPrompt }: { mayPrompt: boolean },
): Promise<LocationResult> {
  try {
    const permission = await (mayPrompt ? location.requestPermission() : location.getPermission());
    if (permission !== 'granted') return { status: permission };

    const position = await withTimeout(location.getPosition, POSITION_TIMEOUT_MS);
    const nearest = minBy(stations, (station) => measureDistanceKm(position, station));
    return nearest && measureDistanceKm(position, nearest) <= MAX_DISTANCE_KM
      ? { status: 'found', stationId: nearest.id }
      : { status: 'tooFar' };
  } catch {
    return { status: 'unavailable' };
  }
}
