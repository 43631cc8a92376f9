import {
  findQueryError,
  toInstant,
  type EpochMs,
  type QueryError,
  type Timetable,
} from '@twinrail/planner';

import { getStationIds } from '../results/createQuery';
import { resolveSchedule, type Schedule } from '../results/schedule';
import type { PlanStations } from './planStore';

export type PlanError = QueryError | 'fromMissing' | 'toMissing' | 'arrivalInPast';

export function findPlanError(
  timetable: Timetable | undefined,
  { from, to, via }: PlanStations,
  schedule: Schedule,
  now: EpochMs,
): PlanError | null {
  if (!from) return 'fromMissing';
  if (!to) return 'toMissing';

  const { timeMode, date, time } = resolveSchedule(schedule, now);
  if (timeMode === 'arrival' && toInstant(date, time) <= now) return 'arrivalInPast';
  return timetable ? findQueryError(timetable, getStationIds({ from, to, via })) : null;
}
