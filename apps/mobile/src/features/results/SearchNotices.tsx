import { getStation, type RouteQuery, type Timetable } from '@twinrail/planner';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';

import type { ServiceAlert } from '../../api/generated';
import { useIsServerFailing } from '../../api/useConnectionState';
import { Notice, TimeZoneNote } from '../../components';
import { joinDetails, useLocale } from '../../i18n';
import { useOpenScreen } from '../../navigation';
import { ServiceAlerts } from '../delays/ServiceAlerts';
import { SampleTimetableTag, TimetableAgeNotice } from '../timetable/TimetableNotices';
import { findNearbyHighSpeed } from './findNearbyHighSpeed';

interface SearchNoticesProps {
  timetable: Timetable;
  query: RouteQuery;
  alerts: readonly ServiceAlert[];
}

/** Everything that qualifies a result: its timetable, alerts, active options and nearby stations. */
export function SearchNotices({ timetable, query, alerts }: SearchNoticesProps): ReactNode {
  const { t, formatDuration, formatName, formatStation } = useLocale();
  const openScreen = useOpenScreen();
  const isServerFailing = useIsServerFailing();

  const [firstMode, secondMode] = query.modes;
  const activeOptions = joinDetails(
    firstMode && !secondMode && t(`results.onlyMode.${firstMode}`),
    query.viaId !== null &&
      t('rail.via', { station: formatStation(getStation(timetable, query.viaId)) }),
    query.icCardOnly && query.modes.includes('TRA') && t('results.icCardOnly'),
    query.extraTransferMinutes > 0 &&
      t('results.extraTransferTime', { duration: formatDuration(query.extraTransferMinutes) }),
  );

  return (
    <>
      <SampleTimetableTag />
      <TimetableAgeNotice isServerFailing={isServerFailing} />
      <ServiceAlerts alerts={alerts} operators={query.modes} />
      {activeOptions !== '' && <Notice icon={SlidersHorizontal} message={activeOptions} />}
      {findNearbyHighSpeed(timetable, query).map((suggestion) => (
        <Notice
          key={suggestion.endpoint}
          tone="info"
          icon={TrainFront}
          message={t('results.nearbyHighSpeed.message', {
            name: formatName(suggestion.replacedStation),
            distance: suggestion.distanceKm.toFixed(1),
          })}
          action={{
            label: t(`results.nearbyHighSpeed.${suggestion.endpoint}`),
            onPress: () => openScreen('Results', { query: suggestion.query }),
          }}
        />
      ))}
      <TimeZoneNote />
    </>
  );
}
