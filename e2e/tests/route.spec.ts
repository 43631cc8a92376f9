import { expect, test } from '../support/fixtures';
import { COMBINED_ROUTE } from '../support/sampleRoutes';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.openRoute(COMBINED_ROUTE);
});

test('Route Detail draws a map of the route', async ({ page }) => {
  const map = page.getByRole('img', { name: 'Map of the route Ruifang → Tainan' });

  await expect(map.locator('polyline').last()).toBeInViewport();
});

test('Share hands the route to the share sheet as plain text', async ({ app }) => {
  await app.getButton('Share').click();

  await expect(app.getText('Ruifang → Tainan · Fri 8 Jan')).toHaveText(`
    Ruifang → Tainan · Fri 8 Jan
    3 h 22 min · 2 transfers · NT$1,463
    Chu-Kuang 551  09:26 Ruifang      10:09 Banqiao
    HSR 209        10:28 HSR Banqiao  11:43 HSR Tainan
    Local 3764     12:27 Shalun       12:48 Tainan
  `);
});

test.describe('a booking page that fails to load', () => {
  test.use({ initialSwitches: { bookingPage: 'error' } });

  test('offers the browser and a retry', async ({ app }) => {
    await app.route.bookButtons.first().click();
    await expect(app.getHeading('The booking page didn’t load')).toBeVisible();

    await app.getButton('Open in browser').click();
    await expect(app.getButton(/^Opened outside the app https:\/\/www\.trc/)).toBeVisible();

    await app.setSwitches({ bookingPage: 'ok' });
    await app.getButton('Retry').click();
    await expect(app.getHeading(/the operator’s page opens here/)).toBeVisible();
  });

  test('still lets the rider save a code', async ({ app }) => {
    await app.route.openBookingForm();

    await app.bookingForm.saveBooking({ code: '5531902' });

    await app.openTab('Bookings');
    await expect(app.getButton('Copy code 5531902')).toBeVisible();
  });
});

test('a denied notification permission leads to the system settings', async ({ app, page }) => {
  await app.setSwitches({ alarms: 'notificationsDenied' });
  await app.route.alarmButtons.first().click();

  await app.alarm.setAlarm(5);

  await expect(page.getByRole('alert')).toContainText('Notifications are off');
  await expect(app.alarm.toggle).not.toBeChecked();
  await app.getButton('Open system settings').click();
  await expect(app.getText('notificationsDenied')).toBeVisible();
});

test("an alarm's notification opens its trip", async ({ app }) => {
  await app.route.alarmButtons.nth(1).click();
  await app.alarm.setAlarm(5);
  await app.openTab('History');

  await app.setClock('11:38');
  await app.getButton(/^Get off at HSR Tainan at 11:43 Then walk to Shalun for the 12:27/).click();

  await expect(app.getHeading('Ruifang → Tainan')).toBeVisible();
  await expect(app.route.legs.nth(1)).toContainText('On board');
});
