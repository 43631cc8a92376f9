import { getTrainType } from '@twinrail/planner';

import { buildTestTimetable } from '../../../testing/testNetwork';
import { findTicketRule } from './findTicketRule';

describe('findTicketRule', () => {
  it.each([
    ['Local', 'unreserved'],
    ['Puyuma', 'noIcCard'],
    ['Tze-Chiang', undefined],
    ['HSR', undefined],
  ])('for %s is %p', (typeId, expected) => {
    expect(findTicketRule(getTrainType(buildTestTimetable(), typeId))).toBe(expected);
  });
});
