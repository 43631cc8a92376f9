import type { Locator, Page } from '@playwright/test';

import type { Switches } from '../../apps/mobile/dev/switches';
import type { Locale } from '../../apps/mobile/src/i18n/locale';
import { APP_URL, formatInstant } from '../support/environment';
import type { SampleRoute } from '../support/sampleRoutes';
import type { Station } from '../support/stations';
import { AlarmSheet } from './AlarmSheet';
import { BookingForm } from './BookingForm';
import { HistoryScreen } from './HistoryScreen';
import { LiveBoardScreen } from './LiveBoardScreen';
import { OptionsSheet } from './OptionsSheet';
import { PlanScreen, type Search } from './PlanScreen';
import { ResultsScreen } from './ResultsScreen';
import { RouteScreen } from './RouteScreen';
import { Screen } from './Screen';

declare global {
  interface Window {
    setSwitches: (changes: Partial<Switches>) => void;
  }
}

export type TabName = 'Plan' | 'Trips' | 'LiveBoard' | 'Bookings' | 'History';

/** The app on a phone: its screens, and the switches of the dev entry's stand-ins. */
export class App extends Screen {
  readonly plan = new PlanScreen(this.page, this.locale);
  readonly options = new OptionsSheet(this.page, this.locale);
  readonly results = new ResultsScreen(this.page, this.locale);
  readonly route = new RouteScreen(this.page, this.locale);
  readonly alarm = new AlarmSheet(this.page, this.locale);
  readonly bookingForm = new BookingForm(this.page, this.locale);
  readonly liveBoard = new LiveBoardScreen(this.page, this.locale);
  readonly history = new HistoryScreen(this.page, this.locale);

  constructor(
    page: Page,
    locale: Locale,
    private readonly switches: Partial<Switches>,
  ) {
    super(page, locale);
  }

  /** Loads the page. A second call is a restart, which keeps storage and the earlier switches. */
  async launch(changes: Partial<Switches> = {}): Promise<void> {
    Object.assign(this.switches, changes);
    const parameters = Object.entries(this.switches).map(([name, value]) => [name, String(value)]);
    await this.page.goto(`/?${new URLSearchParams(parameters)}`);
    await this.getTab('Plan').waitFor();
  }

  async setSwitches(changes: Partial<Switches>): Promise<void> {
    Object.assign(this.switches, changes);
    await this.page.evaluate((values) => window.setSwitches(values), changes);
  }

  async setClock(time: string, date?: string): Promise<void> {
    await this.setSwitches({ now: formatInstant(time, date) });
  }

  /** Cuts the browser's network. The bundle stays loadable, as it is on a phone. */
  async enableAirplaneMode(): Promise<void> {
    await this.page.route(`${APP_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.context().setOffline(true);
    await this.setSwitches({ api: 'offline' });
  }

  getTab(name: TabName): Locator {
    return this.page.getByRole('tab', { name: this.t(`tabs.${name}`), exact: true });
  }

  /** Goes back through any stack screens first, since they cover the tab bar. */
  async openTab(name: TabName): Promise<void> {
    while (await this.getTab(name).isHidden()) await this.goBack();
    await this.getTab(name).click();
  }

  /** A card in My Trips, or a pinned route on Plan. */
  getJourneyCard(from: Station, to: Station): Locator {
    return this.page.getByRole('button').filter({ hasText: this.locale.formatEndpoints(from, to) });
  }

  /** The button that a swipe reveals in My Trips and in History. */
  getDeleteButton(from: Station, to: Station): Locator {
    const name = this.locale.formatEndpoints(from, to);
    return this.getButton(this.t('common.deleteNamed', { name }));
  }

  /** Searches from Plan and opens the first route that rides `trainNumbers`. */
  async openRoute({ trainNumbers, ...search }: SampleRoute): Promise<void> {
    await this.plan.runSearch(search);
    await this.results.getCard(trainNumbers).click();
    await this.route.legs.first().waitFor();
  }

  async saveRoute(route: SampleRoute): Promise<void> {
    await this.openRoute(route);
    await this.route.saveTrip();
  }

  async openTrip({ from, to }: Search): Promise<void> {
    await this.openTab('Trips');
    await this.getJourneyCard(from, to).click();
  }

  async updateTimetable(): Promise<void> {
    await this.openTab('Plan');
    await this.openSettings();
    await this.getButton(this.t('settings.timetable.refresh')).click();
    await this.getText(this.t('settings.timetable.upToDate')).waitFor();
  }

  async openSettings(): Promise<void> {
    await this.options.openSheet();
    await this.getButton(this.t('options.settings')).click();
  }
}
