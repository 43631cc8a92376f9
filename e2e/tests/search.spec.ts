import { expect, test } from '../support/fixtures';
import { parseTime } from '../support/parseText';
import { listWaitMinutes, sortAscending } from '../support/routeMath';
import { COMBINED_ROUTE, HIGH_SPEED_ROUTE } from '../support/sampleRoutes';
import { HSR_ZUOYING, HUALIEN, TAIPEI, TAOYUAN } from '../support/stations';

test.beforeEach(({ app }) => app.launch());

test('Arrive by opens at the latest route that arrives in time', async ({ app }) => {
  await app.plan.runSearch({ ...HIGH_SPEED_ROUTE, timeMode: 'arrival', time: '13:00' });

  for (const { departure, arrival } of await app.results.readCards()) {
    expect(departure).toBeGreaterThanOrEqual(parseTime('09:00'));
    expect(arrival).toBeLessThanOrEqual(parseTime('13:00'));
  }
  await expect(app.results.cards.last()).toHaveAccessibleName(/^departs 10:54, arrives 12:53/);
  await expect(app.results.cards.last()).toBeInViewport();
});

test("Earlier trains extends a list that ends with the day's last route", async ({ app }) => {
  await app.plan.runSearch({ ...HIGH_SPEED_ROUTE, time: '21:00' });
  await expect(app.results.cards.first()).toHaveAccessibleName(/^departs 21:/);
  await expect(app.results.cards.last()).toContainText(/^21:54.*Last of the day/);

  await app.results.earlierButton.click();

  await expect(app.results.getCard([659])).toHaveAccessibleName(/^departs 20:54/);
});

test('an empty night offers the first route of the next morning', async ({ app }) => {
  await app.setClock('23:00');

  await app.plan.runSearch(HIGH_SPEED_ROUTE);

  await expect(app.results.getEmptyHeading('noMoreTrains')).toBeVisible();
  await expect(app.getHeading('First train tomorrow')).toBeVisible();
  await expect(app.results.cards).toHaveAccessibleName(/^departs 06:09, arrives 08:29/);
});

test('each highlight applies its sort', async ({ app }) => {
  const sortKeys = [
    ['Fastest', 'totalMinutes'],
    ['Cheapest', 'fareNtd'],
    ['Fewest transfers', 'transferCount'],
  ] as const;
  await app.plan.runSearch(COMBINED_ROUTE);
  const cards = await app.results.readCards();

  for (const [label, key] of sortKeys) {
    await app.getValueButton(label).click();

    await expect
      .poll(async () => (await app.results.readCards()).map((card) => card[key]))
      .toEqual(sortAscending(cards.map((card) => card[key])));
  }
});

test('the IC card option leaves out trains that need a ticket', async ({ app }) => {
  const puyumaCard = app.results.getCard([242]);
  await app.plan.runSearch({ from: TAIPEI, to: HUALIEN });
  await expect(puyumaCard).toBeVisible();

  await app.goBack();
  await app.options.changeOption(app.options.icCardSwitch);
  await app.plan.searchButton.click();

  await expect(app.getText('IC card trains only on TRA')).toBeVisible();
  await expect(app.results.getCard([4004])).toBeVisible();
  await expect(puyumaCard).toBeHidden();
});

test('extra transfer time lengthens the transfers', async ({ app }) => {
  await app.options.changeOption(app.options.getExtraTransferRadio(20));

  await app.plan.runSearch(COMBINED_ROUTE);

  await expect(app.getText('+20 min per transfer')).toBeVisible();
  // Without the option, 551 connects with HSR 209 in 19 min.
  await expect(app.results.getCard(COMBINED_ROUTE.trainNumbers)).toBeHidden();
  await app.results.getCard([551, 619, 3766]).click();
  expect(listWaitMinutes(await app.route.readLegs())).toEqual([54, 48]);
});

test('Results offers the search from a nearby high-speed station', async ({ app }) => {
  await app.plan.runSearch({ from: TAOYUAN, to: HSR_ZUOYING });
  await expect(app.getText(/HSR Taoyuan is a separate station, 10\.\d km from TRA/)).toBeVisible();

  await app.getButton('Search from it').click();

  await expect(app.getHeading('HSR Taoyuan → HSR Zuoying')).toBeVisible();
  await expect(app.results.cards.first()).toHaveAccessibleName(/by HSR \d+/);
});

test('a pinned route shows its next departure on Plan', async ({ app }) => {
  await app.plan.runSearch({ from: TAIPEI, to: HUALIEN });
  await app.openTab('History');

  await app.history.pinEntry(TAIPEI, HUALIEN);
  await app.openTab('Plan');

  await expect(app.getJourneyCard(TAIPEI, HUALIEN)).toContainText(/09:02.*242.*in 2 min/);
});
