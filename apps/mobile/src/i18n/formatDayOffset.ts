import { MS_PER_DAY, toStartOfDay, type EpochMs, type IsoDate } from '@twinrail/planner';

/** "+1" for a time on the day after `referenceDate`, and "" for one on that date. */
export function formatDayOffset(instant: EpochMs, referenceDate: IsoDate): string {
  const dayOffset = Math.floor((instant - toStartOfDay(referenceDate)) / MS_PER_DAY);
  if (dayOffset === 0) return '';
  return dayOffset > 0 ? `+${dayOffset}` : `−${-dayOffset}`;
}
