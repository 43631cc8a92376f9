import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';

import { EmptyState, IconButton, RecordList, TabScreen } from '../../components';
import { useLocale } from '../../i18n';
import { useOpenScreen, usePlanAction } from '../../navigation';
import { useNow } from '../../services';
import { useDelays } from '../delays/useDelays';
import { BookingCard } from './BookingCard';
import { BookingMenu } from './BookingMenu';
import { getBookingState, type BookingRecord } from './bookingRecord';
import { loadBookings, useBookingStore } from './bookingStore';
import { groupBookings } from './groupBookings';

export function BookingsScreen(): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const openScreen = useOpenScreen();
  const planAction = usePlanAction();
  const storeState = useBookingStore();
  const { delays } = useDelays(storeState.records.flatMap(({ run }) => run ?? []));
  const [menuBooking, setMenuBooking] = useState<BookingRecord | null>(null);

  const { active, earlier } = groupBookings(storeState.records, delays, now);
  const addAction = {
    icon: Plus,
    label: t('bookings.add'),
    onPress: () => openScreen('BookingForm', undefined),
  };

  return (
    <TabScreen
      title={t('tabs.Bookings')}
      action={storeState.records.length > 0 && <IconButton isOutlined {...addAction} />}
    >
      <RecordList
        storeState={storeState}
        onReload={loadBookings}
        sections={[
          { key: 'active', data: active },
          { key: 'earlier', title: t('bookings.earlier'), data: earlier },
        ]}
        renderItem={({ item }) => (
          <BookingCard
            booking={item}
            state={getBookingState(item, delays, now)}
            onOpenMenu={setMenuBooking}
          />
        )}
        emptyState={
          <EmptyState
            icon={Ticket}
            title={t('bookings.empty.title')}
            message={t('bookings.empty.message')}
            action={planAction}
            secondaryAction={addAction}
          />
        }
      />
      {menuBooking && <BookingMenu booking={menuBooking} onClose={() => setMenuBooking(null)} />}
    </TabScreen>
  );
}
