import type { Services } from '../../services';
import { createRecordStore, type RecordWriter } from '../../storage';
import {
  countUse,
  getSearchKey,
  historyEntrySchema,
  listExcessEntries,
  type HistoryEntry,
  type Search,
} from './historyEntry';

const { useStore, loadRecords, mutateRecords } = createRecordStore({
  name: 'history',
  formatVersion: 1,
  schema: historyEntrySchema,
});

export { loadRecords as loadHistory, useStore as useHistoryStore };

async function putWithinLimit(
  writer: RecordWriter<HistoryEntry>,
  entry: HistoryEntry,
): Promise<void> {
  await writer.putRecord(entry);
  await writer.removeRecords(listExcessEntries(writer.records, entry));
}

export function recordSearch(
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
  search: Search,
): Promise<void> {
  return mutateRecords((writer) => {
    const entry = writer.records.find((record) => getSearchKey(record) === getSearchKey(search));
    const usage = entry ?? { id: createId(), pinned: false, useCount: 0 };
    return putWithinLimit(writer, countUse(usage, search, clock.now()));
  });
}

export function setEntryPinned({ id }: HistoryEntry, pinned: boolean): Promise<void> {
  return mutateRecords(async (writer) => {
    // A write queued before this one may have changed or deleted the entry.
    const entry = writer.records.find((record) => record.id === id);
    if (entry) await putWithinLimit(writer, { ...entry, pinned });
  });
}

export function deleteHistoryEntries(entries: readonly HistoryEntry[]): Promise<void> {
  return mutateRecords(({ removeRecords }) => removeRecords(entries));
}
