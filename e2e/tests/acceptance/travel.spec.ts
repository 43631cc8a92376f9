import { formatInstant } from '../../support/environment';
import { expect, test } from '../../support/fixtures';
import { readLabels } from '../../support/readLabels';
import { COMBINED_ROUTE, HIGH_SPEED_ROUTE } from '../../support/sampleRoutes';
import { HUALIEN, RUIFANG, TAIPEI, ZHONGLI } from '../../support/stations';

test('5. Save and reopen offline', async ({ app, page }) => {
  await app.launch();
  await app.saveRoute(COMBINED_ROUTE);

  await app.enableAirplaneMode();
  await app.launch();
  await app.openTrip(COMBINED_ROUTE);

  expect(await readLabels(app.route.legs)).toEqual([
    expect.stringContaining('Chu-Kuang 551, from Ruifang at 09:26, to Banqiao at 10:09'),
    expect.stringContaining('HSR 209, from HSR Banqiao at 10:28, to HSR Tainan at 11:43'),
    expect.stringContaining('Local 3764, from Shalun at 12:27, to Tainan at 12:48'),
  ]);
  await expect(page.getByRole('alert')).toBeHidden();
});

test.describe('7. Alarm timing', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ alarms: 'granted' });
    await app.saveRoute(HIGH_SPEED_ROUTE);
    // The train arrives at 11:57.
    await app.launch({ now: formatInstant('11:37') });
    await app.openTrip(HIGH_SPEED_ROUTE);
    await app.route.legs.click();
    await app.route.alarmButtons.click();
  });

  test('a 5-min alarm notifies 15 min later', async ({ app }) => {
    const notification = app.getText('Get off at HSR Zuoying at 11:57');
    await app.alarm.setAlarm(5);
    await expect(app.getButton('Alarm at 11:52')).toBeVisible();

    // The stand-in scheduler runs between two countdown updates, so an early notification shows.
    await app.openTab('Trips');
    await app.setClock('11:50');
    await expect(app.getText(/^7 min$/)).toBeVisible();
    await app.setClock('11:51');
    await expect(app.getText(/^6 min$/)).toBeVisible();
    await expect(notification).toBeHidden();

    await app.setClock('11:52');
    await expect(notification).toBeVisible();
    await expect(app.getText('Rang at 11:52')).toBeVisible();
  });

  test('a 30-min lead is refused', async ({ app, page }) => {
    await app.alarm.setAlarm(30);

    await expect(page.getByRole('alert')).toHaveText('Too late to set this alarm');
    await expect(app.alarm.toggle).not.toBeChecked();
  });
});

test('8. Booking record', async ({ app, page }) => {
  await app.launch();
  await app.openTab('Bookings');
  await expect(app.getHeading('No bookings yet')).toBeVisible();
  await app.openTab('Plan');
  await app.openRoute({ ...HIGH_SPEED_ROUTE, date: '2027-01-11' });
  await app.route.openBookingForm();

  await app.bookingForm.submitForm({ code: 'A!' });
  await expect(page.getByRole('alert')).toHaveText(
    'Enter 4–20 characters, letters and digits only.',
  );

  await app.bookingForm.saveBooking({ code: 'AB12' });
  await app.openTab('Bookings');
  await expect(app.getButton(/^Copy code/)).toHaveAccessibleName('Copy code AB12');
  await expect(app.getText('HSR 209')).toBeVisible();
  await expect(app.getText('Taipei → Zuoying')).toBeVisible();
  await expect(app.getText('Mon 11 Jan · 10:19 · 1 ticket')).toBeVisible();
});

test('9. History delete', async ({ app }) => {
  await app.launch();
  for (const [index, to] of [ZHONGLI, HUALIEN, RUIFANG].entries()) {
    await app.setClock(`09:0${index}`);
    await app.plan.runSearch({ from: TAIPEI, to });
    await app.goBack();
  }
  await app.openTab('History');
  await expect(app.history.entries).toHaveText([/Ruifang/, /Hualien/, /Zhongli/]);

  await app.swipeLeft(app.history.entries.nth(1));
  await app.getDeleteButton(TAIPEI, HUALIEN).click();
  await expect(app.history.entries).toHaveText([/Ruifang/, /Zhongli/]);

  await app.launch();
  await app.openTab('History');
  await expect(app.history.entries).toHaveText([/Ruifang/, /Zhongli/]);
});
