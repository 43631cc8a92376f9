import type { Route, RouteQuery, Timetable } from '@twinrail/planner';
import { useCallback } from 'react';

import { createJourney } from '../../domain/journey';
import { useOpenScreen } from '../../navigation';

export function useOpenRoute(timetable: Timetable, query: RouteQuery): (route: Route) => void {
  const openScreen = useOpenScreen();
  return useCallback(
    (route) => openScreen('RouteDetail', { journey: createJourney(timetable, query, route) }),
    [openScreen, timetable, query],
  );
}
