import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { setSwitches } from '../../../dev/switches';
import {
  advanceTimers,
  answerConfirmation,
  changeSwitches,
  enterText,
  launchApp,
  openTab,
  pickStation,
  pressControl,
  waitUntilIdle,
} from '../../../testing/appDriver';
import { createTestServices } from '../../../testing/createTestServices';
import { buildBooking } from '../../../testing/travelFixtures';
import { openTripDetail } from '../../../testing/tripDriver';
import { withFullStorage } from '../../../testing/withFullStorage';
import { saveBooking, useBookingStore } from './bookingStore';
import { LOAD_TIMEOUT_MS } from './OperatorPage';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

const HSR_PAGE_URL = 'https://booking.example/HSR/en';

/** Opens Booking for HSR 625. */
async function openBooking() {
  const services = { ...createTestServices(), openUrl: jest.fn(() => Promise.resolve()) };
  await openTripDetail(services);
  fireEvent.press(screen.getAllByRole('button', { name: 'Book this leg' })[1]);
  await waitUntilIdle();
  return services;
}

async function enterCode(code: string) {
  await pressControl('Save booking code');
  await enterText('Booking code', code);
}

async function openBookings(bookings = [buildBooking()]) {
  await Promise.all(bookings.map(saveBooking));
  await launchApp();
  await openTab('Bookings');
}

describe('Booking', () => {
  it('loads the operator’s page in the app’s language on a retry', async () => {
    setSwitches({ bookingPage: 'error' });
    await openBooking();
    await changeSwitches({ bookingPage: 'ok' });

    await pressControl('Retry');

    expect(screen.getByText(HSR_PAGE_URL)).toBeOnTheScreen();
  });

  it('offers the browser when the page times out', async () => {
    setSwitches({ bookingPage: 'timeout' });
    const { openUrl } = await openBooking();

    await advanceTimers(LOAD_TIMEOUT_MS);
    await pressControl('Open in browser');

    expect(openUrl).toHaveBeenCalledWith(HSR_PAGE_URL);
  });

  it.each([
    ['Open', [['samplepay://checkout']]],
    ['Cancel', []],
  ])(
    'follows the answer "%s" when the page asks for another app',
    async (answer, expectedCalls) => {
      const { openUrl } = await openBooking();

      await pressControl('Pay with another app');
      await answerConfirmation('Open another app?', answer);

      expect(openUrl.mock.calls).toEqual(expectedCalls);
    },
  );
});

describe('Save booking code', () => {
  it('saves one record on a double tap, also when the page has failed', async () => {
    setSwitches({ bookingPage: 'error' });
    await openBooking();
    await enterCode('AB12');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Save');

    expect(screen.getByText('Nangang 10:10 → Tainan 12:06')).toBeOnTheScreen();
    expect(useBookingStore.getState().records).toMatchObject([
      { code: 'AB12', trainNumber: '0625', travelDate: '2027-01-08', legId: expect.any(String) },
    ]);
  });

  it('explains an invalid code', async () => {
    await openBooking();
    await enterCode('A!');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter 4–20 characters/);
  });

  it('keeps the typed code when storage is full', async () => {
    await openBooking();
    await enterCode('AB12');

    await withFullStorage(() => pressControl('Save'));

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Booking code')).toHaveDisplayValue('AB12');
  });

  it('keeps the typed code when the rider goes back and declines to discard it', async () => {
    await openBooking();
    await enterCode('AB12');

    fireEvent(screen.getByLabelText('Booking code'), 'headerBackButtonClicked');
    await answerConfirmation('Discard your changes?', 'Cancel');

    expect(screen.getByLabelText('Booking code')).toHaveDisplayValue('AB12');
  });

  it('shows an edited code on its leg', async () => {
    await saveBooking(buildBooking());
    await openTripDetail();

    await pressControl('Booking code: AB12');
    await enterText('Booking code', 'CD34');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Booking code:/ })).toHaveTextContent('CD34');
  });
});

describe('Bookings', () => {
  it('copies a code', async () => {
    await openBookings();

    await pressControl('Copy code AB12');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('AB12');
  });

  it('marks a record cancelled', async () => {
    await openBookings();

    await pressControl('More actions for AB12');
    await pressControl(/^Mark cancelled/);

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });

  it('deletes a record after a confirmation', async () => {
    await openBookings();

    await pressControl('More actions for AB12');
    await pressControl('Delete');
    await answerConfirmation('Delete this record?', 'Delete');

    expect(screen.getByText('No bookings yet')).toBeOnTheScreen();
  });

  it('adds a ticket that was booked elsewhere', async () => {
    await openBookings([]);

    await pressControl('Add a booking');
    await pickStation(/^From:/, 'TRA Ruifang');
    await pickStation(/^To:/, 'TRA Tainan');
    await enterText('Train number', '117');
    await enterText('Booking code', '7654321');
    await pressControl('Tickets: increase');
    await pressControl('Save');

    expect(screen.getByText('Today · 10:00 · 2 tickets')).toBeOnTheScreen();
  });
});
