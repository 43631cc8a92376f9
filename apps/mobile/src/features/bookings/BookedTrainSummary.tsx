import { toTaiwanDate, toTaiwanTime } from '@twinrail/planner';
import type { ReactNode } from 'react';

import { Column, Row, Text, TrainBadge } from '../../components';
import { joinDetails, useLocale } from '../../i18n';
import { useNow } from '../../services';
import type { BookedTrain } from './bookingRecord';

interface BookedTrainSummaryProps {
  train: BookedTrain;
  badge?: ReactNode;
  detail?: string;
  isMuted?: boolean;
}

export function BookedTrainSummary({
  train,
  badge,
  detail,
  isMuted = false,
}: BookedTrainSummaryProps): ReactNode {
  const { formatName, formatRelativeDate } = useLocale();
  const today = toTaiwanDate(useNow());
  const { operator, trainNumber, travelDate, from, to, run } = train;

  return (
    <Column accessible gap="xs">
      <Row wrap>
        <TrainBadge
          train={{ operator, trainNumber, trainType: run?.trainType ?? null }}
          isMuted={isMuted}
        />
        {badge}
      </Row>
      <Text
        variant="heading"
        color={isMuted ? 'textMuted' : 'text'}
      >{`${formatName(from)} → ${formatName(to)}`}</Text>
      <Text variant="secondary" color="textMuted">
        {joinDetails(formatRelativeDate(travelDate, today), run && toTaiwanTime(run.depAt), detail)}
      </Text>
    </Column>
  );
}
