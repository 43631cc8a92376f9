import { getElement } from '@twinrail/planner';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import {
  Badge,
  Column,
  Icon,
  IconText,
  Row,
  Text,
  Touchable,
  TrainBadge,
  type TouchableProps,
} from '../../components';
import { getAlightStop } from '../../domain/journey';
import { joinDetails, joinSpokenDetails, useLocale } from '../../i18n';
import { useNow } from '../../services';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { useAlarmIndicator } from '../alarms/useAlarmIndicator';
import { listLegBookings } from '../bookings/bookingRecord';
import { useBookingStore } from '../bookings/bookingStore';
import { spellCode } from '../bookings/spellCode';
import type { JourneyPosition, TrackedLeg } from '../route/trackJourney';
import { describeCurrentStep } from './describeCurrentStep';
import { describeNextStep } from './describeNextStep';
import { getLegProgress } from './getLegProgress';
import { listTripWarnings } from './listTripWarnings';
import { ProgressTrack } from './ProgressTrack';
import type { Trip } from './trip';
import { TripWarnings } from './TripWarnings';

interface ActiveTripSummaryProps extends JourneyPosition, TouchableProps {
  trip: Trip;
  trackedLegs: TrackedLeg[];
}

/** The next thing to do on a trip under way, and how long until then. */
export function ActiveTripSummary({
  trip,
  trackedLegs,
  legIndex,
  phase,
  ...touchableProps
}: ActiveTripSummaryProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const now = useNow();
  const leg = getElement(trip.legs, legIndex);
  const trackedLeg = getElement(trackedLegs, legIndex);
  const alarm = useAlarmIndicator(leg.id);
  const bookings = listLegBookings(
    useBookingStore((state) => state.records),
    leg,
    leg.id,
  );

  const endpoints = locale.formatEndpoints(trip.from, trip.to);
  const legNumber =
    trip.legs.length > 1 &&
    t('trips.active.legNumber', { number: legIndex + 1, total: trip.legs.length });
  const warnings = listTripWarnings(locale, trackedLegs.slice(legIndex));
  const step = describeCurrentStep(locale, trackedLeg, phase, now);
  const alarmLabel = alarm.status === 'off' ? t('alarms.none') : alarm.label;
  const nextStep =
    phase === 'riding'
      ? describeNextStep(locale, { trip, legIndex })
      : t('trips.nextStep.ride', { station: locale.formatStation(getAlightStop(leg)) });

  const spokenLabel = joinSpokenDetails(
    endpoints,
    legNumber,
    locale.formatTrain(leg),
    ...warnings.map(({ spokenText }) => spokenText),
    step.instruction,
    step.station,
    step.platform,
    t('units.countdown', { duration: locale.formatSpokenDuration(step.remainingMinutes) }),
    ...step.times,
    alarmLabel,
    ...bookings.map(({ code }) => `${t('bookings.code')}: ${spellCode(code)}`),
    nextStep,
  );

  return (
    <Touchable {...touchableProps} aria-label={spokenLabel} style={styles.summary}>
      <Row wrap>
        <TrainBadge train={leg} />
        <Text variant="secondary" color="onActiveTripMuted">
          {joinDetails(endpoints, legNumber)}
        </Text>
        {step.platform !== null && <Badge label={step.platform} />}
        <TripWarnings warnings={warnings} />
      </Row>

      <Row wrap align="flex-end" justify="space-between">
        <Column style={styles.stepColumn}>
          <Text variant="secondary" color="onActiveTripMuted">
            {step.instruction}
          </Text>
          <Text variant="time" color="onActiveTrip">
            {step.station}
          </Text>
        </Column>
        <Column align="flex-end" style={[styles.stepColumn, styles.countdown]}>
          {step.times.map((time) => (
            <Text key={time} variant="secondary" color="onActiveTripMuted">
              {time}
            </Text>
          ))}
          <Text variant="time" color="onActiveTrip">
            {locale.formatDuration(step.remainingMinutes)}
          </Text>
        </Column>
      </Row>

      <ProgressTrack {...getLegProgress(trackedLeg, now)} />

      <Row wrap justify="space-between">
        {alarm.status === 'atRisk' ? (
          <Badge tone="danger" icon={alarm.icon} label={alarmLabel} />
        ) : (
          <IconText icon={alarm.icon} color="onActiveTripMuted">
            {alarmLabel}
          </IconText>
        )}
        {bookings.map(({ id, code }) => (
          <IconText key={id} icon={Ticket} color="onActiveTripMuted">
            {code}
          </IconText>
        ))}
      </Row>

      <Row style={styles.nextStep}>
        <Icon icon={CornerDownRight} size={17} color="onActiveTrip" />
        <Text color="onActiveTrip">{nextStep}</Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  summary: { gap: SPACING.md, padding: SPACING.lg, backgroundColor: colors.activeTrip },
  stepColumn: { maxWidth: '100%' },
  countdown: { marginLeft: 'auto' },
  nextStep: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.compact,
    backgroundColor: colors.activeTripSurface,
  },
}));
