import type { Locator } from '@playwright/test';
import type { EmptyResultCause } from '@twinrail/planner';

import { parseRouteCard, type RouteCardValues } from '../support/parseText';
import { Screen } from './Screen';

export class ResultsScreen extends Screen {
  readonly cards = this.getButton(new RegExp(this.t('rail.spoken.takes', { duration: '\\d' })));
  readonly sortButton = this.getValueButton(this.t('results.sort'));
  readonly earlierButton = this.getButton(this.t('results.page.earlier'));
  readonly laterButton = this.getButton(this.t('results.page.later'));

  /** The first card whose route rides exactly `trainNumbers`. */
  getCard(trainNumbers: number[]): Locator {
    const trains = trainNumbers.map((number) => `\\D+ ${number}`).join(this.t('rail.spoken.then'));
    return this.getButton(new RegExp(`${this.t('rail.spoken.byTrains', { trains })}(,|$)`)).first();
  }

  getEmptyHeading(cause: EmptyResultCause['kind']): Locator {
    return this.getHeading(this.t(`results.empty.${cause}.title`));
  }

  async readCards(): Promise<RouteCardValues[]> {
    // The list renders in batches, and this button follows its last card.
    await this.laterButton.waitFor();
    return (await this.cards.allInnerTexts()).map(parseRouteCard);
  }
}
