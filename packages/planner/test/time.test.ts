import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import {
  addDaysToDate,
  countDaysBetween,
  countMinutesBetween,
  toInstant,
  toIsoInstant,
  toTaiwanDate,
  toTaiwanTime,
} from '../src';

describe.each([
  ['Asia/Taipei', -480],
  ['UTC', 0],
  ['America/Los_Angeles', 480],
])('on a device in %s', (timeZone, winterOffsetMinutes) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
  });
  afterAll(() => {
    vi.unstubAllEnvs();
  });

  it('runs in that zone', () => {
    expect(new Date('2027-01-08T00:00Z').getTimezoneOffset()).toBe(winterOffsetMinutes);
  });

  it('reads a date and a time as Taiwan time', () => {
    expect(toInstant('2027-01-08', '07:30')).toBe(Date.parse('2027-01-07T23:30Z'));
  });

  it.each([
    ['2027-01-07T15:59:59Z', '2027-01-07', '23:59'],
    ['2027-01-07T16:00:00Z', '2027-01-08', '00:00'],
    // 02:30 does not exist on this date in Los Angeles.
    ['2027-03-13T18:30:00Z', '2027-03-14', '02:30'],
  ])('formats %s as %s %s', (isoInstant, date, time) => {
    const instant = Date.parse(isoInstant);

    expect([toTaiwanDate(instant), toTaiwanTime(instant)]).toEqual([date, time]);
  });

  it('writes an ISO instant with the offset of Taiwan', () => {
    expect(toIsoInstant(Date.parse('2027-01-07T23:30:05Z'))).toBe('2027-01-08T07:30:05+08:00');
  });

  describe.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-13', 2, '2027-03-15'],
    ['2027-11-06', 2, '2027-11-08'],
  ])('%s plus %i days', (startDate, dayCount, endDate) => {
    it(`is ${endDate}`, () => {
      expect(addDaysToDate(startDate, dayCount)).toBe(endDate);
    });

    it('is counted in whole days', () => {
      expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
    });
  });
});

describe('toInstant', () => {
  it.each([
    ['2027-02-30', '08:00'],
    ['2027-01-08', '25:00'],
    ['8 January', '08:00'],
  ])('rejects %s %s', (date, time) => {
    expect(() => toInstant(date, time)).toThrow(`date "${date}" and time "${time}"`);
  });
});

describe('countMinutesBetween', () => {
  it.each([
    [119_999, 1],
    [120_000, 2],
    [-90_000, -1],
  ])('counts %i ms as %i minutes', (endAt, expected) => {
    expect(countMinutesBetween(0, endAt)).toBe(expected);
  });
});
