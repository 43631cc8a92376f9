import { useCallback } from 'react';

import { useLocale } from '../i18n';
import { useServices } from '../services';

type ConfirmationName =
  'deleteTrip' | 'deleteBooking' | 'clearHistory' | 'discardBooking' | 'openApp';

/** Returns a function that asks one of the app's confirmation questions in a native alert. */
export function useConfirmation(): (name: ConfirmationName, subject?: string) => Promise<boolean> {
  const { t } = useLocale();
  const { requestConfirmation } = useServices();

  return useCallback(
    (name, subject) =>
      requestConfirmation({
        title: t(`confirmations.${name}.title`, { subject }),
        message: t(`confirmations.${name}.message`, { subject }),
        confirmLabel: t(`confirmations.${name}.action`),
        cancelLabel: t('common.cancel'),
        isDestructive: name !== 'openApp',
      }),
    [requestConfirmation, t],
  );
}
