import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';

import { useLocale } from '../../i18n';
import type { StackScreenProps } from '../../navigation';
import { JourneyHeader } from '../route/JourneyHeader';
import { JourneyView } from '../route/JourneyView';
import { useTripStore } from './tripStore';
import { useDeleteTrip } from './useTripActions';

export function TripDetailScreen({ route, navigation }: StackScreenProps<'TripDetail'>): ReactNode {
  const { t } = useLocale();
  const deleteTrip = useDeleteTrip();
  const trip = useTripStore(({ records }) => records.find(({ id }) => id === route.params.tripId));

  useEffect(() => {
    if (!trip) navigation.popToTop();
  }, [trip, navigation]);

  if (!trip) return null;
  return (
    <>
      <JourneyHeader
        journey={trip}
        action={{
          icon: Trash,
          label: t('trips.delete'),
          color: 'danger',
          onPress: () => void deleteTrip(trip),
        }}
      />
      {/* A tapped notification can replace the trip while its alarm sheet is open. */}
      <JourneyView key={trip.id} journey={trip} trip={trip} />
    </>
  );
}
