import { LOCALES } from '../../i18n';
import { describeStatus } from './describeStatus';

function describeDelay(delayMinutes: number | null, isCancelled = false) {
  return describeStatus(LOCALES.en, { delayMinutes, isCancelled });
}

describe('describeStatus', () => {
  it('says nothing about an unknown delay', () => {
    expect(describeDelay(null)).toBeUndefined();
  });

  it('calls a delay of zero on time', () => {
    expect(describeDelay(0).text).toBe('On time');
  });

  it('speaks a delay with full units', () => {
    expect(describeDelay(7)).toMatchObject({ text: '7 min late', spokenText: '7 minutes late' });
  });

  it('puts a cancellation before a delay', () => {
    expect(describeDelay(7, true).text).toBe('Cancelled');
  });
});
