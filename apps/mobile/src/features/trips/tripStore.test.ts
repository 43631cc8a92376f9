import { randomUUID } from 'node:crypto';

import { resetStores } from '../../../testing/resetStores';
import {
  buildJourney,
  buildTestTimetable,
  getInstant,
  TOMORROW,
} from '../../../testing/testNetwork';
import { retimeTrain } from '../../../testing/travelFixtures';
import { withFullStorage } from '../../../testing/withFullStorage';
import { applyTimetableToTrips, loadTrips, saveTrip, useTripStore } from './tripStore';

const NOW = getInstant('09:00');

const services = { clock: { now: () => NOW }, createId: randomUUID };
const journey = buildJourney();

async function reloadTrips() {
  resetStores();
  await loadTrips();
  return useTripStore.getState().records;
}

describe('saveTrip', () => {
  it('stores the whole journey', async () => {
    await saveTrip(services, journey);

    expect(await reloadTrips()).toMatchObject([journey]);
  });

  it('keeps one trip when two saves of a journey overlap', async () => {
    await Promise.all([saveTrip(services, journey), saveTrip(services, journey)]);

    expect(await reloadTrips()).toHaveLength(1);
  });

  it('keeps one trip when a journey is saved again before the trips have loaded', async () => {
    await saveTrip(services, journey);
    resetStores();

    await saveTrip(services, journey);

    expect(await reloadTrips()).toHaveLength(1);
  });

  it('saves the same trains on another date as another trip', async () => {
    await saveTrip(services, journey);

    await saveTrip(services, buildJourney({ date: TOMORROW }));

    expect(await reloadTrips()).toHaveLength(2);
  });
});

describe('applyTimetableToTrips', () => {
  const retimedTimetable = buildTestTimetable(retimeTrain('0625', 3));

  beforeEach(() => saveTrip(services, journey));

  it('stores the new times', async () => {
    await applyTimetableToTrips(retimedTimetable, NOW);

    const [trip] = await reloadTrips();
    expect(trip.legs[1].depAt).toBe(getInstant('10:13'));
  });

  it('needs no write when the timetable is unchanged', async () => {
    await reloadTrips();

    const update = withFullStorage(() => applyTimetableToTrips(buildTestTimetable(), NOW));

    await expect(update).resolves.toBeUndefined();
  });

  it('rejects and keeps the trip when storage is full', async () => {
    const update = withFullStorage(() => applyTimetableToTrips(retimedTimetable, NOW));

    await expect(update).rejects.toThrow('full');
    expect(await reloadTrips()).toMatchObject([journey]);
  });
});
