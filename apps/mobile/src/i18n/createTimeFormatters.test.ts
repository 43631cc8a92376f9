import { toInstant } from '@twinrail/planner';

import { LOCALES } from './locale';

const BOTH_LOCALES = [LOCALES.en, LOCALES['zh-Hant']];
const TODAY = '2027-01-08';

it.each([
  [0, ['0 min', '0 分']],
  [59, ['59 min', '59 分']],
  [60, ['1 h', '1 小時']],
  [201, ['3 h 21 min', '3 小時 21 分']],
])('writes a duration of %i minutes as %j', (minutes, expectedTexts) => {
  expect(BOTH_LOCALES.map((locale) => locale.formatDuration(minutes))).toEqual(expectedTexts);
});

it.each([
  [61, ['1 hour 1 minute', '1 小時 1 分鐘']],
  [201, ['3 hours 21 minutes', '3 小時 21 分鐘']],
])('speaks a duration of %i minutes as %j', (minutes, expectedTexts) => {
  expect(BOTH_LOCALES.map((locale) => locale.formatSpokenDuration(minutes))).toEqual(expectedTexts);
});

it.each([
  [75, 'in 1 h 15 min'],
  [1, 'in 1 min'],
  [0, 'now'],
  [-1, 'now'],
])('writes a countdown of %i minutes as %p', (minutes, expectedText) => {
  expect(LOCALES.en.formatCountdown(minutes)).toBe(expectedText);
});

it.each([
  ['full', ['Fri 1 Jan', '1/1（五）']],
  ['dayAndMonth', ['1 Jan', '1/1']],
  ['month', ['January 2027', '2027 年 1 月']],
  ['weekday', ['Fri', '週五']],
  ['day', ['1', '1']],
] as const)('writes 2027-01-01 in the %s style as %j', (style, expectedTexts) => {
  const texts = BOTH_LOCALES.map((locale) => locale.formatDate('2027-01-01', style));

  expect(texts).toEqual(expectedTexts);
});

it.each([
  ['2027-01-06', 'Wed 6 Jan'],
  ['2027-01-07', 'Yesterday'],
  [TODAY, 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-10', 'Sun 10 Jan'],
])('writes the relative date %s as %p', (date, expectedText) => {
  expect(LOCALES.en.formatRelativeDate(date, TODAY)).toBe(expectedText);
});

it('counts a day that daylight saving shortens on the device as a whole day', () => {
  expect(LOCALES.en.formatRelativeDate('2027-03-15', '2027-03-14')).toBe('Tomorrow');
});

it.each([
  [TODAY, '00:15'],
  ['2027-01-09', '00:15 on Sat 9 Jan'],
])('speaks 00:15 in Taiwan on %s as %p', (date, expectedText) => {
  expect(LOCALES.en.formatSpokenTime(toInstant(date, '00:15'), TODAY)).toBe(expectedText);
});
