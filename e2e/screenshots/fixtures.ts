import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../support/createConfig';
import { test as base, expect } from '../support/fixtures';
import { createLargeTextStyles } from './createLargeTextStyles';

export interface ScreenshotOptions {
  fontScale: number;
}

interface ScreenshotFixtures {
  /** Waits for `subject`, scrolls it into view, and writes `name`.png in both themes. */
  captureState: (name: string, subject: Locator) => Promise<void>;
}

/** Repeats until two screenshots are equal, so that lists have rendered and motion has ended. */
async function writeStableScreenshot(page: Page, outputPath: string): Promise<void> {
  let previousImage: Buffer = Buffer.alloc(0);

  async function isImageUnchanged(): Promise<boolean> {
    const image = await page.screenshot({ path: outputPath, animations: 'disabled' });
    const isUnchanged = image.equals(previousImage);
    previousImage = image;
    return isUnchanged;
  }

  await expect.poll(isImageUnchanged, { intervals: [0] }).toBe(true);
}

export const test = base.extend<ScreenshotOptions & ScreenshotFixtures>({
  fontScale: [1, { option: true }],

  async initialSwitches({ fontScale }, use) {
    await use({ fontScale });
  },

  async page({ page, fontScale }, use) {
    if (fontScale !== 1) {
      await page.addInitScript((css) => {
        const styleSheet = new CSSStyleSheet();
        styleSheet.replaceSync(css);
        document.adoptedStyleSheets = [styleSheet];
      }, createLargeTextStyles(fontScale));
    }
    await use(page);
  },

  async captureState({ page }, use, { project }) {
    await use(async (name, subject) => {
      await expect(subject.first()).toBeVisible();
      await subject.first().scrollIntoViewIfNeeded();
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await writeStableScreenshot(
          page,
          path.join(ROOT_DIRECTORY, 'screenshots', `${project.name}-${colorScheme}`, `${name}.png`),
        );
      }
    });
  },
});
