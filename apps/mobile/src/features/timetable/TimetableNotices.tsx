import { toTaiwanDate } from '@twinrail/planner';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../api/useConnectionState';
import { Badge, Notice, Row } from '../../components';
import { joinDetails, useLocale } from '../../i18n';
import { useTimetableStore } from './timetableStore';

/** Gives the timetable's date whenever it cannot be confirmed as current. */
export function TimetableAgeNotice({
  isServerFailing = false,
}: {
  isServerFailing?: boolean;
}): ReactNode {
  const { t, formatDate } = useLocale();
  const isOnline = useIsOnline();
  const fetchedAt = useTimetableStore((state) => state.current?.fetchedAt);
  const failure = useTimetableStore((state) => state.refreshFailure);
  if (fetchedAt === undefined || (isOnline && !isServerFailing && failure === null)) return null;
  if (failure === 'storageFull') {
    return <Notice icon={TriangleAlert} message={t('timetable.failure.storageFull')} />;
  }

  const onlineCause = failure === 'unsupportedFormat' ? 'updateNeeded' : 'notUpdated';
  const date = formatDate(toTaiwanDate(fetchedAt), 'dayAndMonth');
  return (
    <Notice
      icon={CloudOff}
      message={joinDetails(
        t(`timetable.${isOnline ? onlineCause : 'offline'}`),
        t('timetable.asOf', { date }),
      )}
    />
  );
}

export function SampleTimetableTag(): ReactNode {
  const { t } = useLocale();
  const isSample = useTimetableStore((state) => state.current?.snapshot.isSample);
  if (!isSample) return null;

  return (
    <Row justify="center">
      <Badge icon={FlaskConical} label={t('timetable.sample')} />
    </Row>
  );
}
