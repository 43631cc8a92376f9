import { COMBINED_ROUTE } from '../support/sampleRoutes';
import { test } from './fixtures';

const RECORD_TABS = ['Trips', 'Bookings', 'History'] as const;

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.plan.fillForm(COMBINED_ROUTE);
});

test('storage that is slow to read', async ({ app, page, t, captureState }) => {
  // Records load after the cached timetable's checksum, which this never finishes.
  await page.addInitScript(() => {
    crypto.subtle.digest = () => new Promise(() => undefined);
  });
  await app.launch();

  for (const tab of RECORD_TABS) {
    await app.openTab(tab);
    await captureState(`${tab.toLowerCase()}-loading`, app.getText(t('common.loading')));
  }
});

test('storage that is damaged', async ({ app, page, t, captureState }) => {
  await page.evaluate(() => {
    for (const name of ['trip', 'booking', 'history']) localStorage.setItem(`${name}:damaged`, '{');
  });
  await app.launch();
  await app.openTab('Trips');
  await captureState('trips-unreadable', app.getText(t('common.unreadableRecords', { count: 1 })));

  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('simulated read failure');
    };
  });
  await app.launch();
  for (const tab of RECORD_TABS) {
    await app.openTab(tab);
    await captureState(`${tab.toLowerCase()}-error`, app.getHeading(t('common.readFailed.title')));
  }
});

test('storage that is full', async ({ app, page, t, captureState }) => {
  await app.openRoute(COMBINED_ROUTE);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('simulated write failure');
    };
  });
  await app.getButton(t('route.save')).click();
  await captureState('route-save-error', app.getText(t('common.writeFailed')));
});

test.describe('a render error', () => {
  test.use({ expectedErrorPattern: /simulated render failure/ });

  test('reaches the root error screen', async ({ app, page, t, captureState }) => {
    // Results formats its fares with this.
    await page.evaluate(() => {
      Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
        get() {
          throw new Error('simulated render failure');
        },
      });
    });
    await app.plan.searchButton.click();
    await captureState('root-error', app.getHeading(t('common.crash.title')));
  });
});
