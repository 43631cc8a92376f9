import {
  createTimetable,
  listScheduledArrivals,
  searchRoutes,
  type Snapshot,
} from '@twinrail/planner';
import set from 'es-toolkit/compat/set';
import { flattenObject } from 'es-toolkit/object/flattenObject';
import fc from 'fast-check';

import { buildTestQuery, buildTestSnapshot, getInstant, RUIFANG } from '../../testing/testNetwork';
import { ApiError } from './ApiError';
import { parseSnapshot } from './parseSnapshot';

const SNAPSHOT = buildTestSnapshot();
const SNAPSHOT_TEXT = JSON.stringify(SNAPSHOT);
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };

/** `path` is dotted, as in "trains.0.type". */
function parseWithValue(path: string, value: unknown) {
  return parseSnapshot(JSON.stringify(set(JSON.parse(SNAPSHOT_TEXT), path, value)));
}

function runPlanner(snapshot: Snapshot) {
  const timetable = createTimetable(snapshot);
  listScheduledArrivals(timetable, RUIFANG, getInstant('09:00'), getInstant('11:00'));
  return searchRoutes(timetable, buildTestQuery());
}

describe('parseSnapshot', () => {
  it('returns a valid snapshot unchanged', async () => {
    expect(await parseSnapshot(SNAPSHOT_TEXT)).toEqual(SNAPSHOT);
  });

  it('ignores a field that a later server adds', async () => {
    expect(await parseWithValue('trains.0.hasDiningCar', true)).toEqual(SNAPSHOT);
  });

  it('keeps the order of rows that span several validation batches', async () => {
    const trains = Array.from({ length: 250 }, (_, index) => ({
      ...SNAPSHOT.trains[0],
      number: String(index),
    }));

    expect((await parseWithValue('trains', trains)).trains).toEqual(trains);
  });

  it('accepts a train of an unknown type, which then needs a ticket', async () => {
    const { routes } = runPlanner(await parseWithValue('trains.0.type', 'Maglev'));

    expect(routes[0].legs[0]).toMatchObject({
      trainNumber: '207',
      trainType: { nameEn: 'Maglev', acceptsIcCard: false },
    });
  });

  it('names a newer format, whatever the rest of the body holds', async () => {
    await expect(parseSnapshot('{"formatVersion":2,"tables":{}}')).rejects.toMatchObject({
      reason: 'unsupportedFormat',
      message: 'snapshot has formatVersion 2, expected 1',
    });
  });

  it.each([
    ['no trains', 'trains', []],
    ['a malformed start date', 'startDate', '2027-13-01'],
    ['a line through an unknown station', 'lines.0.stationIds.0', 'TRA-9999'],
    ['a pair with an unknown station', 'stationPairs.0.hsrId', 'HSR-9999'],
    ['a stop at an unknown station', 'trains.0.stationIndexes.0', SNAPSHOT.stations.length],
    ['fewer times than stops', 'trains.0.arrivalMinutes', [570]],
    ['fewer directions than stops', 'trains.0.directions', 'S'],
    ['a departure before its arrival', 'trains.0.departureMinutes.1', 594],
    ['an arrival before the previous departure', 'trains.0.arrivalMinutes.1', 569],
    ['a cancelled stop past the terminus', 'trains.0.cancelledStopIndexes', [4]],
    ['a fare from an unknown station', 'fares.0.fromIndex', SNAPSHOT.stations.length],
    ['a fare to an unknown station', 'fares.0.toIndexes.0', SNAPSHOT.stations.length],
    ['fewer fares than destinations', 'fares.0.adultNtd', []],
  ])('rejects %s', async (_description, path, value) => {
    await expect(parseWithValue(path, value)).rejects.toMatchObject({ reason: 'invalidResponse' });
  });

  it('rejects a body truncated at any length', async () => {
    const property = fc.asyncProperty(fc.nat(SNAPSHOT_TEXT.length - 1), async (length) => {
      await expect(parseSnapshot(SNAPSHOT_TEXT.slice(0, length))).rejects.toBeInstanceOf(ApiError);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('rejects arbitrary JSON', async () => {
    const property = fc.asyncProperty(fc.json(), async (text) => {
      await expect(parseSnapshot(text)).rejects.toBeInstanceOf(ApiError);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('either rejects an altered value or returns a snapshot that the planner can use', async () => {
    const paths = fc.constantFrom(...Object.keys(flattenObject(SNAPSHOT)));
    const values = fc.oneof(fc.nat(12), fc.nat(5000), fc.maxSafeInteger(), fc.jsonValue());
    const property = fc.asyncProperty(paths, values, async (path, value) => {
      await parseWithValue(path, value).then(
        (snapshot) => expect(() => runPlanner(snapshot)).not.toThrow(),
        (error) => expect(error).toBeInstanceOf(ApiError),
      );
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
