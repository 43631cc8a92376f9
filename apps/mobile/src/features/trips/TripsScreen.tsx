import { groupBy } from 'es-toolkit/array/groupBy';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  RecordList,
  SegmentedControl,
  TabScreen,
  type RecordSection,
} from '../../components';
import { getTravelDate } from '../../domain/journey';
import { useLocale, type Locale } from '../../i18n';
import { usePlanAction } from '../../navigation';
import { useNow } from '../../services';
import { SPACING } from '../../theme';
import { useDelays } from '../delays/useDelays';
import { groupTrips } from './groupTrips';
import type { Trip } from './trip';
import { TripCard } from './TripCard';
import { loadTrips, useTripStore } from './tripStore';

const PERIODS = ['upcoming', 'past'] as const;

function groupByMonth({ formatDate }: Locale, trips: Trip[]): RecordSection<Trip>[] {
  const tripsByMonth = groupBy(trips, (trip) => getTravelDate(trip).slice(0, 'YYYY-MM'.length));
  return Object.entries(tripsByMonth).map(([month, data]) => ({
    key: month,
    title: formatDate(`${month}-01`, 'month'),
    data,
  }));
}

export function TripsScreen(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  const planAction = usePlanAction();
  const storeState = useTripStore();
  const trips = storeState.records;
  const { delays } = useDelays(trips.flatMap((trip) => trip.legs));
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');

  const sections = useMemo(() => {
    const { underWay, later, past } = groupTrips(trips, delays, now);
    if (period === 'past') return groupByMonth(locale, past);
    return [
      { key: 'underWay', title: locale.t('trips.underWay'), data: underWay },
      ...groupByMonth(locale, later),
    ];
  }, [trips, delays, now, period, locale]);

  return (
    <TabScreen title={t('tabs.Trips')}>
      <View style={styles.periods}>
        <SegmentedControl
          label={t('trips.period.label')}
          values={PERIODS}
          selectedValue={period}
          formatValue={(value) => t(`trips.period.${value}`)}
          onSelect={setPeriod}
        />
      </View>
      <RecordList
        key={period}
        storeState={storeState}
        onReload={loadTrips}
        sections={sections}
        renderItem={({ item }) => <TripCard trip={item} delays={delays} />}
        emptyState={
          <EmptyState
            icon={Briefcase}
            title={t(`trips.empty.${period}.title`)}
            message={t(`trips.empty.${period}.message`)}
            action={planAction}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
