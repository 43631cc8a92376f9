import { toInstant } from '@twinrail/planner';

import { formatDayOffset } from './formatDayOffset';

it.each([
  ['2027-01-07', '23:59', '−1'],
  ['2027-01-08', '00:00', ''],
  ['2027-01-08', '23:59', ''],
  ['2027-01-09', '00:00', '+1'],
])('marks %s %s in Taiwan with %p, relative to 2027-01-08', (date, time, expectedText) => {
  expect(formatDayOffset(toInstant(date, time), '2027-01-08')).toBe(expectedText);
});
