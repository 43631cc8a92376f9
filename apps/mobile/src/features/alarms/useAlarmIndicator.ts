import { toTaiwanTime } from '@twinrail/planner';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { useLocale } from '../../i18n';
import { useNow } from '../../services';
import type { ColorName } from '../../theme';
import { useDeliveryStore, useLegAlarm } from './alarmStore';

type AlarmStatus = 'off' | 'set' | 'atRisk' | 'fired';

interface AlarmIndicator {
  status: AlarmStatus;
  label: string;
  icon: LucideIcon;
  color: ColorName;
}

const APPEARANCES: Record<AlarmStatus, Pick<AlarmIndicator, 'icon' | 'color'>> = {
  off: { icon: Bell, color: 'primary' },
  set: { icon: BellRing, color: 'success' },
  atRisk: { icon: BellOff, color: 'danger' },
  fired: { icon: Bell, color: 'textMuted' },
};

/** How every screen shows a leg's alarm. It reads as set only when it will ring on time. */
export function useAlarmIndicator(legId: string | null): AlarmIndicator {
  const { t } = useLocale();
  const now = useNow();
  const alarm = useLegAlarm(legId);
  const { permission, refusedLegIds } = useDeliveryStore();

  function getStatus(): AlarmStatus {
    if (!alarm || alarm.state === 'cancelled') return 'off';
    if (alarm.state === 'fired' || alarm.fireAt <= now) return 'fired';
    return permission === 'granted' && !refusedLegIds.includes(alarm.legId) ? 'set' : 'atRisk';
  }

  const status = getStatus();
  const label = t(`alarms.status.${status}`, { time: toTaiwanTime(alarm?.fireAt ?? now) });
  return { status, label, ...APPEARANCES[status] };
}
