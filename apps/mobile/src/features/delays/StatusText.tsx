import type { ReactNode } from 'react';

import { Text } from '../../components';
import { useLocale } from '../../i18n';
import type { StopStatus } from './delayIndex';
import { describeStatus } from './describeStatus';

export function StatusText({
  status,
}: {
  status: Pick<StopStatus, 'delayMinutes' | 'isCancelled'>;
}): ReactNode {
  const description = describeStatus(useLocale(), status);
  return (
    description && (
      <Text variant="secondaryStrong" color={description.color}>
        {description.text}
      </Text>
    )
  );
}
