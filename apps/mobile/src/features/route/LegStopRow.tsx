import type { EpochMs, IsoDate } from '@twinrail/planner';
import type { ReactNode } from 'react';

import { DayOffset, Row, Text } from '../../components';
import type { Stop } from '../../domain/train';
import { useLocale } from '../../i18n';
import type { StopStatus } from '../delays/delayIndex';
import { ExpectedTime } from '../delays/ExpectedTime';
import { TimelineRow } from './TimelineRow';

interface LegStopRowProps {
  stop: Stop;
  scheduledAt: EpochMs;
  travelDate: IsoDate;
  status: StopStatus;
  marker: ReactNode;
  trailing?: ReactNode;
}

export function LegStopRow({
  stop,
  scheduledAt,
  travelDate,
  status,
  marker,
  trailing,
}: LegStopRowProps): ReactNode {
  const { language, formatStation } = useLocale();
  return (
    <TimelineRow
      marker={marker}
      time={
        <>
          <ExpectedTime variant="name" scheduledAt={scheduledAt} status={status} />
          <DayOffset instant={scheduledAt} referenceDate={travelDate} />
        </>
      }
    >
      <Row wrap justify="space-between">
        <Row wrap gap="xs" align="baseline">
          <Text variant="name">{formatStation(stop)}</Text>
          {language === 'en' && (
            <Text variant="secondary" color="textMuted">
              {stop.nameZh}
            </Text>
          )}
        </Row>
        {trailing}
      </Row>
    </TimelineRow>
  );
}
