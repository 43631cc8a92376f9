import { test as base, expect } from '@playwright/test';

import type { Switches } from '../../apps/mobile/dev/switches';
import type { Locale } from '../../apps/mobile/src/i18n/locale';
import { App } from '../pages/App';
import { ApiOverrides } from './ApiOverrides';
import { LOCALES } from './appModules';
import { FROZEN_TIME } from './environment';

interface Fixtures {
  /** Matches the errors that a test causes on purpose. Any other error fails the test. */
  expectedErrorPattern: RegExp | null;
  initialSwitches: Partial<Switches>;
  app: App;
  t: Locale['t'];
  api: ApiOverrides;
}

export const test = base.extend<Fixtures>({
  expectedErrorPattern: [null, { option: true }],
  initialSwitches: [{}, { option: true }],

  async page({ page, expectedErrorPattern }, use) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
    });
    // A phone app has no favicon, and Chromium logs the 404 as an error.
    await page.route('/favicon.ico', (route) => route.fulfill({ status: 204 }));

    await use(page);

    const unexpectedErrors = errors.filter((error) => !expectedErrorPattern?.test(error));
    expect(unexpectedErrors, 'page and console errors').toEqual([]);
  },

  async app({ page, locale, initialSwitches }, use) {
    const language = locale === 'zh-TW' ? 'zh-Hant' : 'en';
    await use(new App(page, LOCALES[language], { now: FROZEN_TIME, ...initialSwitches }));
  },

  async t({ app }, use) {
    await use(app.t);
  },

  async api({ page }, use) {
    await use(new ApiOverrides(page));
  },
});

export { expect };
