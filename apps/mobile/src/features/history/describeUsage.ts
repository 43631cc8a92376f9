import { countMinutesBetween, toTaiwanDate, type EpochMs } from '@twinrail/planner';

import type { Locale } from '../../i18n';
import type { HistoryEntry } from './historyEntry';

/** How often a pinned entry was used, or when any other entry last was. */
export function describeUsage(
  { t, formatRelativeDate }: Locale,
  entry: HistoryEntry,
  now: EpochMs,
): string {
  if (entry.pinned) return t('history.useCount', { count: entry.useCount });

  const minutes = countMinutesBetween(entry.lastUsedAt, now);
  if (minutes === 0) return t('history.justNow');
  if (minutes > 0 && minutes < 60) return t('history.minutesAgo', { minutes });
  return formatRelativeDate(toTaiwanDate(entry.lastUsedAt), toTaiwanDate(now));
}
