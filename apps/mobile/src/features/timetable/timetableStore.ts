import { createTimetable, MS_PER_DAY, type EpochMs, type Timetable } from '@twinrail/planner';
import { create } from 'zustand';

import { ApiError, type ApiErrorReason } from '../../api/ApiError';
import type { Services } from '../../services';
import { readCache, writeCache, type CachedSnapshot } from './timetableCache';

const MAX_AGE_MS = MS_PER_DAY;

type TimetableServices = Pick<Services, 'api' | 'clock' | 'hashText'>;

export type RefreshFailure = ApiErrorReason | 'storageFull';

interface TimetableState {
  isCacheRead: boolean;
  current: (CachedSnapshot & { timetable: Timetable }) | null;
  /** From 0 to 1 while a refresh runs, otherwise null. */
  refreshProgress: number | null;
  refreshFailure: RefreshFailure | null;
}

export const useTimetableStore = create<TimetableState>(() => ({
  isCacheRead: false,
  current: null,
  refreshProgress: null,
  refreshFailure: null,
}));

export function useTimetable(): Timetable | undefined {
  return useTimetableStore((state) => state.current?.timetable);
}

/** A `fetchedAt` in the future means that the clock has changed, so the age is unknown. */
function isTimetableStale(fetchedAt: EpochMs, now: EpochMs): boolean {
  return now < fetchedAt || now - fetchedAt > MAX_AGE_MS;
}

function activateSnapshot(cached: CachedSnapshot): void {
  useTimetableStore.setState(({ current }) => {
    const isUnchanged = current?.snapshot === cached.snapshot;
    const timetable = isUnchanged ? current.timetable : createTimetable(cached.snapshot);
    return { current: { ...cached, timetable } };
  });
}

export async function loadCachedTimetable({ hashText }: Pick<Services, 'hashText'>): Promise<void> {
  // A cache that cannot be read is downloaded again.
  const cached = await readCache(hashText).catch(() => undefined);
  if (cached) activateSnapshot(cached);
  useTimetableStore.setState({ isCacheRead: true });
}

/** Does nothing while another refresh runs. A failure keeps the current timetable. */
export async function refreshTimetable({ api, clock, hashText }: TimetableServices): Promise<void> {
  const { isCacheRead, current, refreshProgress } = useTimetableStore.getState();
  if (!isCacheRead || refreshProgress !== null) return;

  useTimetableStore.setState({ refreshProgress: 0 });
  try {
    const download = await api.fetchTimetable(current?.snapshot.version ?? null, (fraction) =>
      useTimetableStore.setState({ refreshProgress: fraction }),
    );
    const snapshot = download ?? current?.snapshot;
    if (!snapshot) throw new ApiError('invalidResponse', 'server sent no timetable');

    const cached = { snapshot, fetchedAt: clock.now() };
    activateSnapshot(cached);
    await writeCache(cached, hashText);
    useTimetableStore.setState({ refreshProgress: null, refreshFailure: null });
  } catch (error) {
    const refreshFailure = error instanceof ApiError ? error.reason : 'storageFull';
    useTimetableStore.setState({ refreshProgress: null, refreshFailure });
  }
}

export async function refreshTimetableIfStale(services: TimetableServices): Promise<void> {
  const { current, refreshFailure } = useTimetableStore.getState();
  if (!current || refreshFailure || isTimetableStale(current.fetchedAt, services.clock.now())) {
    await refreshTimetable(services);
  }
}
