import {
  explainEmptyResult,
  findNextRoute,
  toInstant,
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
import { useDelays } from '../delays/useDelays';
import { describeEmptyResult } from './describeEmptyResult';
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
  const queryAt = toInstant(query.date, query.time);
  const { delays, alerts } = useDelays([{ depAt: queryAt, arrAt: queryAt }]);

  const { cause, message, nextRoute } = useMemo(() => {
    const cause = explainEmptyResult(timetable, query);
    const isTimeCause = cause.kind === 'noMoreTrains' || cause.kind === 'outsideWindow';
    return {
      cause,
      message: describeEmptyResult(locale, timetable, query, cause),
      nextRoute: isTimeCause ? findNextRoute(timetable, query) : undefined,
    };
  }, [locale, timetable, query]);

  const relaxation = relaxQuery(query, cause);
  const action = relaxation
    ? {
        label: t(`results.relax.${relaxation.restriction}`),
        onPress: () => openScreen('Results', { query: relaxation.query }),
      }
    : { label: t('results.changeSearch'), onPress: () => navigation.goBack() };

  return (
    <ScrollView contentContainerStyle={useStackContentStyle()}>
      <Column gap="sm">
        <SearchNotices timetable={timetable} query={query} alerts={alerts} />
      </Column>
      <EmptyState
        icon={CAUSE_ICONS[cause.kind]}
        title={t(`results.empty.${cause.kind}.title`)}
        message={message}
        action={nextRoute ? undefined : action}
      />
      {nextRoute && (
        <NextRouteOffer timetable={timetable} query={query} route={nextRoute} delays={delays} />
      )}
    </ScrollView>
  );
}
