import { expect, test } from '../../support/fixtures';
import { readLabels } from '../../support/readLabels';
import { listWaitMinutes, sortAscending, sumValues } from '../../support/routeMath';
import { COMBINED_ROUTE } from '../../support/sampleRoutes';
import { HSR_ZUOYING, RUIFANG, TAICHUNG, TAINAN } from '../../support/stations';

test.beforeEach(({ app }) => app.launch());

test('1. Mode options', async ({ app, page }) => {
  const conventional = app.options.getModeCheckbox('TRA');
  const highSpeed = app.options.getModeCheckbox('HSR');
  await app.options.openSheet();
  await expect(conventional).toBeChecked();

  await conventional.click();
  await expect(conventional).not.toBeChecked();
  await expect(page.getByRole('alert')).toBeHidden();
  await highSpeed.click();

  await expect(page.getByRole('alert')).toHaveText('Keep at least one railway ticked');
  await expect(highSpeed).toBeChecked();
});

test('2. Combined route', async ({ app }) => {
  await app.plan.runSearch({ from: RUIFANG, to: HSR_ZUOYING });
  const combinedCards = [...(await app.results.readCards()).entries()].filter(([, { trains }]) =>
    ['TRA', 'HSR'].every((operator) => trains.some((train) => train.startsWith(operator))),
  );
  expect(combinedCards.length).toBeGreaterThan(1);

  for (const [index, card] of combinedCards) {
    await app.results.cards.nth(index).click();
    const legs = await app.route.readLegs();
    const rideMinutes = sumValues(legs.map((leg) => leg.arrival - leg.departure));
    const waitMinutes = sumValues(listWaitMinutes(legs));

    expect(card, card.trains.join(', ')).toMatchObject({
      totalMinutes: rideMinutes + waitMinutes,
      waitMinutes,
      transferCount: legs.length - 1,
      fareNtd: sumValues(legs.map((leg) => leg.fareNtd)),
    });
    await app.goBack();
  }
});

test('3. Sorting', async ({ app }) => {
  const readFares = async () => (await app.results.readCards()).map((card) => card.fareNtd);
  await app.plan.runSearch({ from: RUIFANG, to: TAINAN });
  const fares = await readFares();
  expect(fares.length).toBeGreaterThanOrEqual(5);
  expect(fares).not.toEqual(sortAscending(fares));

  await app.results.sortButton.click();
  await app.getRadio('Lowest fare').click();

  await expect.poll(readFares).toEqual(sortAscending(fares));
});

test('4. Via station', async ({ app }) => {
  await app.plan.runSearch({ from: RUIFANG, to: TAINAN, via: TAICHUNG });
  expect((await app.results.readCards()).length).toBeGreaterThan(1);

  for (const card of await app.results.cards.all()) {
    await card.click();
    expect(await app.route.readLegs()).toMatchObject([
      { boardStation: 'Ruifang', alightStation: 'Taichung' },
      { boardStation: 'Taichung', alightStation: 'Tainan' },
    ]);
    await app.goBack();
  }
});

test('6. Train stops', async ({ app }) => {
  await app.openRoute(COMBINED_ROUTE);

  await app.route.legs.nth(1).click();

  expect(await readLabels(app.route.stops)).toEqual([
    'Nangang, departs 10:10',
    'Taipei, arrives 10:17, departs 10:19',
    'Banqiao, Board, arrives 10:26, departs 10:28',
    'Taichung, arrives 11:05, departs 11:07',
    'Tainan, Get off, arrives 11:43, departs 11:45',
    'Zuoying, arrives 11:57',
  ]);
  const hasBackground = await app.route.stops.evaluateAll((rows) =>
    rows.map((row) => getComputedStyle(row).backgroundColor !== 'rgba(0, 0, 0, 0)'),
  );
  expect(hasBackground).toEqual([false, false, true, false, true, false]);
});
