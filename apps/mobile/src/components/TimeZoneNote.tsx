import { TAIWAN_UTC_OFFSET_MINUTES } from '@twinrail/planner';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import { useLocale } from '../i18n';
import { useNow, useServices } from '../services';
import { IconText } from './IconText';

/** Shown only when the device's zone differs from Taiwan's. */
export function TimeZoneNote(): ReactNode {
  const { t } = useLocale();
  const { clock } = useServices();
  const isTaiwanTime = clock.getUtcOffsetMinutes(useNow()) === TAIWAN_UTC_OFFSET_MINUTES;
  return isTaiwanTime ? null : <IconText icon={Globe}>{t('common.taiwanTime')}</IconText>;
}
