import { useEffect } from 'react';

import { useStackNavigation } from '../../navigation';
import { useServices } from '../../services';
import { findTripLeg } from '../trips/trip';
import { loadTrips, useTripStore } from '../trips/tripStore';
import { markAlarmFired } from './alarmActions';

/** Records delivered alarms, and opens the trip of a tapped one. */
export function useAlarmEvents(): void {
  const { alarmScheduler, reportError } = useServices();
  const navigation = useStackNavigation();

  useEffect(
    () => alarmScheduler.onDelivered((legId) => void markAlarmFired(legId).catch(reportError)),
    [alarmScheduler, reportError],
  );

  useEffect(() => {
    async function openTrip(legId: string): Promise<void> {
      await loadTrips();
      const tripLeg = findTripLeg(useTripStore.getState().records, legId);
      if (tripLeg) navigation.navigate('TripDetail', { tripId: tripLeg.trip.id });
    }

    return alarmScheduler.onOpened((legId) => void openTrip(legId));
  }, [alarmScheduler, navigation]);
}
