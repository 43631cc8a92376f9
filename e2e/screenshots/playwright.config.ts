import { defineConfig } from '@playwright/test';

import { createConfig, getSampleDatabaseUrl } from '../support/createConfig';
import type { ScreenshotOptions } from './fixtures';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

// Each project writes screenshots/<name>-light/ and screenshots/<name>-dark/.
export default defineConfig<ScreenshotOptions>(createConfig(getSampleDatabaseUrl()), {
  timeout: 180_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'en-390', use: { locale: 'en-US', viewport: LARGE_PHONE } },
    { name: 'en-320', use: { locale: 'en-US', viewport: SMALL_PHONE } },
    { name: 'zh-390', use: { locale: 'zh-TW', viewport: LARGE_PHONE } },
    { name: 'zh-320', use: { locale: 'zh-TW', viewport: SMALL_PHONE } },
    { name: 'en-320-large-text', use: { locale: 'en-US', viewport: SMALL_PHONE, fontScale: 2 } },
  ],
});
