import {
  toTaiwanDate,
  toTaiwanTime,
  type Direction,
  type Station,
  type Timetable,
} from '@twinrail/planner';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Text } from '../../components';
import { useLocale } from '../../i18n';
import { useNow } from '../../services';
import { SPACING } from '../../theme';
import { findNextTrainAt } from './boardRows';

interface EmptyColumnProps {
  timetable: Timetable;
  station: Station;
  direction: Direction;
}

export function EmptyColumn({ timetable, station, direction }: EmptyColumnProps): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const nextTrainAt = findNextTrainAt(timetable, station, direction, now);
  const day = toTaiwanDate(nextTrainAt ?? now) === toTaiwanDate(now) ? 'today' : 'tomorrow';

  return (
    <Column accessible gap="sm" style={styles.column}>
      <Text variant="secondary" color="textMuted" style={styles.text}>
        {t('live.noTrains')}
      </Text>
      {nextTrainAt !== undefined && (
        <Text variant="label" style={styles.text}>
          {t(`live.nextTrain.${day}`, { time: toTaiwanTime(nextTrainAt) })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxl },
  text: { textAlign: 'center' },
});
