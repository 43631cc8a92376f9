import { useHeaderHeight } from '@react-navigation/elements';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { Button, Card, Column, Notice, StackHeader, useStackContentStyle } from '../../components';
import { useLocale } from '../../i18n';
import type { StackScreenProps } from '../../navigation';
import { BookedTrainSummary } from './BookedTrainSummary';
import { DateField, StationField, TextField, TicketsField } from './BookingFields';
import { getBookedTrain } from './bookingRecord';
import { useBookingForm } from './useBookingForm';

export function BookingFormScreen({
  route: { params },
}: StackScreenProps<'BookingForm'>): ReactNode {
  const { t } = useLocale();
  const { form, submitForm } = useBookingForm(params);
  const leg = params && 'leg' in params ? params.leg : undefined;
  const recordTitle = t(params ? 'bookings.edit' : 'bookings.add');

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight()}
      style={styles.screen}
    >
      <StackHeader title={leg ? t('bookingPage.saveCode') : recordTitle} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useStackContentStyle()}
      >
        <FormProvider {...form}>
          <Column gap="lg">
            {leg ? (
              <Card isPadded>
                <BookedTrainSummary train={getBookedTrain(leg)} />
              </Card>
            ) : (
              <>
                <StationField name="from" />
                <StationField name="to" />
                <DateField />
                <TextField
                  name="trainNumber"
                  keyboardType="numbers-and-punctuation"
                  autoCorrect={false}
                  placeholder={t('bookingForm.placeholder.trainNumber')}
                />
              </>
            )}
            <TextField
              name="code"
              keyboardType="ascii-capable"
              autoCapitalize="characters"
              autoCorrect={false}
              placeholder={t('bookingForm.placeholder.code')}
            />
            <TicketsField />
            <TextField name="note" multiline placeholder={t('bookingForm.placeholder.note')} />
            <Notice tone="info" icon={CreditCard} message={t('bookingForm.paymentReminder')} />
            <Button label={t('bookingForm.save')} onPress={() => void submitForm()} />
          </Column>
        </FormProvider>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
