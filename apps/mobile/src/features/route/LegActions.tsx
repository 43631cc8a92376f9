import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../components';
import { useLocale } from '../../i18n';
import { useOpenScreen, type LegParams } from '../../navigation';
import { useNow } from '../../services';
import { SPACING } from '../../theme';
import { useAlarmIndicator } from '../alarms/useAlarmIndicator';
import { listLegBookings } from '../bookings/bookingRecord';
import { useBookingStore } from '../bookings/bookingStore';
import type { LegStatus } from '../delays/delayIndex';

interface LegActionsProps extends LegParams {
  status: LegStatus;
  onAlarmPress: () => void;
}

export function LegActions({ leg, legId, status, onAlarmPress }: LegActionsProps): ReactNode {
  const { t, formatTrainWithType } = useLocale();
  const now = useNow();
  const openScreen = useOpenScreen();
  const bookings = listLegBookings(
    useBookingStore((state) => state.records),
    leg,
    legId,
  );
  const alarm = useAlarmIndicator(legId);

  const canBook = leg.trainType.isBookable && !status.isCancelled && status.expectedDepAt >= now;
  // An alarm on a cancelled train keeps its button, so that the rider can switch it off.
  const hasAlarmButton =
    status.expectedArrAt > now && (!status.isCancelled || alarm.status !== 'off');
  const buttonProps = {
    variant: 'outlined',
    size: 'compact',
    // Every leg has the same labels, so the hint names the train.
    accessibilityHint: formatTrainWithType(leg),
  } as const;

  return (
    <Row wrap lineGap={SPACING.sm} style={styles.actions}>
      {bookings.map(({ id, code }) => (
        <Button
          key={id}
          {...buttonProps}
          icon={Ticket}
          label={code}
          aria-label={`${t('bookings.code')}: ${code}`}
          onPress={() => openScreen('BookingForm', { bookingId: id })}
        />
      ))}
      {canBook && bookings.length === 0 && (
        <Button
          {...buttonProps}
          icon={Ticket}
          label={t('route.book')}
          onPress={() => openScreen('Booking', { leg, legId })}
        />
      )}
      {hasAlarmButton && (
        <Button
          {...buttonProps}
          icon={alarm.icon}
          label={alarm.label}
          color={alarm.color}
          onPress={onAlarmPress}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { paddingBottom: SPACING.sm } });
