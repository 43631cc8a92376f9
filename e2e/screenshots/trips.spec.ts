import { formatInstant } from '../support/environment';
import { COMBINED_ROUTE, HIGH_SPEED_ROUTE, LONG_NAME_ROUTE } from '../support/sampleRoutes';
import { test } from './fixtures';

test('My Trips on first launch', async ({ app, t, captureState }) => {
  await app.launch();
  await app.openTab('Trips');
  await captureState('trips-first-launch', app.getHeading(t('trips.empty.upcoming.title')));

  await app.getRadio(t('trips.period.past')).click();
  await captureState('trips-past-empty', app.getHeading(t('trips.empty.past.title')));
});

test('My Trips through a week', async ({ app, page, t, captureState }) => {
  await app.launch({ alarms: 'granted' });
  await app.saveRoute({ ...LONG_NAME_ROUTE, date: '2027-01-12' });
  await app.launch();
  await app.saveRoute({ ...HIGH_SPEED_ROUTE, date: '2027-01-11', time: '10:15' });
  await app.route.openBookingForm();
  await app.bookingForm.saveBooking({ code: '07731540' });
  await app.launch();
  await app.saveRoute(COMBINED_ROUTE);
  await app.route.openBookingForm(1);
  await app.bookingForm.saveBooking({ code: '04817263' });
  await app.launch();
  await app.openTrip(COMBINED_ROUTE);
  await app.route.alarmButtons.nth(1).click();
  await app.alarm.toggle.click();
  await app.getButton(t('common.close')).click();
  await app.goBack();
  await captureState('trips-filled', app.getText(t('trips.booked')));

  await app.setClock('09:15');
  await captureState('trips-boarding', app.getHeading(t('trips.underWay')));

  await app.setClock('11:00');
  await captureState('trips-riding', app.getText('04817263'));

  await app.launch({ api: 'offline' });
  await app.openTrip(COMBINED_ROUTE);
  await captureState('trip-riding-offline', app.getText(t('route.phase.riding')));

  await app.launch({ now: formatInstant('10:00', '2027-01-12') });
  await app.openTab('Trips');
  await captureState('trips-riding-long-names', app.getHeading(t('trips.underWay')));

  const { from, to } = HIGH_SPEED_ROUTE;
  await app.getRadio(t('trips.period.past')).click();
  await captureState('trips-past', app.getJourneyCard(from, to));

  await app.swipeLeft(app.getJourneyCard(from, to));
  await captureState('trips-swiped', app.getDeleteButton(from, to));

  await app.getDeleteButton(from, to).click();
  await captureState('trips-delete-dialog', page.getByRole('alertdialog'));
});

test.describe('a saved trip', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.saveRoute(COMBINED_ROUTE);
  });

  test('that runs late', async ({ app, api, t, captureState }) => {
    const now = formatInstant('09:55');
    const warning = app.getText(t('route.problem.connectionAtRisk.title'));
    await api.setDelays({ trains: { 551: { delayMinutes: 12 } }, updatedAt: now });
    await app.launch({ now });
    await app.openTab('Trips');
    await captureState('trips-delayed', warning);

    await app.openTrip(COMBINED_ROUTE);
    await captureState('trip-delayed', warning);
  });

  test('that the timetable retimes', async ({ app, api, t, captureState }) => {
    await api.retimeTrain('551', 3);
    await app.updateTimetable();
    await app.launch();
    await app.openTab('Trips');
    await captureState('trips-retimed', app.getText(t('route.retimed.title')));

    await app.openTrip(COMBINED_ROUTE);
    await captureState('trip-retimed', app.getText(t('route.retimed.title')));
  });

  test('whose train the timetable removes', async ({ app, api, t, captureState }) => {
    await api.removeTrain('551');
    await app.updateTimetable();
    await app.launch();
    await app.openTrip(COMBINED_ROUTE);
    await captureState('trip-train-removed', app.getText(t('route.problem.removed.title')));
  });
});
