import { getLongitudeScale, type Coordinates } from '../../domain/distance';

const LONGITUDE_SCALE = getLongitudeScale(23.7);
/** Keeps map coordinates small, since native SVG renderers work in single precision. */
const ORIGIN: Coordinates = { lat: 26, lng: 119 };
const UNITS_PER_DEGREE = 100;

/** About 60 km: close enough for a commute, with some coast in view. */
const MIN_SPAN = 55;
const MARGIN_FACTOR = 1.5;
const ISLAND_MARGIN_FACTOR = 1.1;

export interface Point {
  x: number;
  y: number;
}

export interface Viewport extends Point {
  width: number;
  height: number;
}

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return {
    x: (lng - ORIGIN.lng) * LONGITUDE_SCALE * UNITS_PER_DEGREE,
    y: (ORIGIN.lat - lat) * UNITS_PER_DEGREE,
  };
}

export function formatPoints(path: readonly Coordinates[]): string {
  return path
    .map(projectCoordinates)
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

function fitViewport(
  path: readonly Coordinates[],
  aspectRatio: number,
  marginFactor: number,
): Viewport {
  const points = path.map(projectCoordinates);
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];

  const height = Math.max(
    MIN_SPAN,
    Math.max(bottom - top, (right - left) / aspectRatio) * marginFactor,
  );
  const width = height * aspectRatio;
  return { x: (left + right - width) / 2, y: (top + bottom - height) / 2, width, height };
}

/** Frames a short route closely, and any other on the whole island. */
export function selectViewport(
  route: readonly Coordinates[],
  island: readonly Coordinates[],
  aspectRatio: number,
): Viewport {
  const routeViewport = fitViewport(route, aspectRatio, MARGIN_FACTOR);
  const islandViewport = fitViewport(island, aspectRatio, ISLAND_MARGIN_FACTOR);
  return routeViewport.height < islandViewport.height / 2 ? routeViewport : islandViewport;
}
