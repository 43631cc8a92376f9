import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';

import { EmptyState, LoadingState, showToast } from '../../components';
import { useLocale } from '../../i18n';
import { useServices } from '../../services';
import { refreshTimetable, useTimetableStore } from '../timetable/timetableStore';

/** Replaces the columns when there is no live data and the cached timetable lacks today. */
export function OutdatedBoard(): ReactNode {
  const { t } = useLocale();
  const services = useServices();
  const isRefreshing = useTimetableStore((state) => state.refreshProgress !== null);

  async function updateTimetable(): Promise<void> {
    await refreshTimetable(services);
    const { refreshFailure } = useTimetableStore.getState();
    if (refreshFailure) showToast('error', t(`timetable.failure.${refreshFailure}`));
  }

  if (isRefreshing) return <LoadingState message={t('timetable.downloading')} />;
  return (
    <EmptyState
      icon={CalendarX}
      title={t('live.outdated.title')}
      message={t('live.outdated.message')}
      action={{ label: t('settings.timetable.refresh'), onPress: () => void updateTimetable() }}
    />
  );
}
