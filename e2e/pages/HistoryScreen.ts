import type { Station } from '../support/stations';
import { Screen } from './Screen';

export class HistoryScreen extends Screen {
  readonly entries = this.page.getByRole('button').filter({ hasText: '→' });

  async pinEntry(from: Station, to: Station): Promise<void> {
    const name = this.locale.formatEndpoints(from, to);
    await this.getButton(this.t('history.pin', { name })).click();
    await this.getButton(this.t('history.unpin', { name })).waitFor();
  }
}
