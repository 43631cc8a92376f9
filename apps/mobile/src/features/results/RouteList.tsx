import {
  isDateCovered,
  sortRoutes,
  type Route,
  type RouteQuery,
  type Timetable,
} from '@twinrail/planner';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  AdBanner,
  Column,
  Notice,
  showToast,
  useHasPainted,
  useStackContentStyle,
} from '../../components';
import { useLocale } from '../../i18n';
import { useDelays } from '../delays/useDelays';
import { PagingControls } from './PagingControls';
import { RouteCard } from './RouteCard';
import { RouteHighlights } from './RouteHighlights';
import { findFirstArrival, listLastRoutes, type RouteTag } from './routeTags';
import type { PageDirection } from './searchAdjacentPage';
import { SearchNotices } from './SearchNotices';
import type { Sorting } from './SortSheet';
import { useListPosition } from './useListPosition';
import { useOpenRoute } from './useOpenRoute';
import type { RoutePages } from './useRoutePages';

const FIRST_SCREEN_CARD_COUNT = 5;
const CARD_GAP = 10;

/** The paging controls sit between the main list and the other routes. */
type ListItem = Route | 'controls';

interface RouteListProps {
  timetable: Timetable;
  query: RouteQuery;
  pages: RoutePages;
  sorting: Sorting;
}

/** A `gap` style would be missing from the list's estimates of its item offsets. */
function CardSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

export function RouteList({ timetable, query, pages, sorting }: RouteListProps): ReactNode {
  const { t } = useLocale();
  const { routes, moreRoutes } = pages;
  const { sortOrder } = sorting;
  const { delays, alerts } = useDelays(routes);
  const openRoute = useOpenRoute(timetable, query);
  const opensAtEnd = query.timeMode === 'arrival' && sortOrder === 'departure';
  const positionProps = useListPosition<ListItem>(routes, sortOrder, opensAtEnd);

  const hasPainted = useHasPainted();
  const lastRoutes = useMemo(
    () => (hasPainted ? listLastRoutes(timetable, query, routes) : []),
    [hasPainted, timetable, query, routes],
  );
  const firstArrival = useMemo(
    () => findFirstArrival(timetable, query, routes, delays),
    [timetable, query, routes, delays],
  );
  const unpublishedMode = query.modes.find((mode) => !isDateCovered(timetable, mode, query.date));

  function getTag(route: Route): RouteTag | undefined {
    if (lastRoutes.some(({ key }) => key === route.key)) return 'last';
    return route === firstArrival ? 'earliest' : undefined;
  }

  function loadPage(direction: PageDirection): void {
    if (!pages.loadPage(direction)) showToast('error', t(`results.noPage.${direction}`));
  }

  return (
    <FlatList<ListItem>
      {...positionProps}
      data={[
        ...sortRoutes(routes, sortOrder),
        'controls',
        ...sortRoutes(moreRoutes ?? [], sortOrder),
      ]}
      keyExtractor={(item) => (item === 'controls' ? item : item.key)}
      renderItem={({ item }) =>
        item === 'controls' ? (
          <PagingControls pages={pages} onLoadPage={loadPage} />
        ) : (
          <RouteCard
            timetable={timetable}
            route={item}
            referenceDate={query.date}
            delays={delays}
            tag={getTag(item)}
            onPress={openRoute}
          />
        )
      }
      ListHeaderComponent={
        <Column gap="sm">
          <SearchNotices timetable={timetable} query={query} alerts={alerts} />
          {unpublishedMode && (
            <Notice
              icon={CalendarX}
              message={t('results.partlyPublished', {
                operator: t(`rail.operator.${unpublishedMode}`),
              })}
            />
          )}
          <RouteHighlights routes={routes} {...sorting} />
        </Column>
      }
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={CardSeparator}
      ListFooterComponent={AdBanner}
      // Cards vary in height, so reaching the end needs all of them laid out.
      initialNumToRender={opensAtEnd ? routes.length + 1 : FIRST_SCREEN_CARD_COUNT}
      contentContainerStyle={useStackContentStyle()}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: CARD_GAP },
  separator: { height: CARD_GAP },
});
