import { prepareSearch } from '@twinrail/planner';
import { useEffect } from 'react';

import { useServices } from '../../services';
import type { Search } from '../history/historyEntry';
import { createQuery } from '../results/createQuery';
import type { Schedule } from '../results/schedule';
import { useSearchOptions } from '../results/useRunSearch';
import { useTimetable } from '../timetable/timetableStore';

const IDLE_DELAY_MS = 150;

/** Indexes the form's date once the form is idle, so that pressing Search only searches. */
export function usePreparedSearch(search: Search | null, schedule: Schedule): void {
  const { clock } = useServices();
  const timetable = useTimetable();
  const options = useSearchOptions();

  useEffect(() => {
    if (!timetable || !search) return;
    const timer = setTimeout(() => {
      prepareSearch(timetable, createQuery(search, options, schedule, clock.now()));
    }, IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [timetable, search, options, schedule, clock]);
}
