import { toInstant, toTaiwanDate } from '@twinrail/planner';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { Field, Input, SelectButton, Stepper } from '../../components';
import { summarizeStation } from '../../domain/station';
import { useLocale } from '../../i18n';
import { useServices } from '../../services';
import { StationPicker } from '../stations/StationPicker';
import { MAX_TICKET_COUNT, MIN_TICKET_COUNT } from './bookingForm';
import { useBookingField } from './useBookingField';

export function TextField({
  name,
  ...inputProps
}: TextInputProps & { name: 'trainNumber' | 'code' | 'note' }): ReactNode {
  const { ref, label, error, value, onChange, onBlur } = useBookingField(name);
  return (
    <Field label={label} error={error}>
      <Input
        {...inputProps}
        ref={ref}
        label={label}
        isInvalid={error !== undefined}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </Field>
  );
}

export function TicketsField(): ReactNode {
  const { ref, label, error, value, onChange } = useBookingField('tickets');
  return (
    <Field label={label} error={error}>
      <Stepper
        label={label}
        value={Number.parseInt(value, 10) || 0}
        min={MIN_TICKET_COUNT}
        max={MAX_TICKET_COUNT}
        onChange={(count) => onChange(String(count))}
      >
        <Input
          ref={ref}
          label={label}
          isInvalid={error !== undefined}
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          style={styles.ticketCount}
        />
      </Stepper>
    </Field>
  );
}

export function StationField({ name }: { name: 'from' | 'to' }): ReactNode {
  const { t, formatStationWithOperator } = useLocale();
  const { label, error, value, onChange } = useBookingField(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Field label={label} error={error}>
      <SelectButton
        icon={name === 'from' ? CircleDot : MapPin}
        label={label}
        value={value ? formatStationWithOperator(value) : t('stations.choose')}
        isInvalid={error !== undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <StationPicker
          title={t(`plan.prompt.${name}`)}
          onSelect={(station) => onChange(summarizeStation(station))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

export function DateField(): ReactNode {
  const { formatDate } = useLocale();
  const { DateTimePicker } = useServices();
  const { label, error, value, onChange } = useBookingField('travelDate');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(instant: number): void {
    onChange(toTaiwanDate(instant));
    setIsPickerOpen(false);
  }

  return (
    <Field label={label} error={error}>
      <SelectButton
        icon={Calendar}
        label={label}
        value={formatDate(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={toInstant(value, '12:00')}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ ticketCount: { textAlign: 'center' } });
