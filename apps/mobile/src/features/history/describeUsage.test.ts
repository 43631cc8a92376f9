import { getInstant, TODAY } from '../../../testing/testNetwork';
import { LOCALES } from '../../i18n';
import { describeUsage } from './describeUsage';

const NOW = getInstant('09:00');

describe('describeUsage', () => {
  it.each([
    ['1 min ago', '08:59', TODAY],
    ['59 min ago', '08:01', TODAY],
    ['Today', '08:00', TODAY],
    ['Today', '00:00', TODAY],
    ['Yesterday', '23:59', '2027-01-07'],
    ['Wed 6 Jan', '07:00', '2027-01-06'],
  ])('at 09:00 is "%s" for a search at %s on %s', (expectedText, time, date) => {
    const entry = { pinned: false, lastUsedAt: getInstant(time, date) };

    expect(describeUsage(LOCALES.en, entry, NOW)).toBe(expectedText);
  });

  it('is "just now" throughout the current minute', () => {
    expect(describeUsage(LOCALES.en, { pinned: false, lastUsedAt: NOW + 59_000 }, NOW)).toBe(
      'just now',
    );
  });

  it('gives no negative age after the clock is set back', () => {
    const entry = { pinned: false, lastUsedAt: getInstant('09:30') };

    expect(describeUsage(LOCALES.en, entry, NOW)).toBe('Today');
  });

  it.each([
    [1, 'searched once'],
    [12, 'searched 12 times'],
  ])('gives the use count %i of a pinned entry', (useCount, expectedText) => {
    expect(describeUsage(LOCALES.en, { pinned: true, useCount }, NOW)).toBe(expectedText);
  });
});
