import { z } from 'zod';
import { create } from 'zustand';

export const switchesSchema = z.object({
  /** Freezes the clock at this ISO 8601 instant. */
  now: z.iso.datetime({ offset: true }).optional(),
  /** `slow` answers after 3 s, `timeout` never answers, and `error` answers 500. */
  api: z.enum(['ok', 'slow', 'timeout', 'error', 'offline']).default('ok'),
  location: z
    .enum(['undetermined', 'granted', 'denied', 'unavailable', 'timeout', 'abroad'])
    .default('undetermined'),
  alarms: z
    .enum(['undetermined', 'granted', 'notificationsDenied', 'exactAlarmsDenied'])
    .default('undetermined'),
  bookingPage: z.enum(['ok', 'timeout', 'error']).default('ok'),
  ads: z.enum(['ok', 'error']).default('ok'),
  /** The text scale that layouts see. It does not enlarge the browser's text. */
  fontScale: z.coerce.number().default(1),
});

export type Switches = z.infer<typeof switchesSchema>;

/** How the stand-ins behave. Tests and the browser preview's query string set these. */
export const useSwitches = create<Switches>(() => switchesSchema.parse({}));

export function setSwitches(changes: Partial<Switches>): void {
  useSwitches.setState(changes);
}
