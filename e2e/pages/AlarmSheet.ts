import { Screen } from './Screen';

export class AlarmSheet extends Screen {
  readonly toggle = this.page.getByRole('switch', { name: this.t('alarms.title') });
  readonly setButton = this.getButton(new RegExp(this.t('alarms.set', { time: '.+' })));

  /** `leadMinutes` is one of the sheet's presets. */
  async setAlarm(leadMinutes: number): Promise<void> {
    await this.getRadio(this.locale.formatSpokenDuration(leadMinutes)).click();
    await this.setButton.click();
  }
}
