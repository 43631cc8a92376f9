import { getStation, type RouteQuery, type Timetable } from '@twinrail/planner';
import SortIcon from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useState, type ReactNode } from 'react';

import { StackHeader, type HeaderAction } from '../../components';
import { joinDetails, useLocale } from '../../i18n';
import { SortSheet, type Sorting } from './SortSheet';

interface ResultsHeaderProps {
  timetable: Timetable;
  query: RouteQuery;
  /** Undefined when there is nothing to sort. */
  sorting: Sorting | undefined;
}

export function ResultsHeader({ timetable, query, sorting }: ResultsHeaderProps): ReactNode {
  const { t, formatDate, formatEndpointsTitle } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const sortAction: HeaderAction | undefined = sorting && {
    icon: SortIcon,
    label: `${t('results.sort')}: ${t(`results.sortOrder.${sorting.sortOrder}`)}`,
    button: { variant: 'outlined', label: t(`results.sortLabel.${sorting.sortOrder}`) },
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      <StackHeader
        title={formatEndpointsTitle(
          getStation(timetable, query.fromId),
          getStation(timetable, query.toId),
        )}
        subtitle={joinDetails(
          formatDate(query.date),
          t(`results.timeMode.${query.timeMode}`, { time: query.time }),
        )}
        actions={sortAction && [sortAction]}
      />
      {sorting && isSheetOpen && <SortSheet {...sorting} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
