import { countMinutesBetween, toTaiwanTime, type EpochMs } from '@twinrail/planner';

import { getAlightStop, getBoardStop } from '../../domain/journey';
import type { Locale } from '../../i18n';
import { addDelay } from '../delays/delayIndex';
import type { JourneyPosition, TrackedLeg } from '../route/trackJourney';
import { getLegProgress } from './getLegProgress';

interface CurrentStep {
  instruction: string;
  station: string;
  platform: string | null;
  /** The scheduled time and, for a late train, the expected one. */
  times: string[];
  remainingMinutes: number;
}

/** Where and when the rider boards a leg or, once on board, gets off it. */
export function describeCurrentStep(
  { t, formatStation }: Locale,
  trackedLeg: TrackedLeg,
  phase: JourneyPosition['phase'],
  now: EpochMs,
): CurrentStep {
  const { leg, status } = trackedLeg;
  const isRiding = phase === 'riding';
  const platform = isRiding ? null : status.platform;
  const scheduledAt = isRiding ? leg.arrAt : leg.depAt;
  const expectedAt = addDelay(scheduledAt, status.delayMinutes);

  const times: string[] = [t('delays.scheduled', { time: toTaiwanTime(scheduledAt) })];
  if (expectedAt !== scheduledAt) {
    times.push(t('delays.expected', { time: toTaiwanTime(expectedAt) }));
  }

  return {
    instruction: isRiding
      ? t('trips.active.alight', { count: getLegProgress(trackedLeg, now).remainingStopCount })
      : t('trips.active.board'),
    station: formatStation(isRiding ? getAlightStop(leg) : getBoardStop(leg)),
    platform: platform === null ? null : t('rail.platform', { platform }),
    times,
    remainingMinutes: countMinutesBetween(now, expectedAt),
  };
}
