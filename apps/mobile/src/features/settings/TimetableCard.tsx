import { toTaiwanDate, toTaiwanTime } from '@twinrail/planner';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { Button, Card, Column, FieldError, LeaderRow, showToast } from '../../components';
import { useLocale } from '../../i18n';
import { useServices } from '../../services';
import { SampleTimetableTag } from '../timetable/TimetableNotices';
import { refreshTimetable, useTimetableStore } from '../timetable/timetableStore';

export function TimetableCard(): ReactNode {
  const { t, formatDate } = useLocale();
  const services = useServices();
  const { current, refreshProgress, refreshFailure } = useTimetableStore();
  const isRefreshing = refreshProgress !== null;

  async function updateTimetable(): Promise<void> {
    await refreshTimetable(services);
    if (useTimetableStore.getState().refreshFailure === null) {
      showToast('success', t('settings.timetable.upToDate'));
    }
  }

  return (
    <Card isPadded>
      <Column gap="md">
        <Column gap="xs">
          <LeaderRow
            label={t('settings.timetable.checkedAt')}
            value={
              current
                ? `${formatDate(toTaiwanDate(current.fetchedAt))} ${toTaiwanTime(current.fetchedAt)}`
                : t('settings.timetable.none')
            }
          />
          {current?.snapshot.operators.map(({ id, coveredDates }) => {
            const lastDate = coveredDates.at(-1);
            return (
              <LeaderRow
                key={id}
                label={t('settings.timetable.coveredUntil', { operator: t(`rail.operator.${id}`) })}
                value={lastDate ? formatDate(lastDate) : t('settings.timetable.none')}
              />
            );
          })}
        </Column>
        {refreshFailure && !isRefreshing && (
          <FieldError message={t(`timetable.failure.${refreshFailure}`)} />
        )}
        <Button
          variant="outlined"
          size="compact"
          icon={RefreshCw}
          label={t(isRefreshing ? 'settings.timetable.refreshing' : 'settings.timetable.refresh')}
          disabled={isRefreshing}
          onPress={() => void updateTimetable()}
        />
        <SampleTimetableTag />
      </Column>
    </Card>
  );
}
