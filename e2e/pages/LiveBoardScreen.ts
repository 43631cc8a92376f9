import type { Locator } from '@playwright/test';
import type { Direction } from '@twinrail/planner';

import type { Station } from '../support/stations';
import { Screen } from './Screen';

export class LiveBoardScreen extends Screen {
  readonly stationButton = this.getButton(
    new RegExp(this.t('live.changeStation', { station: '.+' })),
  );
  readonly liveTag = this.getText(new RegExp(this.t('live.updatedAt', { time: '.+' })));
  readonly noLiveDataTag = this.getText(this.t('live.noLiveData'));

  getRows(direction: Direction): Locator {
    return this.page
      .getByRole('group', { name: this.t(`live.direction.${direction}`) })
      .getByRole('button');
  }

  /** Works from the prompt and from another station's board. */
  async chooseStation(station: Station): Promise<void> {
    await this.getButton(this.t('stations.choose')).or(this.stationButton).click();
    await this.pickStation(station);
  }
}
