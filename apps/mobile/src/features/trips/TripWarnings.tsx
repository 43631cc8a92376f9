import type { ReactNode } from 'react';

import { Badge } from '../../components';
import { useLocale } from '../../i18n';
import type { TrackedLeg } from '../route/trackJourney';

/** Badges for the first problem, the longest delay and any retiming of `trackedLegs`. */
export function TripWarnings({ trackedLegs }: { trackedLegs: readonly TrackedLeg[] }): ReactNode {
  const { t, formatDuration } = useLocale();
  const problem = trackedLegs.find((trackedLeg) => trackedLeg.problem)?.problem;
  const delayMinutes = Math.max(0, ...trackedLegs.map(({ status }) => status.delayMinutes ?? 0));
  const isRetimed = trackedLegs.some(({ leg }) => leg.timetableChange?.isRemoved === false);

  return (
    <>
      {problem && <Badge tone="danger" label={t(`route.problem.${problem}.title`)} />}
      {delayMinutes > 0 && (
        <Badge tone="danger" label={t('delays.late', { duration: formatDuration(delayMinutes) })} />
      )}
      {isRetimed && <Badge tone="info" label={t('route.retimed.title')} />}
    </>
  );
}
