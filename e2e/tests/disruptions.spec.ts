import { SIGNAL_FAULT_ALERT } from '../support/ApiOverrides';
import { formatInstant } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { COMBINED_ROUTE } from '../support/sampleRoutes';
import { RUIFANG, TAINAN } from '../support/stations';

test.beforeEach(({ app }) => app.launch({ alarms: 'granted' }));

test('a delay shows on Results, Route Detail, Train Stops and My Trips', async ({ app, api }) => {
  await api.setDelays({
    trains: { 551: { delayMinutes: 3, platforms: [{ stationId: RUIFANG.id, platform: '2A' }] } },
    alerts: [SIGNAL_FAULT_ALERT],
  });
  const card = app.results.getCard(COMBINED_ROUTE.trainNumbers);

  await app.plan.runSearch(COMBINED_ROUTE);
  await expect(app.getText(SIGNAL_FAULT_ALERT.title)).toBeVisible();
  await expect(card).toContainText('3 min late · expected 09:29 → 12:48');

  await card.click();
  await expect(app.route.legs.first()).toContainText(/09:29.*09:26.*Platform 2A.*3 min late/);

  await app.route.saveTrip();
  await app.route.legs.first().click();
  await expect(app.route.getMarkedStop('alight')).toContainText(/10:12.*10:09/);

  await app.openTab('Trips');
  await expect(app.getJourneyCard(RUIFANG, TAINAN)).toContainText('3 min late');
});

test('a connection at risk searches on from the expected arrival', async ({ app, api, page }) => {
  await api.setDelays({ trains: { 551: { delayMinutes: 12 } }, updatedAt: formatInstant('10:15') });
  await app.saveRoute(COMBINED_ROUTE);
  // After the scheduled arrival at Banqiao and before the expected one.
  await app.setClock('10:15');
  await expect(app.route.legs.first()).toContainText('On board');
  await expect(page.getByRole('alert')).toContainText(/Connection at risk.*7 min.*HSR 209/);

  await app.route.rerouteButtons.first().click();

  await expect(app.getHeading('Banqiao → Tainan')).toBeVisible();
  await expect(app.getText('Fri 8 Jan · from 10:21')).toBeVisible();
  await expect(app.results.cards.first()).toBeVisible();
});

test('a retimed train moves its leg and its alarm', async ({ app, api }) => {
  await app.openRoute(COMBINED_ROUTE);
  await app.route.alarmButtons.first().click();
  await app.alarm.setAlarm(5);
  await expect(app.getButton('Alarm at 10:04')).toBeVisible();

  await api.retimeTrain('551', 3);
  await app.updateTimetable();
  await app.openTrip(COMBINED_ROUTE);

  await expect(app.getText('now runs 09:29 → 10:12 (was 09:26 → 10:09)')).toBeVisible();
  await expect(app.route.legs.first()).toHaveAccessibleName(/Ruifang at 09:29.*Banqiao at 10:12/);
  await expect(app.getButton('Alarm at 10:07')).toBeVisible();
});

test('a removed train is flagged and offers another way', async ({ app, api, page }) => {
  await app.saveRoute(COMBINED_ROUTE);

  await api.removeTrain('551');
  await app.updateTimetable();
  await app.openTrip(COMBINED_ROUTE);

  await expect(page.getByRole('alert')).toContainText(/Train removed.*551/);
  await app.route.rerouteButtons.first().click();
  await expect(app.results.cards.first()).toHaveAccessibleName(/^departs 09:28.* 203 /);
});
