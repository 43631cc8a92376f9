import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useMemo, type ReactNode } from 'react';

import { useLocale } from '../../i18n';
import type { StackScreenProps } from '../../navigation';
import { findTripOfJourney } from '../trips/trip';
import { useTripStore } from '../trips/tripStore';
import { useSaveTrip } from '../trips/useTripActions';
import { JourneyHeader } from './JourneyHeader';
import { JourneyView } from './JourneyView';

export function RouteDetailScreen({ route }: StackScreenProps<'RouteDetail'>): ReactNode {
  const { t } = useLocale();
  const { journey } = route.params;
  const saveTrip = useSaveTrip();
  const trips = useTripStore((state) => state.records);
  const trip = useMemo(() => findTripOfJourney(trips, journey), [trips, journey]);
  const label = t(trip ? 'route.saved' : 'route.save');

  return (
    <>
      <JourneyHeader
        journey={trip ?? journey}
        action={{
          icon: trip ? BookmarkCheck : Bookmark,
          label,
          button: { label, variant: trip ? 'outlined' : 'filled' },
          onPress: () => void saveTrip(journey),
        }}
      />
      <JourneyView journey={trip ?? journey} trip={trip} />
    </>
  );
}
