import type { App } from '../../pages/App';
import { expect, test } from '../../support/fixtures';
import { parseTime } from '../../support/parseText';
import { readLabels } from '../../support/readLabels';
import { sortAscending } from '../../support/routeMath';
import { TAIPEI } from '../../support/stations';

const REQUEST_TIMEOUT_MS = 10_000;

/** The first and last rows of each column at Taipei between 09:00 and 11:00. */
const SCHEDULED_EDGE_ROWS = {
  N: ['09:00, Puyuma 242', '10:58, Local 1260'],
  S: ['09:00, Fast Local 4001', '10:56, Local 1161'],
};

async function expectTwoHourWindow(app: App) {
  for (const direction of ['N', 'S'] as const) {
    const labels = await readLabels(app.liveBoard.getRows(direction));
    // A late train stays on the board after its scheduled time.
    const dueLabels = labels.filter(
      (label) => !(label.includes(' late') && parseTime(label) < parseTime('09:00')),
    );
    const times = labels.map(parseTime);

    expect(times).toEqual(sortAscending(times));
    expect([dueLabels.at(0), dueLabels.at(-1)]).toEqual(
      SCHEDULED_EDGE_ROWS[direction].map((row) => expect.stringContaining(row)),
    );
  }
}

test.describe('10. Live Board window', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.openTab('LiveBoard');
    await app.liveBoard.chooseStation(TAIPEI);
    await expect(app.liveBoard.liveTag).toBeVisible();
  });

  test('online, with delays', async ({ app }) => {
    await app.launch();
    await app.openTab('LiveBoard');

    await expect(app.liveBoard.liveTag).toHaveText('Live · updated 09:00');
    await expect(app.liveBoard.getRows('S').filter({ hasText: '1309' })).toContainText(
      '16 min late',
    );
    await expectTwoHourWindow(app);
  });

  test('api=slow: scheduled times until the response arrives', async ({ app }) => {
    await app.launch({ api: 'slow' });
    await app.openTab('LiveBoard');

    await expect(app.getText('Getting live data…')).toBeVisible();
    await expectTwoHourWindow(app);
    await expect(app.liveBoard.liveTag).toBeVisible();
  });

  test('api=timeout: scheduled times and "no live data" after 10 s', async ({ app }) => {
    await app.launch({ api: 'timeout' });
    await app.openTab('LiveBoard');
    await expect(app.getText('Getting live data…')).toBeVisible();

    await expect(app.liveBoard.noLiveDataTag).toBeVisible({ timeout: 2 * REQUEST_TIMEOUT_MS });
    await expectTwoHourWindow(app);
  });

  for (const api of ['error', 'offline'] as const) {
    test(`api=${api}: scheduled times and "no live data"`, async ({ app }) => {
      await app.launch({ api });
      await app.openTab('LiveBoard');

      await expect(app.liveBoard.noLiveDataTag).toBeVisible();
      await expect(app.getText(/On time|min late/)).toHaveCount(0);
      await expectTwoHourWindow(app);
    });
  }
});

test.describe('11. Location denied', () => {
  for (const api of ['ok', 'slow', 'error', 'offline'] as const) {
    test(`api=${api}: prompts for a station and shows its board`, async ({ app }) => {
      await app.launch({ location: 'denied' });
      await app.plan.waitUntilLoaded();
      await app.setSwitches({ api });

      await app.openTab('LiveBoard');

      await expect(app.getHeading('Which station?')).toBeVisible();
      await expect(app.getText('Location is off for Twinrail.')).toBeVisible();
      await app.liveBoard.chooseStation(TAIPEI);
      await expectTwoHourWindow(app);
    });
  }
});
