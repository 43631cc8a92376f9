import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { toTaiwanDate } from '@twinrail/planner';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { reportWrite, useConfirmation } from '../../components';
import { useLocale } from '../../i18n';
import { useStackNavigation, type StackParams } from '../../navigation';
import { useServices, type Services } from '../../services';
import { useTimetable } from '../timetable/timetableStore';
import {
  bookingFormSchema,
  createBookingRecord,
  getFormInput,
  type BookingDraft,
  type BookingFormInput,
  type BookingFormValues,
} from './bookingForm';
import { getBookedTrain } from './bookingRecord';
import { saveBooking, useBookingStore } from './bookingStore';

type FormParams = StackParams['BookingForm'];

interface BookingForm {
  form: UseFormReturn<BookingFormInput, unknown, BookingFormValues>;
  submitForm: () => Promise<void>;
}

/** The id is made once, so that a double tap on Save writes one record. */
function createDraft({ clock, createId }: Services, params: FormParams): BookingDraft {
  const blankDraft = {
    id: createId(),
    legId: null,
    state: 'active',
    createdAt: clock.now(),
  } as const;
  if (!params) return blankDraft;
  if ('leg' in params) return { ...blankDraft, ...getBookedTrain(params.leg), legId: params.legId };
  return useBookingStore.getState().records.find(({ id }) => id === params.bookingId) ?? blankDraft;
}

/** Saves the form and leaves it, and asks before a rider leaves with unsaved changes. */
export function useBookingForm(params: FormParams): BookingForm {
  const { t } = useLocale();
  const services = useServices();
  const navigation = useStackNavigation();
  const timetable = useTimetable();
  const confirm = useConfirmation();
  const [draft] = useState(() => createDraft(services, params));
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(bookingFormSchema),
    defaultValues: getFormInput(draft, toTaiwanDate(draft.createdAt)),
  });

  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) => {
    void confirm('discardBooking').then(
      (isConfirmed) => isConfirmed && navigation.dispatch(data.action),
    );
  });

  // In an effect, so that the guard above is off by then.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function saveValues(values: BookingFormValues): Promise<void> {
    const booking = createBookingRecord(draft, values, timetable);
    setIsSaved(await reportWrite(saveBooking(booking), t('bookingForm.saved')));
  }

  return { form, submitForm: form.handleSubmit(saveValues) };
}
