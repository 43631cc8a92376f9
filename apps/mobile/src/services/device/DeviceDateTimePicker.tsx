import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '../../components';
import { useLocale } from '../../i18n';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../services';

interface SharedPickerOptions {
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

function getSharedOptions(range: DateTimePickerProps['range']): SharedPickerOptions {
  return {
    timeZoneName: 'Asia/Taipei',
    minimumDate: range && new Date(range.startAt),
    maximumDate: range && new Date(range.endAt),
  };
}

function AndroidPicker({
  mode,
  value,
  range,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getSharedOptions(range),
      mode,
      value: new Date(value),
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(date.getTime()),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker({
  mode,
  title,
  value,
  range,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t, language } = useLocale();
  const { scheme, colors } = useTheme();
  const [selection, setSelection] = useState(() => new Date(value));

  return (
    <Sheet title={title} closeLabel={t('common.cancel')} onClose={onCancel}>
      <NativePicker
        {...getSharedOptions(range)}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        onValueChange={(_event, date) => setSelection(date)}
        locale={language === 'en' ? 'en-GB' : 'zh-Hant-TW'}
        themeVariant={scheme}
        accentColor={colors.primary}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selection.getTime())} />
    </Sheet>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
