import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../components';
import { useLocale } from '../../i18n';
import { useOpenScreen, type LegParams } from '../../navigation';
import { SPACING } from '../../theme';
import { useAlarmIndicator } from '../alarms/useAlarmIndicator';
import { listLegBookings } from '../bookings/bookingRecord';
import { useBookingStore } from '../bookings/bookingStore';

interface LegActionsProps extends LegParams {
  canBook: boolean;
  canSetAlarm: boolean;
  onAlarmPress: () => void;
}

export function LegActions({
  leg,
  legId,
  canBook,
  canSetAlarm,
  onAlarmPress,
}: LegActionsProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const bookings = listLegBookings(
    useBookingStore((state) => state.records),
    leg,
    legId,
  );
  const alarm = useAlarmIndicator(legId);
  const buttonProps = { variant: 'outlined', size: 'compact' } as const;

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
      {canBook && leg.trainType.isBookable && bookings.length === 0 && (
        <Button
          {...buttonProps}
          icon={Ticket}
          label={t('route.book')}
          onPress={() => openScreen('Booking', { leg, legId })}
        />
      )}
      {canSetAlarm && (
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
