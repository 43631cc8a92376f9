import { useController, type ControllerRenderProps } from 'react-hook-form';

import { useLocale } from '../../i18n';
import { MAX_NOTE_LENGTH, type BookingFormInput } from './bookingForm';

interface BookingField<Name extends keyof BookingFormInput> extends ControllerRenderProps<
  BookingFormInput,
  Name
> {
  label: string;
  error: string | undefined;
}

/** Connects a field of the booking form to its label and its error message. */
export function useBookingField<Name extends keyof BookingFormInput>(
  name: Name,
): BookingField<Name> {
  const { t } = useLocale();
  const { field, fieldState } = useController<BookingFormInput, Name>({ name });
  const key: keyof BookingFormInput = name;

  return {
    ...field,
    label: t(`bookingForm.field.${key}`),
    error: fieldState.invalid
      ? t(`bookingForm.error.${key}`, { maxLength: MAX_NOTE_LENGTH })
      : undefined,
  };
}
