import { toTaiwanTime, type Route } from '@twinrail/planner';

import { joinDetails, joinSpokenDetails, type Locale } from '../../i18n';
import { describeStatus } from '../delays/describeStatus';
import type { RouteStatus } from './getRouteStatus';

/** Undefined when the times are as scheduled. No arrival is given past a connection at risk. */
function formatExpectedTimes({ t }: Locale, route: Route, status: RouteStatus): string | undefined {
  if (status.isCancelled) return undefined;

  const departure = toTaiwanTime(status.expectedDepAt);
  const departsLate = status.expectedDepAt !== route.depAt;
  if (status.isConnectionAtRisk) {
    return departsLate ? t('results.expectedDeparture', { departure }) : undefined;
  }

  return departsLate || status.expectedArrAt !== route.arrAt
    ? t('delays.expectedTimes', { departure, arrival: toTaiwanTime(status.expectedArrAt) })
    : undefined;
}

/** The line under a card's times. It names the affected train when there are several. */
export function describeRouteStatus(
  locale: Locale,
  route: Route,
  status: RouteStatus,
): { text: string; spokenText: string } {
  const trainName = route.transferCount > 0 && locale.formatTrain(status.affectedLeg);
  const description = describeStatus(locale, status);
  const expectedTimes = formatExpectedTimes(locale, route, status);
  return {
    text: joinDetails(trainName, description?.text, expectedTimes),
    spokenText: joinSpokenDetails(trainName, description?.spokenText, expectedTimes),
  };
}
