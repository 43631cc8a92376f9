import {
  addDaysToDate,
  MS_PER_MINUTE,
  toTaiwanDate,
  type Route,
  type RouteQuery,
  type Timetable,
} from '@twinrail/planner';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, SectionTitle } from '../../components';
import { useLocale } from '../../i18n';
import { useOpenScreen } from '../../navigation';
import { useNow } from '../../services';
import type { DelayIndex } from '../delays/delayIndex';
import { findPairedStation } from '../stations/stationLinks';
import { RouteCard } from './RouteCard';
import { createSchedule } from './schedule';
import { useOpenRoute } from './useOpenRoute';

interface NextRouteOfferProps {
  timetable: Timetable;
  query: RouteQuery;
  route: Route;
  delays: DelayIndex;
}

/** The first route after an empty window, and a search that starts with it. */
export function NextRouteOffer({
  timetable,
  query,
  route,
  delays,
}: NextRouteOfferProps): ReactNode {
  const { t, formatDate } = useLocale();
  const openScreen = useOpenScreen();
  const openRoute = useOpenRoute(timetable, query);
  const tomorrow = addDaysToDate(toTaiwanDate(useNow()), 1);
  const date = toTaiwanDate(route.depAt);
  const day = date === tomorrow && date !== query.date ? 'tomorrow' : 'other';

  function searchFromRoute(): void {
    // Starts early enough for the walk to the other station of From's pair.
    const walkMinutes = findPairedStation(timetable, query.fromId)?.walkMinutes ?? 0;
    const schedule = createSchedule('departure', route.depAt - walkMinutes * MS_PER_MINUTE);
    openScreen('Results', { query: { ...query, ...schedule } });
  }

  return (
    <Column gap="sm" style={styles.offer}>
      <SectionTitle>{t(`results.nextRoute.${day}.title`, { date: formatDate(date) })}</SectionTitle>
      <Column gap="lg">
        <RouteCard
          timetable={timetable}
          route={route}
          referenceDate={date}
          delays={delays}
          onPress={openRoute}
        />
        <Button label={t(`results.nextRoute.${day}.action`)} onPress={searchFromRoute} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ offer: { flexGrow: 1 } });
