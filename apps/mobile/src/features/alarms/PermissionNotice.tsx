import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Notice } from '../../components';
import { useLocale } from '../../i18n';
import { useServices } from '../../services';
import { useDeliveryStore } from './alarmStore';

/** Explains a missing permission and leads to its system setting. */
export function PermissionNotice(): ReactNode {
  const { t } = useLocale();
  const { alarmScheduler, reportError } = useServices();
  const permission = useDeliveryStore((state) => state.permission);
  if (permission === 'granted' || permission === 'undetermined') return null;

  return (
    <Notice
      tone="danger"
      icon={BellOff}
      title={t(`alarms.${permission}.title`)}
      message={t(`alarms.${permission}.message`)}
      action={{
        label: t('common.openSettings'),
        onPress: () => void alarmScheduler.openSettings(permission).catch(reportError),
      }}
    />
  );
}
