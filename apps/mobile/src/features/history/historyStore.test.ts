import { randomUUID } from 'node:crypto';

import { buildSearch, getStationSummary } from '../../../testing/buildSearch';
import { resetStores } from '../../../testing/resetStores';
import { ZHONGLI } from '../../../testing/testNetwork';
import { reverseSearch, sortByLastUse } from './historyEntry';
import {
  deleteHistoryEntries,
  loadHistory,
  recordSearch,
  setEntryPinned,
  useHistoryStore,
} from './historyStore';

const search = buildSearch();

/** Newest first. */
function listEntries() {
  return sortByLastUse(useHistoryStore.getState().records);
}

function findEntry({ id }) {
  return listEntries().find((entry) => entry.id === id);
}

async function recordAt(now, recordedSearch = search) {
  await recordSearch({ clock: { now: () => now }, createId: randomUUID }, recordedSearch);
  return listEntries().find((entry) => entry.lastUsedAt === now);
}

/** Records distinct searches at the instants 1 to `count`. */
async function recordOtherSearches(count) {
  for (let now = 1; now <= count; now++) {
    await recordAt(now, { ...search, to: { ...search.to, id: `TRA-${now}` } });
  }
}

describe('recordSearch', () => {
  it('stores a new search unpinned, with one use', async () => {
    await recordAt(100);

    expect(listEntries()).toMatchObject([
      { ...search, pinned: false, lastUsedAt: 100, useCount: 1 },
    ]);
  });

  it('updates the entry of a repeated search', async () => {
    const { id } = await recordAt(100);

    await recordAt(200);

    expect(listEntries()).toMatchObject([{ id, lastUsedAt: 200, useCount: 2 }]);
  });

  it('treats modes in either order as one search', async () => {
    await recordAt(100, { ...search, modes: ['TRA', 'HSR'] });
    await recordAt(200, { ...search, modes: ['HSR', 'TRA'] });

    expect(listEntries()).toHaveLength(1);
  });

  it('keeps one entry when two equal searches are recorded concurrently', async () => {
    await Promise.all([recordAt(100), recordAt(200)]);

    expect(listEntries()).toHaveLength(1);
  });

  it.each([
    ['direction', reverseSearch(search)],
    ['via station', { ...search, via: getStationSummary(ZHONGLI) }],
    ['set of modes', { ...search, modes: ['TRA'] }],
  ])('adds an entry for another %s', async (_difference, otherSearch) => {
    await recordAt(100);
    await recordAt(200, otherSearch);

    expect(listEntries()).toHaveLength(2);
  });

  it('keeps a repeated search pinned', async () => {
    await setEntryPinned(await recordAt(100), true);

    expect(await recordAt(200)).toMatchObject({ pinned: true });
  });

  it('keeps the entries across a restart', async () => {
    const entry = await recordAt(100);

    resetStores();
    await loadHistory();

    expect(listEntries()).toEqual([entry]);
  });
});

describe('the limit of 50 unpinned entries', () => {
  it('keeps the oldest of 50', async () => {
    const oldestEntry = await recordAt(0);

    await recordOtherSearches(49);

    expect(findEntry(oldestEntry)).toBeDefined();
  });

  it('drops the oldest of 51', async () => {
    const oldestEntry = await recordAt(0);

    await recordOtherSearches(50);

    expect(findEntry(oldestEntry)).toBeUndefined();
  });

  it('does not count a pinned entry', async () => {
    await setEntryPinned(await recordAt(0), true);

    await recordOtherSearches(50);

    expect(listEntries()).toHaveLength(51);
  });

  it('keeps a new search made after the clock was set back', async () => {
    await recordOtherSearches(50);

    expect(await recordAt(0)).toBeDefined();
  });

  it('drops another entry to make room for an unpinned one', async () => {
    const entry = await recordAt(0);
    await setEntryPinned(entry, true);
    await recordOtherSearches(50);

    await setEntryPinned(entry, false);

    expect(listEntries().slice(48)).toMatchObject([{ lastUsedAt: 2 }, entry]);
  });
});

describe('setEntryPinned', () => {
  it('keeps a use recorded since the entry was read', async () => {
    const staleEntry = await recordAt(100);
    await recordAt(200);

    await setEntryPinned(staleEntry, true);

    expect(listEntries()).toMatchObject([{ pinned: true, useCount: 2 }]);
  });

  it('does not restore a deleted entry', async () => {
    const entry = await recordAt(100);

    await Promise.all([deleteHistoryEntries([entry]), setEntryPinned(entry, true)]);

    expect(listEntries()).toEqual([]);
  });
});
