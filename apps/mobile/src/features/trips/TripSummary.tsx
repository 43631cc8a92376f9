import { toTaiwanTime } from '@twinrail/planner';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Badge, Column, Icon, Row, Text, TrainSequence } from '../../components';
import { computeJourneyTotals, getTravelDate } from '../../domain/journey';
import { formatDayOffset, joinDetails, useLocale } from '../../i18n';
import { createStyles, MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { listLegBookings } from '../bookings/bookingRecord';
import { useBookingStore } from '../bookings/bookingStore';
import type { TrackedLeg } from '../route/trackJourney';
import type { Trip } from './trip';
import { TripWarnings } from './TripWarnings';

interface TripSummaryProps {
  trip: Trip;
  trackedLegs: TrackedLeg[];
  isPast: boolean;
}

export function TripSummary({ trip, trackedLegs, isPast }: TripSummaryProps): ReactNode {
  const { t, formatDate, formatEndpoints, formatFare, formatTransfers } = useLocale();
  const styles = useStyles();
  const isBooked = useBookingStore(({ records }) =>
    trip.legs.some((leg) => listLegBookings(records, leg, leg.id).length > 0),
  );
  const { depAt, arrAt, transferCount, totalFareNtd } = computeJourneyTotals(trip);
  const date = getTravelDate(trip);
  const times = `${toTaiwanTime(depAt)} – ${toTaiwanTime(arrAt)}${formatDayOffset(arrAt, date)}`;

  return (
    <Column gap={10} style={styles.summary}>
      <Row gap="md">
        <Column aria-label={formatDate(date)} align="center" justify="center" style={styles.date}>
          <Text variant="badge" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatDate(date, 'weekday').toUpperCase()}
          </Text>
          <Text variant="time" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatDate(date, 'day')}
          </Text>
        </Column>
        <Column fill gap={2}>
          <Text variant="name">{formatEndpoints(trip.from, trip.to)}</Text>
          <Text variant="secondary" color="textMuted">
            {joinDetails(times, formatTransfers(transferCount), formatFare(totalFareNtd))}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Row>
      <Row wrap gap="xs">
        <TrainSequence trains={trip.legs} isMuted={isPast} />
        {isBooked && (
          <Badge icon={Check} tone={isPast ? 'neutral' : 'success'} label={t('trips.booked')} />
        )}
        {!isPast && <TripWarnings trackedLegs={trackedLegs} />}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  summary: { paddingVertical: 14, paddingHorizontal: SPACING.lg },
  date: {
    alignSelf: 'stretch',
    minWidth: 46,
    paddingRight: SPACING.md,
    borderRightWidth: 1,
    borderColor: colors.surfaceMuted,
  },
}));
