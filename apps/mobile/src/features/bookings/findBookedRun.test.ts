import {
  buildTestTimetable,
  getInstant,
  NANGANG,
  TODAY,
  TOMORROW,
} from '../../../testing/testNetwork';
import { buildBooking, buildNightJourney, NIGHT_TRAIN } from '../../../testing/travelFixtures';
import { findBookedRun } from './findBookedRun';

describe('findBookedRun', () => {
  it('finds the previous day’s train for a boarding after midnight', () => {
    const ticket = buildBooking({}, buildNightJourney({ fromId: NANGANG }).legs[0]);

    expect(findBookedRun(buildTestTimetable([NIGHT_TRAIN]), ticket)).toMatchObject({
      serviceDate: TODAY,
      depAt: getInstant('00:05', TOMORROW),
    });
  });

  it('finds nothing when the train runs the other way', () => {
    const ticket = buildBooking();
    const reversedTicket = { ...ticket, from: ticket.to, to: ticket.from };

    expect(findBookedRun(buildTestTimetable(), reversedTicket)).toBeNull();
  });
});
