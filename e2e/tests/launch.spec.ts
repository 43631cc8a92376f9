import { formatInstant } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { COMBINED_ROUTE } from '../support/sampleRoutes';

test('a first launch offline asks to connect, then downloads by itself', async ({ app }) => {
  await app.launch({ api: 'offline' });
  await expect(app.getHeading('Connect once to download timetables')).toBeVisible();
  await expect(app.plan.searchButton).toBeHidden();

  await app.setSwitches({ api: 'ok' });

  await expect(app.plan.searchButton).toBeVisible();
});

test("a later launch offline searches the cache and gives the timetable's date", async ({
  app,
}) => {
  await app.launch();
  await app.plan.fillForm(COMBINED_ROUTE);
  await app.enableAirplaneMode();

  await app.launch({ now: formatInstant('09:00', '2027-01-11') });
  await app.plan.searchButton.click();

  await expect(app.results.getCard(COMBINED_ROUTE.trainNumbers)).toBeVisible();
  await expect(app.getText('timetable as of 8 Jan')).toBeVisible();
});

test.describe('on a phone set to Traditional Chinese', () => {
  test.use({ locale: 'zh-TW' });

  test('a search reads in Chinese from Plan to Route Detail', async ({ app, page }) => {
    await app.launch();
    await expect(page.getByRole('tab')).toHaveText([
      '查詢',
      '我的行程',
      '即時看板',
      '訂票紀錄',
      '歷史紀錄',
    ]);

    await app.openRoute(COMBINED_ROUTE);

    await expect(app.getHeading('瑞芳 → 臺南')).toBeVisible();
    await expect(app.route.legs).toContainText(['莒光 551', '高鐵 209', '區間 3764']);
  });
});
