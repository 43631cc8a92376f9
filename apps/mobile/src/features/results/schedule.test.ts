import { getInstant, TODAY, TOMORROW } from '../../../testing/testNetwork';
import { changeSchedule, DEPART_NOW, getSearchableRange, resolveSchedule } from './schedule';

const DEFAULT_ARRIVAL = { ...DEPART_NOW, timeMode: 'arrival' };

/** It is still the previous date in UTC and in Los Angeles. */
const AFTER_MIDNIGHT = getInstant('00:30');

describe('resolveSchedule', () => {
  it('reads "now" in Taiwan time', () => {
    expect(resolveSchedule(DEPART_NOW, AFTER_MIDNIGHT)).toMatchObject({
      date: TODAY,
      time: '00:30',
    });
  });

  it('keeps a chosen date and time', () => {
    const schedule = { timeMode: 'departure', date: TOMORROW, time: '07:15' };

    expect(resolveSchedule(schedule, getInstant('09:00'))).toEqual(schedule);
  });

  it('replaces a date that has passed with today', () => {
    const schedule = { ...DEPART_NOW, date: '2027-01-07' };

    expect(resolveSchedule(schedule, AFTER_MIDNIGHT).date).toBe(TODAY);
  });

  it.each([
    ['09:00', TODAY, '12:00'],
    ['09:01', TODAY, '13:00'],
    ['22:30', TOMORROW, '02:00'],
  ])('at %s defaults an arrival to %s %s', (nowTime, date, time) => {
    expect(resolveSchedule(DEFAULT_ARRIVAL, getInstant(nowTime))).toMatchObject({ date, time });
  });

  it('gives the same default arrival throughout a minute', () => {
    expect(resolveSchedule(DEFAULT_ARRIVAL, getInstant('09:00') + 59_000).time).toBe('12:00');
  });
});

describe('changeSchedule', () => {
  it('keeps following the clock when only the date of a departure is picked', () => {
    expect(changeSchedule(DEPART_NOW, { date: TODAY }, getInstant('09:00')).time).toBeNull();
  });

  it('keeps the displayed date when the time of an arrival is picked', () => {
    const schedule = changeSchedule(DEFAULT_ARRIVAL, { time: '08:00' }, getInstant('22:30'));

    expect(schedule).toMatchObject({ date: TOMORROW, time: '08:00' });
  });

  it('keeps the displayed time when the date of an arrival is picked', () => {
    const schedule = changeSchedule(DEFAULT_ARRIVAL, { date: TOMORROW }, getInstant('09:00'));

    expect(schedule).toMatchObject({ date: TOMORROW, time: '12:00' });
  });
});

describe('getSearchableRange', () => {
  it('spans today to 28 days ahead in Taiwan time', () => {
    expect(getSearchableRange(AFTER_MIDNIGHT)).toEqual({
      startAt: getInstant('00:00'),
      endAt: getInstant('23:59', '2027-02-05'),
    });
  });
});
