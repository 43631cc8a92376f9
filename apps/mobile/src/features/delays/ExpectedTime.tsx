import { toTaiwanTime, type EpochMs } from '@twinrail/planner';
import type { ReactNode } from 'react';

import { Text, type TextProps } from '../../components';
import { addDelay, type StopStatus } from './delayIndex';

interface ExpectedTimeProps extends Pick<TextProps, 'variant' | 'color'> {
  scheduledAt: EpochMs;
  status: StopStatus;
}

/** The scheduled time or, for a late train, the expected time above the struck-out scheduled one. */
export function ExpectedTime({
  scheduledAt,
  status: { delayMinutes, isCancelled },
  variant,
  color,
}: ExpectedTimeProps): ReactNode {
  if (isCancelled || !delayMinutes) {
    return (
      <Text variant={variant} color={isCancelled ? 'textMuted' : color} isStruckOut={isCancelled}>
        {toTaiwanTime(scheduledAt)}
      </Text>
    );
  }
  return (
    <>
      <Text variant={variant} color="danger">
        {toTaiwanTime(addDelay(scheduledAt, delayMinutes))}
      </Text>
      <Text variant="secondary" color="textMuted" isStruckOut>
        {toTaiwanTime(scheduledAt)}
      </Text>
    </>
  );
}
