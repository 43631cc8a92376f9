import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, SegmentedControl, Stepper, Text } from '../../components';
import { useLocale } from '../../i18n';
import { MAX_LEAD_MINUTES, MIN_LEAD_MINUTES } from './alarm';

const PRESET_MINUTES = [3, 5, 10, 15, 30];

interface LeadTimePickerProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function LeadTimePicker({ minutes, onChange }: LeadTimePickerProps): ReactNode {
  const { t, formatSpokenDuration } = useLocale();
  const label = t('alarms.leadTime');

  return (
    <Card isPadded>
      <Column gap="md">
        <Stepper
          label={label}
          value={minutes}
          min={MIN_LEAD_MINUTES}
          max={MAX_LEAD_MINUTES}
          onChange={onChange}
        >
          <Column accessible aria-live="polite" align="center">
            <Text variant="display">{minutes}</Text>
            <Text variant="secondary" color="textMuted" style={styles.unit}>
              {t('alarms.minutesBefore', { count: minutes })}
            </Text>
          </Column>
        </Stepper>
        <SegmentedControl
          label={label}
          values={PRESET_MINUTES}
          selectedValue={minutes}
          formatValue={String}
          formatSpokenValue={formatSpokenDuration}
          onSelect={onChange}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ unit: { textAlign: 'center' } });
