import { resetStores } from '../../../testing/resetStores';
import { buildTestTimetable, getInstant } from '../../../testing/testNetwork';
import { buildBooking, removeTrain, retimeTrain } from '../../../testing/travelFixtures';
import { withFullStorage } from '../../../testing/withFullStorage';
import {
  applyTimetableToBookings,
  deleteBooking,
  loadBookings,
  saveBooking,
  useBookingStore,
} from './bookingStore';

const NOW = getInstant('09:00');

const booking = buildBooking();

async function reloadBookings() {
  resetStores();
  await loadBookings();
  return useBookingStore.getState().records;
}

describe('a saved booking', () => {
  beforeEach(() => saveBooking(booking));

  it('takes the new times of a retimed train', async () => {
    await applyTimetableToBookings(buildTestTimetable(retimeTrain('0625', 3)), NOW);

    expect(await reloadBookings()).toMatchObject([{ run: { depAt: getInstant('10:13') } }]);
  });

  it('is unchanged when its train is removed', async () => {
    await applyTimetableToBookings(buildTestTimetable(removeTrain('0625')), NOW);

    expect(await reloadBookings()).toEqual([booking]);
  });

  it.each([
    ['an edit', () => saveBooking({ ...booking, state: 'cancelled' })],
    ['a deletion', () => deleteBooking(booking)],
  ])('is unchanged when storage refuses %s', async (_description, changeBooking) => {
    await expect(withFullStorage(changeBooking)).rejects.toThrow('full');

    expect(useBookingStore.getState().records).toEqual([booking]);
  });
});
