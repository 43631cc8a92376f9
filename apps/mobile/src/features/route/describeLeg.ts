import type { IsoDate } from '@twinrail/planner';

import { getAlightStop, getBoardStop } from '../../domain/journey';
import { joinSpokenDetails, type Locale } from '../../i18n';
import { describeStatus } from '../delays/describeStatus';
import type { TrackedLeg } from './trackJourney';

/** A leg as one sentence with full units, for screen readers. */
export function describeLeg(
  locale: Locale,
  { leg, status }: TrackedLeg,
  travelDate: IsoDate,
): string {
  const { t, formatStation, formatSpokenTime } = locale;
  return joinSpokenDetails(
    locale.formatTrainWithType(leg),
    t('route.spoken.board', {
      station: formatStation(getBoardStop(leg)),
      time: formatSpokenTime(leg.depAt, travelDate),
    }),
    status.platform !== null && t('rail.platform', { platform: status.platform }),
    t('route.spoken.alight', {
      station: formatStation(getAlightStop(leg)),
      time: formatSpokenTime(leg.arrAt, travelDate),
    }),
    describeStatus(locale, status)?.spokenText,
    locale.formatSpokenFare(leg.fareNtd),
  );
}
