import fc from 'fast-check';

import { buildTestSnapshot } from '../../../testing/testNetwork';
import { decodeChunks, encodeChunks } from './snapshotChunks';

const SNAPSHOT = buildTestSnapshot();
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 15 };

function buildLargeSnapshot(character: string, nameLengths: number[]) {
  const stations = nameLengths.map((length, index) => ({
    ...SNAPSHOT.stations[0],
    id: `TRA-${index}`,
    nameZh: character.repeat(length),
  }));
  return { ...SNAPSHOT, stations };
}

/** The characters take 1 to 4 bytes in UTF-8, or an escape sequence in JSON. */
const largeSnapshots = fc
  .tuple(
    fc.constantFrom('a', 'é', '臺', '🚆', '"', '\u0001'),
    fc.array(fc.integer({ min: 10_000, max: 50_000 }), { maxLength: 30, size: 'max' }),
  )
  .map(([character, nameLengths]) => buildLargeSnapshot(character, nameLengths));

describe('snapshot chunks', () => {
  it('stores each table apart from the others', () => {
    const [, ...tableChunks] = encodeChunks(SNAPSHOT);

    expect(tableChunks.map((chunk) => Object.keys(JSON.parse(chunk)).join())).toEqual([
      'stations',
      'lines',
      'stationPairs',
      'trainTypes',
      'trains',
      'fares',
    ]);
  });

  it('restores an empty table', () => {
    expect(decodeChunks(encodeChunks({ ...SNAPSHOT, fares: [] })).fares).toEqual([]);
  });

  it('measures a table in bytes, not characters', () => {
    const chunks = encodeChunks(buildLargeSnapshot('臺', [100_000, 100_000]));

    expect(chunks.filter((chunk) => chunk.startsWith('{"stations"'))).toHaveLength(2);
  });

  it('decodes any snapshot to what was encoded', () => {
    const property = fc.property(largeSnapshots, (snapshot) => {
      expect(decodeChunks(encodeChunks(snapshot))).toEqual(snapshot);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps every chunk within 512 KB', () => {
    const property = fc.property(largeSnapshots, (snapshot) => {
      const byteCounts = encodeChunks(snapshot).map((chunk) => Buffer.byteLength(chunk));

      expect(Math.max(...byteCounts)).toBeLessThanOrEqual(512_000);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
