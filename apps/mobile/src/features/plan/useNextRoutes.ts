import { useIsFocused } from '@react-navigation/native';
import { findNextRoute, findQueryError, type Route } from '@twinrail/planner';
import { useEffect, useState } from 'react';

import { useHasPainted } from '../../components';
import { useNow } from '../../services';
import type { HistoryEntry } from '../history/historyEntry';
import { createQuery } from '../results/createQuery';
import { DEPART_NOW } from '../results/schedule';
import { useSearchOptions } from '../results/useRunSearch';
import { useTimetable } from '../timetable/timetableStore';

/** By entry id. Undefined until computed, and null when no route departs within a day. */
type NextRoutes = Partial<Record<string, Route | null>>;

/** Searches one entry per frame, after the first paint and again each minute while focused. */
export function useNextRoutes(entries: readonly HistoryEntry[]): NextRoutes {
  const timetable = useTimetable();
  const options = useSearchOptions();
  const now = useNow();
  const hasPainted = useHasPainted();
  const isFocused = useIsFocused();
  const [nextRoutes, setNextRoutes] = useState<NextRoutes>({});

  useEffect(() => {
    if (!timetable || !hasPainted || !isFocused) return;

    const searchEntry = (index: number): void => {
      const entry = entries[index];
      if (!entry) return;
      const query = createQuery(entry, options, DEPART_NOW, now);
      const route = findQueryError(timetable, query) ? undefined : findNextRoute(timetable, query);
      setNextRoutes((previous) => ({ ...previous, [entry.id]: route ?? null }));
      frame = requestAnimationFrame(() => searchEntry(index + 1));
    };

    let frame = requestAnimationFrame(() => searchEntry(0));
    return () => cancelAnimationFrame(frame);
  }, [entries, timetable, options, now, hasPainted, isFocused]);

  return nextRoutes;
}
