import { toTaiwanDate } from '@twinrail/planner';

import {
  computeJourneyTotals,
  getAlightStop,
  getBoardStop,
  type Journey,
} from '../../domain/journey';
import { joinDetails, type Locale } from '../../i18n';

export function formatShareText(locale: Locale, journey: Journey): string {
  const { formatStation, formatSpokenTime } = locale;
  const totals = computeJourneyTotals(journey);
  const date = toTaiwanDate(totals.depAt);

  const summary = [
    joinDetails(locale.formatEndpoints(journey.from, journey.to), locale.formatDate(date)),
    joinDetails(
      locale.formatDuration(totals.totalMinutes),
      locale.formatTransfers(totals.transferCount),
      locale.formatFare(totals.totalFareNtd),
    ),
  ];
  const legs = journey.legs.map((leg) => [
    locale.formatTrainWithType(leg),
    `${formatSpokenTime(leg.depAt, date)} ${formatStation(getBoardStop(leg))}`,
    `${formatSpokenTime(leg.arrAt, date)} ${formatStation(getAlightStop(leg))}`,
  ]);
  return [summary, ...legs].map((lines) => lines.join('\n')).join('\n\n');
}
