import { toTaiwanDate } from '@twinrail/planner';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, LeaderRow, Text, TimeRange } from '../../components';
import { computeJourneyTotals, type Journey } from '../../domain/journey';
import { joinDetails, joinSpokenDetails, useLocale } from '../../i18n';
import { useIsNarrow } from '../../theme';
import { RouteMap } from './RouteMap';

const MIN_WIDTH_FOR_SIDE_MAP = 310;

export function JourneySummary({ journey }: { journey: Journey }): ReactNode {
  const { t, formatDuration, formatSpokenDuration, formatFare, formatSpokenFare, formatTransfers } =
    useLocale();
  const isStacked = useIsNarrow(MIN_WIDTH_FOR_SIDE_MAP);
  const { depAt, arrAt, totalMinutes, waitMinutes, transferCount, totalFareNtd } =
    computeJourneyTotals(journey);
  const rideMinutes = totalMinutes - waitMinutes;
  const transfers = formatTransfers(transferCount);

  return (
    <Card style={!isStacked && styles.sideBySide}>
      <Column fill={!isStacked} gap="xs" style={styles.totals}>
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
      <RouteMap journey={journey} />
    </Card>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' }, totals: { padding: 14 } });
