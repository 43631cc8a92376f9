import { expect, type Locator, type Page } from '@playwright/test';

import type { Locale } from '../../apps/mobile/src/i18n/locale';
import type { Station } from '../support/stations';

const SWIPE_DISTANCE = 140;

/** What every screen shares. Controls are named through `locale`, so either language works. */
export class Screen {
  readonly t: Locale['t'];

  constructor(
    readonly page: Page,
    readonly locale: Locale,
  ) {
    this.t = locale.t;
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A button that is named "label: value". */
  getValueButton(label: string): Locator {
    return this.getButton(new RegExp(`^${label}: `));
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getRadio(name: string): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getTextbox(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Leaves out the screens that stay mounted behind the current one. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  getStationRow(station: Station): Locator {
    const name = this.locale.formatStationWithOperator(station);
    // A station is listed once for each of its lines, and under Recent.
    return this.getButton(new RegExp(`^${name},`)).first();
  }

  /** Answers the open Station Picker. */
  async pickStation(station: Station): Promise<void> {
    const searchField = this.getTextbox(this.t('stations.searchLabel'));
    await searchField.fill(this.locale.formatName(station));
    await this.getStationRow(station).click();
    await searchField.waitFor({ state: 'hidden' });
  }

  /** Answers the open date or time picker, with YYYY-MM-DD or HH:MM. */
  async pickDateOrTime(value: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('textbox').fill(value);
    await this.getButton(this.t('common.done')).click();
  }

  /** Uses the DevTools protocol, because Playwright's touchscreen can only tap. */
  async swipeLeft(row: Locator): Promise<void> {
    await row.scrollIntoViewIfNeeded();
    const box = await row.evaluate((element) => element.getBoundingClientRect());
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Input.synthesizeScrollGesture', {
      gestureSourceType: 'touch',
      x: box.x + box.width - 1,
      y: box.y + box.height / 2,
      xDistance: -SWIPE_DISTANCE,
    });
    await session.detach();
  }

  async waitUntilToastHidden(message: string): Promise<void> {
    await expect(this.getText(message)).toBeInViewport();
    await expect(this.getText(message)).not.toBeInViewport();
  }

  getBackButton(): Locator {
    // React Navigation's browser header names this control in English only.
    return this.page.getByLabel(/back$/).filter({ visible: true });
  }

  /** Waits until the screen has closed. A locator would match the previous screen's button too. */
  async goBack(): Promise<void> {
    const button = await this.getBackButton().elementHandle();
    await button.click();
    await button.waitForElementState('hidden');
  }
}
