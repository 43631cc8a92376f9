import { toInstant, toTaiwanDate, toTaiwanTime } from '@twinrail/planner';
import { useRef, type ReactNode } from 'react';

import { Button, Sheet } from '../../src/components';
import { useLocale } from '../../src/i18n';
import type { DateTimePickerProps } from '../../src/services';
import { RADIUS, SPACING, useTheme } from '../../src/theme';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  range,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useLocale();
  const { scheme, colors } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const parts = { date: toTaiwanDate(value), time: toTaiwanTime(value) };

  function confirmInput(): void {
    if (!inputRef.current?.reportValidity()) return;
    const selection = { ...parts, [mode]: inputRef.current.value };
    onConfirm(toInstant(selection.date, selection.time));
  }

  return (
    <Sheet title={title} closeLabel={t('common.cancel')} onClose={onCancel}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={title}
        required
        defaultValue={parts[mode]}
        min={range && toTaiwanDate(range.startAt)}
        max={range && toTaiwanDate(range.endAt)}
        style={{
          padding: SPACING.lg,
          border: `1px solid ${colors.border}`,
          borderRadius: RADIUS.control,
          background: colors.surface,
          color: colors.text,
          colorScheme: scheme,
          font: '600 22px system-ui',
        }}
      />
      <Button label={t('common.done')} onPress={confirmInput} />
    </Sheet>
  );
}
