import type { IsoDate, Route } from '@twinrail/planner';

import { joinSpokenDetails, type Locale } from '../../i18n';

/** A route card as one sentence with full units, for screen readers. */
export function describeRoute(locale: Locale, route: Route, referenceDate: IsoDate): string {
  const { t, formatSpokenDuration, formatSpokenTime } = locale;
  return joinSpokenDetails(
    t('rail.spoken.departs', { time: formatSpokenTime(route.depAt, referenceDate) }),
    t('rail.spoken.arrives', { time: formatSpokenTime(route.arrAt, referenceDate) }),
    t('rail.spoken.takes', { duration: formatSpokenDuration(route.totalMinutes) }),
    locale.formatTransfers(route.transferCount),
    route.transferCount > 0 &&
      t('rail.wait', { duration: formatSpokenDuration(route.waitMinutes) }),
    locale.formatSpokenFare(route.totalFareNtd),
    t('rail.spoken.byTrains', {
      trains: route.legs.map(locale.formatTrain).join(t('rail.spoken.then')),
    }),
  );
}
