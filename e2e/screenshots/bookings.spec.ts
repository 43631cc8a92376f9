import type { BookingValues } from '../pages/BookingForm';
import { COMBINED_ROUTE } from '../support/sampleRoutes';
import {
  CHANG_JUNG,
  HSR_TAIPEI,
  HSR_ZUOYING,
  HUALIEN,
  RUIFANG,
  SCIENCE_MUSEUM,
  TAIPEI,
} from '../support/stations';
import { test } from './fixtures';

const LONGEST_CODE = 'WM2027010812345678WM';

const BOOKINGS: BookingValues[] = [
  { from: RUIFANG, to: TAIPEI, trainNumber: '551', code: '5531902' },
  {
    from: HSR_TAIPEI,
    to: HSR_ZUOYING,
    trainNumber: '209',
    code: '04817263',
    tickets: '2',
    note: '7 車 12A, 12B',
  },
  { from: TAIPEI, to: HUALIEN, travelDate: '2027-01-07', trainNumber: '242', code: '7720418' },
];

test('Booking', async ({ app, page, t, captureState }) => {
  await app.launch({ bookingPage: 'timeout' });
  await app.openRoute(COMBINED_ROUTE);
  await app.route.bookButtons.first().click();
  await captureState('booking-loading', app.getText(t('bookingPage.loading')));

  // The stand-in page's button, whose text is not in the translation files.
  const paymentButton = app.getButton(/app/i);
  await app.setSwitches({ bookingPage: 'ok' });
  await captureState('booking-filled', paymentButton);

  await paymentButton.click();
  await captureState('booking-open-app-dialog', page.getByRole('alertdialog'));

  await app.getButton(t('common.cancel')).click();
  await app.setSwitches({ bookingPage: 'error' });
  await captureState('booking-error', app.getHeading(t('bookingPage.failure.title')));

  await app.getButton(t('bookingPage.saveCode')).click();
  await captureState('booking-form-empty', app.getTextbox(t('bookingForm.field.code')));

  await app.bookingForm.submitForm({ code: 'A!', tickets: '11' });
  await captureState('booking-form-invalid', app.getText(t('bookingForm.error.code')));

  await app.getBackButton().click();
  await captureState('booking-form-discard-dialog', page.getByRole('alertdialog'));
});

test.describe('Bookings', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.openTab('Bookings');
  });

  test('with several records', async ({ app, t, captureState }) => {
    await captureState('bookings-first-launch', app.getHeading(t('bookings.empty.title')));

    for (const booking of BOOKINGS) {
      await app.getButton(t('bookings.add')).click();
      await app.bookingForm.saveBooking(booking);
    }
    await app.waitUntilToastHidden(t('bookingForm.saved'));
    await captureState('bookings-filled', app.getText(t('bookings.state.active')));
  });

  test('with long names', async ({ app, page, t, captureState }) => {
    const fromButton = app.getValueButton(t('bookingForm.field.from'));
    const menuButton = app.getButton(t('bookings.menu', { code: LONGEST_CODE }));
    await app.getButton(t('bookings.add')).click();
    await captureState('booking-form-manual', fromButton);

    await app.bookingForm.fillForm({ from: CHANG_JUNG, to: SCIENCE_MUSEUM });
    await captureState('booking-form-long-names', fromButton);

    await app.bookingForm.saveBooking({ trainNumber: '3758', code: LONGEST_CODE, tickets: '10' });
    await app.waitUntilToastHidden(t('bookingForm.saved'));
    await menuButton.click();
    await captureState('bookings-menu', page.getByRole('dialog'));

    await app.getButton(new RegExp(`^${t('bookings.markCancelled')}`)).click();
    await captureState('bookings-cancelled-long-names', app.getHeading(t('bookings.earlier')));

    await menuButton.click();
    await app.getButton(t('common.delete')).click();
    await captureState('bookings-delete-dialog', page.getByRole('alertdialog'));
  });
});
