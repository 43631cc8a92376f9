export interface Coordinates {
  lat: number;
  lng: number;
}

const KM_PER_DEGREE = 111.2;

/** The length of one degree of longitude at `lat`, relative to one degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Equirectangular approximation, accurate to 0.1% over the length of Taiwan. */
export function measureDistanceKm(from: Coordinates, to: Coordinates): number {
  const longitudeScale = getLongitudeScale((from.lat + to.lat) / 2);
  return Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale) * KM_PER_DEGREE;
}
