import type { Locator } from '@playwright/test';

/** Waits for the first match of `locator`, then returns the `aria-label` of every match. */
export async function readLabels(locator: Locator): Promise<string[]> {
  await locator.first().waitFor();
  return locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel ?? ''));
}
