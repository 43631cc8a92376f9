// Extracts Taiwan's coastline from Natural Earth's public-domain 1:10m countries.
import { readFileSync, writeFileSync } from 'node:fs';
import { maxBy } from 'es-toolkit/array/maxBy';
import { round } from 'es-toolkit/math/round';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const TAIWAN_ISO_CODE = '158';
const OUTPUT_FILE = 'src/features/map/generated/taiwanOutline.json';

const topology = JSON.parse(
  readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
) as Topology<{ countries: GeometryCollection }>;

const { features } = feature(topology, topology.objects.countries);
const geometry = features.find(({ id }) => id === TAIWAN_ISO_CODE)?.geometry;
if (geometry?.type !== 'MultiPolygon') {
  throw new Error(`country ${TAIWAN_ISO_CODE} has no MultiPolygon`);
}

const mainIsland = maxBy(geometry.coordinates.flat(), (ring) => ring.length) ?? [];
const points = mainIsland.map(([lng = 0, lat = 0]) => ({ lat: round(lat, 3), lng: round(lng, 3) }));
writeFileSync(OUTPUT_FILE, `${JSON.stringify(points)}\n`);
