import type { Locator } from '@playwright/test';
import type { Operator } from '@twinrail/planner';

import { Screen } from './Screen';

export class OptionsSheet extends Screen {
  readonly icCardSwitch = this.page.getByRole('switch', { name: this.t('options.icCardOnly') });

  getModeCheckbox(mode: Operator): Locator {
    return this.page.getByRole('checkbox', { name: this.t(`options.mode.${mode}`) });
  }

  getExtraTransferRadio(minutes: number): Locator {
    return this.getRadio(this.locale.formatSpokenDuration(minutes));
  }

  async openSheet(): Promise<void> {
    await this.getValueButton(this.t('options.title')).click();
  }

  /** Opens the sheet from Plan, presses `control` and closes the sheet. */
  async changeOption(control: Locator): Promise<void> {
    await this.openSheet();
    await control.click();
    await this.getButton(this.t('common.done')).click();
  }
}
