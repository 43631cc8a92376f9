import { useState, type ReactNode } from 'react';

import type { StackScreenProps } from '../../navigation';
import { AlarmSheet } from '../alarms/AlarmSheet';
import { useAlarmIndicator } from '../alarms/useAlarmIndicator';
import { findTripLeg } from '../trips/trip';
import { useTripStore } from '../trips/tripStore';
import { TrainStopsView } from './TrainStopsView';

/** The stops of a leg's train, with an alarm bell when the leg belongs to a saved trip. */
export function LegStopsScreen({ route: { params } }: StackScreenProps<'LegStops'>): ReactNode {
  const tripLeg = findTripLeg(
    useTripStore((state) => state.records),
    params.legId,
  );
  const { icon, label, color } = useAlarmIndicator(params.legId);
  const [isAlarmSheetOpen, setIsAlarmSheetOpen] = useState(false);
  const leg = tripLeg?.trip.legs[tripLeg.legIndex] ?? params.leg;

  return (
    <>
      <TrainStopsView
        train={leg}
        boardIndex={leg.boardIndex}
        alightIndex={leg.alightIndex}
        headerActions={
          tripLeg && [{ icon, label, color, onPress: () => setIsAlarmSheetOpen(true) }]
        }
      />
      {tripLeg && isAlarmSheetOpen && (
        <AlarmSheet {...tripLeg} onClose={() => setIsAlarmSheetOpen(false)} />
      )}
    </>
  );
}
