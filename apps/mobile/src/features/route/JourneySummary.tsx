import { toTaiwanDate } from '@twinrail/planner';
import type { ReactNode } from 'react';

import { Column, LeaderRow, Text, TimeRange } from '../../components';
import { computeJourneyTotals, type Journey } from '../../domain/journey';
import { joinDetails, joinSpokenDetails, useLocale } from '../../i18n';
import { MapCard } from '../map/MapCard';
import { RouteMap } from '../map/RouteMap';

export function JourneySummary({ journey }: { journey: Journey }): ReactNode {
  const { t, formatDuration, formatSpokenDuration, formatFare, formatSpokenFare, formatTransfers } =
    useLocale();
  const { depAt, arrAt, totalMinutes, waitMinutes, transferCount, totalFareNtd } =
    computeJourneyTotals(journey);
  const rideMinutes = totalMinutes - waitMinutes;
  const transfers = formatTransfers(transferCount);

  return (
    <MapCard map={<RouteMap journey={journey} />}>
      <Column gap="xs">
        <TimeRange depAt={depAt} arrAt={arrAt} referenceDate={toTaiwanDate(depAt)} />
        <Text
          color="textMuted"
          aria-label={joinSpokenDetails(formatSpokenDuration(totalMinutes), transfers)}
        >
          {joinDetails(formatDuration(totalMinutes), transfers)}
        </Text>
        <LeaderRow
          label={t('route.riding')}
          value={formatDuration(rideMinutes)}
          spokenValue={formatSpokenDuration(rideMinutes)}
        />
        <LeaderRow
          label={t('route.waiting')}
          value={formatDuration(waitMinutes)}
          spokenValue={formatSpokenDuration(waitMinutes)}
        />
        <LeaderRow
          label={t('route.adultFare')}
          value={formatFare(totalFareNtd)}
          spokenValue={formatSpokenFare(totalFareNtd)}
        />
      </Column>
    </MapCard>
  );
}
