import { OPERATORS } from '@twinrail/planner';
import { z } from 'zod';

export interface BilingualName {
  nameZh: string;
  nameEn: string;
}

export const operatorSchema = z.enum(OPERATORS);

/** The part of a station that stored records copy, so that they open with no timetable. */
export const stationSummarySchema = z.object({
  id: z.string(),
  operator: operatorSchema,
  nameZh: z.string(),
  nameEn: z.string(),
});

export type StationSummary = z.infer<typeof stationSummarySchema>;

export function summarizeStation({ id, operator, nameZh, nameEn }: StationSummary): StationSummary {
  return { id, operator, nameZh, nameEn };
}
