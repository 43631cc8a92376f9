import type { Locator } from '@playwright/test';

import { parseLegLabel, type LegValues } from '../support/parseText';
import { readLabels } from '../support/readLabels';
import { Screen } from './Screen';

/** Route Detail, of a search result or of a saved trip, and the Train Stops that it opens. */
export class RouteScreen extends Screen {
  readonly legs = this.getButton(
    new RegExp(`, ${this.t('route.spoken.board', { station: '.+', time: '.+' })}`),
  );
  readonly bookButtons = this.getButton(this.t('route.book'));
  readonly alarmButtons = this.getButton(this.t('alarms.status.off'));
  readonly rerouteButtons = this.getButton(this.t('route.findAnotherWay'));
  readonly stops = this.page.getByRole('listitem');

  getMarkedStop(mark: 'board' | 'alight'): Locator {
    return this.stops.filter({ hasText: this.t(`stops.mark.${mark}`) });
  }

  async readLegs(): Promise<LegValues[]> {
    return (await readLabels(this.legs)).map(parseLegLabel);
  }

  async saveTrip(): Promise<void> {
    await this.getButton(this.t('route.save')).click();
    await this.getButton(this.t('route.saved')).waitFor();
  }

  async openBookingForm(bookableLegIndex = 0): Promise<void> {
    await this.bookButtons.nth(bookableLegIndex).click();
    await this.getButton(this.t('bookingPage.saveCode')).click();
  }
}
