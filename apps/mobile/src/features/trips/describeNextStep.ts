import { toTaiwanTime } from '@twinrail/planner';

import { getBoardStop } from '../../domain/journey';
import type { Locale } from '../../i18n';
import type { TripLegReference } from './trip';

/** What the rider does after getting off a leg. */
export function describeNextStep(
  { t, formatStation, formatTrain }: Locale,
  { trip, legIndex }: TripLegReference,
): string {
  const nextLeg = trip.legs[legIndex + 1];
  if (!nextLeg) {
    return trip.finalWalkMinutes === null
      ? t('trips.nextStep.arrive')
      : t('trips.nextStep.walkToEnd', { station: formatStation(trip.to) });
  }
  return t(nextLeg.walkMinutes === null ? 'trips.nextStep.change' : 'trips.nextStep.walk', {
    station: formatStation(getBoardStop(nextLeg)),
    time: toTaiwanTime(nextLeg.depAt),
    train: formatTrain(nextLeg),
  });
}
