import { toTaiwanTime } from '@twinrail/planner';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import {
  Badge,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
  TrainSequence,
  type TouchableProps,
} from '../../components';
import { computeJourneyTotals, getTravelDate } from '../../domain/journey';
import { formatDayOffset, joinDetails, joinSpokenDetails, useLocale } from '../../i18n';
import { createStyles, MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { listLegBookings } from '../bookings/bookingRecord';
import { useBookingStore } from '../bookings/bookingStore';
import { describeRoute } from '../results/describeRoute';
import type { TrackedLeg } from '../route/trackJourney';
import { listTripWarnings } from './listTripWarnings';
import type { Trip } from './trip';
import { TripWarnings } from './TripWarnings';

interface TripSummaryProps extends TouchableProps {
  trip: Trip;
  trackedLegs: TrackedLeg[];
  isPast: boolean;
}

export function TripSummary({
  trip,
  trackedLegs,
  isPast,
  ...touchableProps
}: TripSummaryProps): ReactNode {
  const locale = useLocale();
  const { t, formatDate, formatEndpoints, formatFare, formatTransfers } = locale;
  const styles = useStyles();
  const isBooked = useBookingStore(({ records }) =>
    trip.legs.some((leg) => listLegBookings(records, leg, leg.id).length > 0),
  );
  const totals = computeJourneyTotals(trip);
  const { depAt, arrAt, transferCount, totalFareNtd } = totals;
  const date = getTravelDate(trip);
  const times = `${toTaiwanTime(depAt)} – ${toTaiwanTime(arrAt)}${formatDayOffset(arrAt, date)}`;
  const warnings = isPast ? [] : listTripWarnings(locale, trackedLegs);

  const spokenLabel = joinSpokenDetails(
    formatEndpoints(trip.from, trip.to),
    formatDate(date),
    describeRoute(locale, { ...totals, key: trip.id, legs: trip.legs }, date),
    isBooked && t('trips.booked'),
    ...warnings.map(({ spokenText }) => spokenText),
  );

  return (
    <Touchable {...touchableProps} aria-label={spokenLabel} style={styles.summary}>
      <Row gap="md">
        <Column align="center" justify="center" style={styles.date}>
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
        <TripWarnings warnings={warnings} />
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  summary: { gap: 10, paddingVertical: 14, paddingHorizontal: SPACING.lg },
  date: {
    alignSelf: 'stretch',
    minWidth: 46,
    paddingRight: SPACING.md,
    borderRightWidth: 1,
    borderColor: colors.surfaceMuted,
  },
}));
