import { MS_PER_MINUTE, type EpochMs } from '@twinrail/planner';
import { z } from 'zod';

export const MIN_LEAD_MINUTES = 1;
export const MAX_LEAD_MINUTES = 30;
export const DEFAULT_LEAD_MINUTES = 5;

/** Far enough ahead that the instant has not passed when the system receives it. */
export const IMMEDIATE_DELAY_MS = 2000;

export const alarmSchema = z.object({
  id: z.string(),
  legId: z.string(),
  leadMinutes: z.int().min(MIN_LEAD_MINUTES).max(MAX_LEAD_MINUTES),
  fireAt: z.number(),
  notificationId: z.string(),
  state: z.enum(['scheduled', 'fired', 'cancelled']),
});

export type Alarm = z.infer<typeof alarmSchema>;

/** Takes the scheduled arrival and ignores delays, because a late train can recover. */
export function computeFireAt(arrAt: EpochMs, leadMinutes: number): EpochMs {
  return arrAt - leadMinutes * MS_PER_MINUTE;
}
