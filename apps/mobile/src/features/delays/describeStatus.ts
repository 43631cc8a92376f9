import type { Locale } from '../../i18n';
import type { ColorName } from '../../theme';
import type { StopStatus } from './delayIndex';

export interface StatusDescription {
  text: string;
  spokenText: string;
  color: ColorName;
}

/** Returns undefined for an unknown delay, which is never shown as on time. */
export function describeStatus(
  { t, formatDuration, formatSpokenDuration }: Locale,
  { delayMinutes, isCancelled }: Pick<StopStatus, 'delayMinutes' | 'isCancelled'>,
): StatusDescription | undefined {
  if (isCancelled) {
    return { text: t('delays.cancelled'), spokenText: t('delays.cancelled'), color: 'danger' };
  }
  if (delayMinutes === null) return undefined;
  if (delayMinutes === 0) {
    return { text: t('delays.onTime'), spokenText: t('delays.onTime'), color: 'success' };
  }
  return {
    text: t('delays.late', { duration: formatDuration(delayMinutes) }),
    spokenText: t('delays.late', { duration: formatSpokenDuration(delayMinutes) }),
    color: 'danger',
  };
}
