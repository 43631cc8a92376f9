import {
  explainEmptyResult,
  toInstant,
  toTaiwanDate,
  type EmptyResultCause,
  type RouteQuery,
  type Timetable,
} from '@twinrail/planner';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MoonStar from 'lucide-react-native/icons/moon-star';
import RouteOff from 'lucide-react-native/icons/route-off';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Column, EmptyState, useStackContentStyle } from '../../components';
import { useLocale } from '../../i18n';
import { useOpenScreen, useStackNavigation } from '../../navigation';
import { useNow } from '../../services';
import { useDelays } from '../delays/useDelays';
import { TimetablePlaceholder } from '../timetable/TimetablePlaceholder';
import { useTimetableStore } from '../timetable/timetableStore';
import { formatEmptyMessage, formatEmptyTitle } from './describeEmptyResult';
import { findRouteAfterWindow } from './findRouteAfterWindow';
import { NextRouteOffer } from './NextRouteOffer';
import { relaxQuery } from './relaxQuery';
import { SearchNotices } from './SearchNotices';

const CAUSE_ICONS: Record<EmptyResultCause['kind'], LucideIcon> = {
  dateNotPublished: CalendarX,
  stationNotServed: MapPinOff,
  excludedByOptions: SlidersHorizontal,
  nothingThroughVia: Shuffle,
  noMoreTrains: MoonStar,
  outsideWindow: Clock,
  tooManyTransfers: RouteOff,
};

/** The causes that may not hold at a later time. */
const TIME_DEPENDENT_CAUSES: EmptyResultCause['kind'][] = [
  'noMoreTrains',
  'outsideWindow',
  'tooManyTransfers',
];

export function EmptyResults({
  timetable,
  query,
}: {
  timetable: Timetable;
  query: RouteQuery;
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useStackNavigation();
  const openScreen = useOpenScreen();
  const contentStyle = useStackContentStyle();
  const today = toTaiwanDate(useNow());
  const queryAt = toInstant(query.date, query.time);
  const { delays, alerts } = useDelays([{ depAt: queryAt, arrAt: queryAt }]);
  const isRefreshPending = useTimetableStore(
    ({ refreshProgress, refreshFailure }) =>
      refreshProgress !== null || (refreshFailure !== null && refreshFailure !== 'storageFull'),
  );

  const { cause, message, nextRoute } = useMemo(() => {
    const cause = explainEmptyResult(timetable, query);
    return {
      cause,
      message: formatEmptyMessage(locale, { timetable, query, cause }),
      nextRoute: TIME_DEPENDENT_CAUSES.includes(cause.kind)
        ? findRouteAfterWindow(timetable, query)
        : undefined,
    };
  }, [locale, timetable, query]);

  // The date may be published by now: only a current timetable can tell.
  if (cause.kind === 'dateNotPublished' && isRefreshPending) {
    return (
      <ScrollView contentContainerStyle={contentStyle}>
        <TimetablePlaceholder />
      </ScrollView>
    );
  }

  const relaxation = relaxQuery(query, cause);
  const action = relaxation
    ? {
        label: t(`results.relax.${relaxation.restriction}`),
        onPress: () => openScreen('Results', { query: relaxation.query }),
      }
    : { label: t('results.changeSearch'), onPress: () => navigation.goBack() };

  return (
    <ScrollView contentContainerStyle={contentStyle}>
      <Column gap="sm">
        <SearchNotices timetable={timetable} query={query} alerts={alerts} />
      </Column>
      <EmptyState
        icon={CAUSE_ICONS[cause.kind]}
        title={formatEmptyTitle(locale, { timetable, query, cause }, today)}
        message={message}
        action={nextRoute ? undefined : action}
      />
      {nextRoute && (
        <NextRouteOffer timetable={timetable} query={query} route={nextRoute} delays={delays} />
      )}
    </ScrollView>
  );
}
