import { getElement } from '@twinrail/planner';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, SwipeToDelete, useDeleteAction } from '../../components';
import { useLocale } from '../../i18n';
import { useOpenScreen } from '../../navigation';
import { useNow } from '../../services';
import type { DelayIndex } from '../delays/delayIndex';
import { findPosition, trackJourney } from '../route/trackJourney';
import { ActiveTripSummary } from './ActiveTripSummary';
import { getTripPhase } from './groupTrips';
import type { Trip } from './trip';
import { TripSummary } from './TripSummary';
import { useDeleteTrip } from './useTripActions';

export const TripCard = memo(function TripCard({
  trip,
  delays,
}: {
  trip: Trip;
  delays: DelayIndex;
}): ReactNode {
  const { formatEndpoints } = useLocale();
  const now = useNow();
  const openScreen = useOpenScreen();
  const deleteTrip = useDeleteTrip();
  const handleDelete = (): void => void deleteTrip(trip);
  const deleteAction = useDeleteAction(handleDelete);

  const trackedLegs = trackJourney(trip, delays, now);
  const phase = getTripPhase(trip, delays, now);
  const position = phase === 'underWay' ? findPosition(trackedLegs, now) : null;
  const hasCountdown = position && !getElement(trackedLegs, position.legIndex).status.isCancelled;
  const summaryProps = {
    ...deleteAction,
    trip,
    trackedLegs,
    onPress: () => openScreen('TripDetail', { tripId: trip.id }),
  };

  return (
    <Card style={styles.card}>
      <SwipeToDelete name={formatEndpoints(trip.from, trip.to)} onDelete={handleDelete}>
        {hasCountdown ? (
          <ActiveTripSummary {...summaryProps} {...position} />
        ) : (
          <TripSummary {...summaryProps} isPast={phase === 'past'} />
        )}
      </SwipeToDelete>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { marginBottom: 10 } });
