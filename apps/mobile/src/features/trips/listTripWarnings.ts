import type { Locale } from '../../i18n';
import { describeStatus } from '../delays/describeStatus';
import type { TrackedLeg } from '../route/trackJourney';

export interface TripWarning {
  text: string;
  spokenText: string;
  tone: 'danger' | 'info';
}

/** The first problem, the longest delay and any retiming of `trackedLegs`. */
export function listTripWarnings(
  locale: Locale,
  trackedLegs: readonly TrackedLeg[],
): TripWarning[] {
  const warnings: TripWarning[] = [];

  const problem = trackedLegs.find((trackedLeg) => trackedLeg.problem)?.problem;
  if (problem) {
    const text = locale.t(`route.problem.${problem}.title`);
    warnings.push({ text, spokenText: text, tone: 'danger' });
  }

  const delayMinutes = Math.max(0, ...trackedLegs.map(({ status }) => status.delayMinutes ?? 0));
  const delay = delayMinutes > 0 && describeStatus(locale, { delayMinutes, isCancelled: false });
  if (delay) warnings.push({ text: delay.text, spokenText: delay.spokenText, tone: 'danger' });

  if (trackedLegs.some(({ leg }) => leg.timetableChange?.isRemoved === false)) {
    const text = locale.t('route.retimed.title');
    warnings.push({ text, spokenText: text, tone: 'info' });
  }
  return warnings;
}
