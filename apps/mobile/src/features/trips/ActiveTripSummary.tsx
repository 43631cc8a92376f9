import { countMinutesBetween, getElement, toTaiwanTime } from '@twinrail/planner';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { Column, Icon, IconText, Row, Text, TrainBadge } from '../../components';
import { getAlightStop, getBoardStop } from '../../domain/journey';
import { joinDetails, useLocale } from '../../i18n';
import { useNow } from '../../services';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { useAlarmIndicator } from '../alarms/useAlarmIndicator';
import { listLegBookings } from '../bookings/bookingRecord';
import { useBookingStore } from '../bookings/bookingStore';
import { addDelay } from '../delays/delayIndex';
import type { JourneyPosition, TrackedLeg } from '../route/trackJourney';
import { describeNextStep } from './describeNextStep';
import { getLegProgress } from './getLegProgress';
import { ProgressTrack } from './ProgressTrack';
import type { Trip } from './trip';
import { TripWarnings } from './TripWarnings';

interface ActiveTripSummaryProps extends JourneyPosition {
  trip: Trip;
  trackedLegs: TrackedLeg[];
}

/** The next thing to do on a trip under way, and how long until then. */
export function ActiveTripSummary({
  trip,
  trackedLegs,
  legIndex,
  phase,
}: ActiveTripSummaryProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const now = useNow();
  const leg = getElement(trip.legs, legIndex);
  const trackedLeg = getElement(trackedLegs, legIndex);
  const { delayMinutes, platform } = trackedLeg.status;
  const alarm = useAlarmIndicator(leg.id);
  const bookings = listLegBookings(
    useBookingStore((state) => state.records),
    leg,
    leg.id,
  );

  const progress = getLegProgress(trackedLeg, now);
  const { instruction, stop, scheduledAt } =
    phase === 'riding'
      ? {
          instruction: t('trips.active.alight', { count: progress.remainingStopCount }),
          stop: getAlightStop(leg),
          scheduledAt: leg.arrAt,
        }
      : {
          instruction: joinDetails(
            t('trips.active.board'),
            platform !== null && t('rail.platform', { platform }),
          ),
          stop: getBoardStop(leg),
          scheduledAt: leg.depAt,
        };
  const expectedAt = addDelay(scheduledAt, delayMinutes);
  const remainingMinutes = countMinutesBetween(now, expectedAt);

  return (
    <Column gap="md" style={styles.summary}>
      <Row wrap>
        <TrainBadge train={leg} />
        <Text variant="secondary" color="onActiveTripMuted">
          {joinDetails(
            locale.formatEndpoints(trip.from, trip.to),
            trip.legs.length > 1 &&
              t('trips.active.legNumber', { number: legIndex + 1, total: trip.legs.length }),
          )}
        </Text>
        <TripWarnings trackedLegs={trackedLegs.slice(legIndex)} />
      </Row>

      <Column>
        <Row wrap justify="space-between">
          <Text variant="secondary" color="onActiveTripMuted">
            {instruction}
          </Text>
          <Text variant="secondary" color="onActiveTripMuted">
            {joinDetails(
              t('delays.scheduled', { time: toTaiwanTime(scheduledAt) }),
              expectedAt !== scheduledAt &&
                t('delays.expected', { time: toTaiwanTime(expectedAt) }),
            )}
          </Text>
        </Row>
        <Row wrap justify="space-between">
          <Text variant="time" color="onActiveTrip">
            {locale.formatStation(stop)}
          </Text>
          <Text
            variant="time"
            color="onActiveTrip"
            aria-label={locale.formatSpokenDuration(remainingMinutes)}
          >
            {locale.formatDuration(remainingMinutes)}
          </Text>
        </Row>
      </Column>

      <ProgressTrack {...progress} />

      <Row wrap justify="space-between">
        <IconText icon={alarm.icon} color="onActiveTripMuted">
          {alarm.status === 'off' ? t('alarms.none') : alarm.label}
        </IconText>
        {bookings.map(({ id, code }) => (
          <IconText key={id} icon={Ticket} color="onActiveTripMuted">
            {code}
          </IconText>
        ))}
      </Row>

      <Row style={styles.nextStep}>
        <Icon icon={CornerDownRight} size={17} color="onActiveTrip" />
        <Text color="onActiveTrip">{describeNextStep(locale, { trip, legIndex })}</Text>
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  summary: { padding: SPACING.lg, backgroundColor: colors.activeTrip },
  nextStep: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.compact,
    backgroundColor: colors.activeTripSurface,
  },
}));
