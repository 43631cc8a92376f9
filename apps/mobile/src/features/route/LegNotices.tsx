import { toTaiwanTime } from '@twinrail/planner';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice, type Action } from '../../components';
import { getBoardStop } from '../../domain/journey';
import { useLocale, type Locale } from '../../i18n';
import type { LegProblem, TrackedLeg } from './trackJourney';

function describeProblem(
  { t, formatTrain, formatStation }: Locale,
  { leg, expectedGapMinutes }: TrackedLeg,
  problem: LegProblem,
): string {
  const values = {
    train: formatTrain(leg),
    station: formatStation(getBoardStop(leg)),
    count: expectedGapMinutes ?? 0,
  };
  const isMissed = problem === 'connectionAtRisk' && values.count <= 0;
  return t(isMissed ? 'route.connectionMissed' : `route.problem.${problem}.message`, values);
}

interface LegNoticesProps {
  trackedLeg: TrackedLeg;
  rerouteAction: Action;
}

/** What has gone wrong with a leg, and how the timetable has retimed it. */
export function LegNotices({ trackedLeg, rerouteAction }: LegNoticesProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { leg, problem } = trackedLeg;
  const change = leg.timetableChange;

  return (
    <>
      {problem && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title={t(`route.problem.${problem}.title`)}
          message={describeProblem(locale, trackedLeg, problem)}
          action={rerouteAction}
        />
      )}
      {change && !change.isRemoved && (
        <Notice
          tone="info"
          icon={Clock}
          title={t('route.retimed.title')}
          message={t('route.retimed.message', {
            train: locale.formatTrain(leg),
            times: `${toTaiwanTime(leg.depAt)} → ${toTaiwanTime(leg.arrAt)}`,
            originalTimes: `${toTaiwanTime(change.originalDepAt)} → ${toTaiwanTime(change.originalArrAt)}`,
          })}
        />
      )}
    </>
  );
}
