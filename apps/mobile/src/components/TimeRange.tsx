import { toTaiwanTime, type EpochMs, type IsoDate } from '@twinrail/planner';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayOffset } from '../i18n';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface DayOffsetProps {
  instant: EpochMs;
  referenceDate: IsoDate;
}

/** "+1" for a time after midnight. */
export function DayOffset({ instant, referenceDate }: DayOffsetProps): ReactNode {
  const dayOffset = formatDayOffset(instant, referenceDate);
  return dayOffset === '' ? null : (
    <Text variant="badge" color="primary">
      {dayOffset}
    </Text>
  );
}

interface TimeRangeProps {
  depAt: EpochMs;
  arrAt: EpochMs;
  referenceDate: IsoDate;
  isCancelled?: boolean;
}

export function TimeRange({
  depAt,
  arrAt,
  referenceDate,
  isCancelled = false,
}: TimeRangeProps): ReactNode {
  function renderTime(instant: EpochMs): ReactNode {
    return (
      <View style={styles.time}>
        <Text variant="time" color={isCancelled ? 'textMuted' : 'text'} isStruckOut={isCancelled}>
          {toTaiwanTime(instant)}
        </Text>
        <DayOffset instant={instant} referenceDate={referenceDate} />
      </View>
    );
  }

  return (
    <Row wrap>
      {renderTime(depAt)}
      <Icon icon={ArrowRight} size={16} />
      {renderTime(arrAt)}
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'flex-start', gap: 2 },
});
