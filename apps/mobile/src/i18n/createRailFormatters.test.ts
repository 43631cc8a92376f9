import { getStation, getTrainType } from '@twinrail/planner';

import { buildTestTimetable, HSR_TAINAN, TAINAN } from '../../testing/testNetwork';
import { LOCALES } from './locale';

const BOTH_LOCALES = [LOCALES.en, LOCALES['zh-Hant']];
const timetable = buildTestTimetable();

it.each([
  [22, ['NT$22', 'NT$22']],
  [1509, ['NT$1,509', 'NT$1,509']],
  [null, ['fare unavailable', '暫無票價']],
])('writes the fare %p as %j', (fareNtd, expectedTexts) => {
  expect(BOTH_LOCALES.map((locale) => locale.formatFare(fareNtd))).toEqual(expectedTexts);
});

it('speaks a fare with the name of its currency', () => {
  const texts = BOTH_LOCALES.map((locale) => locale.formatSpokenFare(1509));

  expect(texts).toEqual(['1509 New Taiwan dollars', '新臺幣 1509 元']);
});

it('names the operator of a high-speed station only', () => {
  const texts = BOTH_LOCALES.map((locale) =>
    locale.formatEndpoints(getStation(timetable, TAINAN), getStation(timetable, HSR_TAINAN)),
  );

  expect(texts).toEqual(['Tainan → HSR Tainan', '臺南 → 高鐵台南']);
});

it('shortens a long name in a title, so that the destination stays in view', () => {
  const tainan = getStation(timetable, TAINAN);
  const university = { ...tainan, nameEn: 'Chang Jung Christian University' };

  expect(LOCALES.en.formatEndpointsTitle(university, tainan)).toBe('Chang Jung… → Tainan');
});

it.each([
  ['TRA', 'Puyuma', '207', ['TRA Express 207', '普悠瑪 207']],
  ['TRA', 'Local', '3732', ['TRA Local 3732', '區間 3732']],
  ['HSR', 'HSR', '0625', ['HSR 625', '高鐵 625']],
] as const)('writes the %s train %s %s as %j', (operator, typeId, trainNumber, expectedTexts) => {
  const train = { operator, trainNumber, trainType: getTrainType(timetable, typeId) };

  expect(BOTH_LOCALES.map((locale) => locale.formatTrain(train))).toEqual(expectedTexts);
});

it('names a train without a type by its operator', () => {
  const text = LOCALES.en.formatTrain({ operator: 'TRA', trainNumber: '123', trainType: null });

  expect(text).toBe('TRA 123');
});

it('separates the number from a type name that ends in a digit', () => {
  const trainType = getTrainType(timetable, 'Tze-Chiang 3000');

  const text = LOCALES.en.formatTrainWithType({ operator: 'TRA', trainNumber: '207', trainType });

  expect(text).toBe('Tze-Chiang 3000 · 207');
});

it.each([
  [0, ['Direct', '直達']],
  [1, ['1 transfer', '轉乘 1 次']],
  [2, ['2 transfers', '轉乘 2 次']],
])('writes %i transfers as %j', (count, expectedTexts) => {
  expect(BOTH_LOCALES.map((locale) => locale.formatTransfers(count))).toEqual(expectedTexts);
});

it('writes a wait of over an hour in minutes', () => {
  expect(LOCALES.en.formatWait(75)).toBe('wait 75 min');
});

it.each([
  [['HSR'], 'HSR'],
  [['HSR', 'TRA'], 'TRA + HSR'],
] as const)('writes the modes %j as %p', (modes, expectedText) => {
  expect(LOCALES.en.formatModes(modes)).toBe(expectedText);
});
