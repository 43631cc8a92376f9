import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import {
  Card,
  Divider,
  Icon,
  ListRow,
  reportWrite,
  Sheet,
  useConfirmation,
} from '../../components';
import { useLocale } from '../../i18n';
import { useOpenScreen } from '../../navigation';
import type { BookingRecord } from './bookingRecord';
import { deleteBooking, saveBooking } from './bookingStore';

export function BookingMenu({
  booking,
  onClose,
}: {
  booking: BookingRecord;
  onClose: () => void;
}): ReactNode {
  const { t, formatEndpoints } = useLocale();
  const openScreen = useOpenScreen();
  const confirm = useConfirmation();

  function editBooking(): void {
    onClose();
    openScreen('BookingForm', { bookingId: booking.id });
  }

  function setState(state: BookingRecord['state']): void {
    onClose();
    void reportWrite(saveBooking({ ...booking, state }));
  }

  async function confirmDeletion(): Promise<void> {
    if (!(await confirm('deleteBooking', booking.code))) return;
    onClose();
    await reportWrite(deleteBooking(booking), t('bookings.deleted'));
  }

  return (
    <Sheet
      title={formatEndpoints(booking.from, booking.to)}
      subtitle={booking.code}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      <Card>
        <ListRow
          leading={<Icon icon={Pencil} />}
          title={t('bookings.edit')}
          onPress={editBooking}
        />
        <Divider />
        {booking.state === 'cancelled' ? (
          <ListRow
            leading={<Icon icon={Undo} />}
            title={t('bookings.restore')}
            onPress={() => setState('active')}
          />
        ) : (
          <ListRow
            leading={<Icon icon={Ban} />}
            title={t('bookings.markCancelled')}
            subtitle={t('bookings.markCancelledHint')}
            onPress={() => setState('cancelled')}
          />
        )}
        <Divider />
        <ListRow
          leading={<Icon icon={Trash} color="danger" />}
          title={t('common.delete')}
          color="danger"
          onPress={() => void confirmDeletion()}
        />
      </Card>
    </Sheet>
  );
}
