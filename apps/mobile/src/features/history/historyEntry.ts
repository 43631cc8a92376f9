import type { EpochMs } from '@twinrail/planner';
import { z } from 'zod';

import { operatorSchema, stationSummarySchema } from '../../domain/station';

const MAX_UNPINNED_COUNT = 50;

const searchSchema = z.object({
  from: stationSummarySchema,
  to: stationSummarySchema,
  via: stationSummarySchema.nullable(),
  modes: z.array(operatorSchema).min(1),
});

export const historyEntrySchema = searchSchema.extend({
  id: z.string(),
  pinned: z.boolean(),
  lastUsedAt: z.number(),
  useCount: z.int().positive(),
});

/** What a rider searches for, whatever the date and time. */
export type Search = z.infer<typeof searchSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export function getSearchKey({ from, to, via, modes }: Search): string {
  return [from.id, to.id, via?.id, ...[...modes].sort()].join('/');
}

export function reverseSearch({ from, to, via, modes }: Search): Search {
  return { from: to, to: from, via, modes };
}

export function sortByLastUse(entries: readonly HistoryEntry[]): HistoryEntry[] {
  return [...entries].sort((a, b) => b.lastUsedAt - a.lastUsedAt);
}

/** The oldest unpinned entries past the limit. `keptEntry`, just written, is never among them. */
export function listExcessEntries(
  entries: readonly HistoryEntry[],
  keptEntry: HistoryEntry,
): HistoryEntry[] {
  const others = entries.filter((entry) => !entry.pinned && entry.id !== keptEntry.id);
  return sortByLastUse(others).slice(MAX_UNPINNED_COUNT - (keptEntry.pinned ? 0 : 1));
}

export function countUse(
  { id, pinned, useCount }: Pick<HistoryEntry, 'id' | 'pinned' | 'useCount'>,
  { from, to, via, modes }: Search,
  now: EpochMs,
): HistoryEntry {
  return { id, from, to, via, modes, pinned, lastUsedAt: now, useCount: useCount + 1 };
}
