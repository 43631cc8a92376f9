import { findQueryError, type RouteQuery, type SortOrder, type Timetable } from '@twinrail/planner';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState, StackHeader, useStackContentStyle } from '../../components';
import { useLocale } from '../../i18n';
import { usePlanAction, type StackScreenProps } from '../../navigation';
import { TimetablePlaceholder } from '../timetable/TimetablePlaceholder';
import { useTimetableStore } from '../timetable/timetableStore';
import { EmptyResults } from './EmptyResults';
import { ResultsHeader } from './ResultsHeader';
import { RouteList } from './RouteList';
import type { Sorting } from './SortSheet';
import { useRoutePages } from './useRoutePages';

interface ResultsProps {
  timetable: Timetable;
  query: RouteQuery;
  sorting: Sorting;
}

function Results({ timetable, query, sorting }: ResultsProps): ReactNode {
  const pages = useRoutePages(timetable, query);
  const hasRoutes = pages.routes.length > 0;

  return (
    <>
      <ResultsHeader
        timetable={timetable}
        query={query}
        sorting={hasRoutes ? sorting : undefined}
      />
      {hasRoutes ? (
        <RouteList timetable={timetable} query={query} pages={pages} sorting={sorting} />
      ) : (
        <EmptyResults timetable={timetable} query={query} />
      )}
    </>
  );
}

export function ResultsScreen({ route }: StackScreenProps<'Results'>): ReactNode {
  const { t } = useLocale();
  const { query } = route.params;
  const planAction = usePlanAction();
  const contentStyle = useStackContentStyle();
  const current = useTimetableStore((state) => state.current);
  const error = current && findQueryError(current.timetable, query);
  const [sortOrder, setSortOrder] = useState<SortOrder>('departure');

  if (current && !error) {
    // The key runs the search again for a refreshed timetable, in the same sort order.
    return (
      <Results
        key={current.snapshot.version}
        timetable={current.timetable}
        query={query}
        sorting={{ sortOrder, onSort: setSortOrder }}
      />
    );
  }

  return (
    <ScrollView contentContainerStyle={contentStyle}>
      <StackHeader title={t('results.title')} />
      {error ? (
        <EmptyState
          icon={MapPinOff}
          title={t('results.invalidSearch')}
          message={t(`plan.error.${error}`)}
          action={planAction}
        />
      ) : (
        <TimetablePlaceholder />
      )}
    </ScrollView>
  );
}
