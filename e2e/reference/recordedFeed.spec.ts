import { expect, test } from '../support/fixtures';
import { RUIFANG, TAINAN } from '../support/stations';

const STOPS_BY_LEG = [
  [
    'Shoufeng',
    'Zhixue',
    "Ji'an",
    'Hualien',
    "Nan'ao",
    'Luodong',
    'Yilan',
    /Ruifang.*Board.*09:30/,
    'Badu',
    /Nangang.*Get off.*09:55/,
    'Songshan',
    'Taipei',
    'Banqiao',
    'Shulin',
  ],
  [
    /Nangang.*Board.*10:10/,
    'Taipei',
    'Banqiao',
    'Taoyuan',
    'Hsinchu',
    'Taichung',
    'Chiayi',
    /Tainan.*Get off.*12:06/,
    'Zuoying',
  ],
  [
    /Shalun.*Board.*12:28/,
    'Chang Jung Christian University',
    'Zhongzhou',
    'Rende',
    "Bao'an",
    /Tainan.*Get off.*12:51/,
  ],
];

test('Ruifang to Tainan at 09:00 rides TRA 207, HSR 625 and TRA 3732', async ({ app }) => {
  const card = app.results.getCard([207, 625, 3732]);
  await app.launch();

  await app.plan.runSearch({ from: RUIFANG, to: TAINAN });

  await expect(app.results.cards.first()).toBeVisible();
  await expect(
    app.getText('Sample timetable'),
    'the database at DATABASE_URL must hold the imported recorded feed',
  ).toBeHidden();
  await expect(card).toContainText(/^09:30.*12:51.*3 h 21 min.*wait 37 min.*NT\$1,509$/);

  await card.click();
  for (const [legIndex, stops] of STOPS_BY_LEG.entries()) {
    await app.route.legs.nth(legIndex).click();
    await expect(app.route.stops).toContainText(stops);
    await expect(app.route.stops).toHaveCount(stops.length);
    await app.goBack();
  }
});
