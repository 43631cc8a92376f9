import { getElement, toTaiwanTime } from '@twinrail/planner';

import { getAlightStop } from '../../domain/journey';
import { getCurrentLocale } from '../../i18n';
import type { AlarmContent } from '../../services';
import { describeNextStep } from '../trips/describeNextStep';
import type { TripLegReference } from '../trips/trip';

/** Gives the arrival as a clock time, which stays true however late the rider reads it. */
export function createAlarmContent(tripLeg: TripLegReference): AlarmContent {
  const locale = getCurrentLocale();
  const leg = getElement(tripLeg.trip.legs, tripLeg.legIndex);
  return {
    title: locale.t('alarms.notificationTitle', {
      station: locale.formatStation(getAlightStop(leg)),
      time: toTaiwanTime(leg.arrAt),
    }),
    body: describeNextStep(locale, tripLeg),
  };
}
