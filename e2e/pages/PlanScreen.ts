import type { Station } from '../support/stations';
import { Screen } from './Screen';

export interface Search {
  from: Station;
  to: Station;
  via?: Station;
  timeMode?: 'departure' | 'arrival';
  /** YYYY-MM-DD */
  date?: string;
  /** HH:MM */
  time?: string;
}

export class PlanScreen extends Screen {
  readonly fromButton = this.getValueButton(this.t('plan.label.from'));
  readonly toButton = this.getValueButton(this.t('plan.label.to'));
  readonly searchButton = this.getButton(this.t('plan.search'));

  /** Waits for the cache's manifest too, because the form also paints before a first download. */
  async waitUntilLoaded(): Promise<void> {
    await this.page.waitForFunction(() => localStorage.getItem('timetable'));
    await this.searchButton.waitFor();
  }

  /** Fields that `search` leaves out keep their values. */
  async fillForm({ from, to, via, timeMode, date, time }: Search): Promise<void> {
    await this.waitUntilLoaded();
    await this.fromButton.click();
    await this.pickStation(from);
    await this.toButton.click();
    await this.pickStation(to);
    if (via) {
      await this.getButton(this.t('plan.addVia')).click();
      await this.pickStation(via);
    }
    if (timeMode) await this.getRadio(this.t(`plan.timeMode.${timeMode}`)).click();
    if (date) {
      await this.getValueButton(this.t('plan.date')).click();
      await this.pickDateOrTime(date);
    }
    if (time) {
      await this.getValueButton(this.t('plan.time')).click();
      await this.pickDateOrTime(time);
    }
  }

  async runSearch(search: Search): Promise<void> {
    await this.fillForm(search);
    await this.searchButton.click();
  }
}
