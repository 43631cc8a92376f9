import { toInstant, toTaiwanDate, toTaiwanTime, type EpochMs } from '@twinrail/planner';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, SegmentedControl, SelectButton } from '../../components';
import { useLocale } from '../../i18n';
import { useNow, useServices } from '../../services';
import { SPACING } from '../../theme';
import {
  changeSchedule,
  DEPART_NOW,
  getSearchableRange,
  resolveSchedule,
  type Schedule,
} from '../results/schedule';

const TIME_MODES = ['departure', 'arrival'] as const;

interface ScheduleFieldsProps {
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
}

export function ScheduleFields({ schedule, onChange }: ScheduleFieldsProps): ReactNode {
  const { t, formatDate } = useLocale();
  const { DateTimePicker } = useServices();
  const now = useNow();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);

  const { timeMode, date, time } = resolveSchedule(schedule, now);
  const isToday = date === toTaiwanDate(now);
  const isNow = timeMode === 'departure' && isToday && schedule.time === null;

  function confirmPicker(value: EpochMs): void {
    const change =
      pickerMode === 'date' ? { date: toTaiwanDate(value) } : { time: toTaiwanTime(value) };
    onChange(changeSchedule(schedule, change, now));
    setPickerMode(null);
  }

  return (
    <>
      <SegmentedControl
        label={t('plan.timeMode.label')}
        values={TIME_MODES}
        selectedValue={timeMode}
        formatValue={(value) => t(`plan.timeMode.${value}`)}
        onSelect={(value) => onChange({ ...schedule, timeMode: value })}
      />
      <Row wrap lineGap={SPACING.sm}>
        <SelectButton
          icon={Calendar}
          label={t('plan.date')}
          value={isToday ? t('plan.todayDate', { date: formatDate(date) }) : formatDate(date)}
          onPress={() => setPickerMode('date')}
          style={styles.button}
        />
        <SelectButton
          icon={Clock}
          label={t('plan.time')}
          value={isNow ? t('plan.now') : time}
          onPress={() => setPickerMode('time')}
          style={styles.button}
        />
      </Row>
      {!isNow && (
        <Button
          variant="plain"
          size="compact"
          icon={Undo}
          label={t('plan.leaveNow')}
          onPress={() => onChange(DEPART_NOW)}
          style={styles.reset}
        />
      )}
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          title={t(`plan.${pickerMode}`)}
          value={toInstant(date, time)}
          range={pickerMode === 'date' ? getSearchableRange(now) : undefined}
          onConfirm={confirmPicker}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, justifyContent: 'center' },
  reset: { marginVertical: -6 },
});
