import type { Station } from '../support/stations';
import { Screen } from './Screen';

const TEXT_FIELDS = ['trainNumber', 'code', 'tickets', 'note'] as const;

export interface BookingValues extends Partial<Record<(typeof TEXT_FIELDS)[number], string>> {
  from?: Station;
  to?: Station;
  travelDate?: string;
}

export class BookingForm extends Screen {
  async fillForm(values: BookingValues): Promise<void> {
    for (const field of ['from', 'to'] as const) {
      const station = values[field];
      if (!station) continue;
      await this.getValueButton(this.t(`bookingForm.field.${field}`)).click();
      await this.pickStation(station);
    }
    if (values.travelDate) {
      await this.getValueButton(this.t('bookingForm.field.travelDate')).click();
      await this.pickDateOrTime(values.travelDate);
    }
    for (const field of TEXT_FIELDS) {
      const text = values[field];
      if (text) await this.getTextbox(this.t(`bookingForm.field.${field}`)).fill(text);
    }
  }

  async submitForm(values: BookingValues): Promise<void> {
    await this.fillForm(values);
    await this.getButton(this.t('bookingForm.save')).click();
  }

  /** Submits valid `values` and waits until the form has closed. */
  async saveBooking(values: BookingValues): Promise<void> {
    await this.submitForm(values);
    await this.getTextbox(this.t('bookingForm.field.code')).waitFor({ state: 'hidden' });
  }
}
