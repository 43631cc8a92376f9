import { getStation } from '@twinrail/planner';

import {
  buildTestTimetable,
  HSR_NANGANG,
  HSR_TAINAN,
  HSR_TAOYUAN,
  SHALUN,
  ZHONGLI,
} from '../../../testing/testNetwork';
import { LOCALES } from '../../i18n';
import { describeStation } from './describeStation';

const timetable = buildTestTimetable();

function describeById(stationId, locale = LOCALES.en) {
  return describeStation(locale, timetable, getStation(timetable, stationId));
}

describe('describeStation', () => {
  it('gives the distance from a high-speed station to its namesake', () => {
    expect(describeById(HSR_TAOYUAN)).toBe('10.3 km from TRA Taoyuan');
  });

  it('also names the conventional station next to a high-speed namesake', () => {
    expect(describeById(HSR_TAINAN)).toBe('11.0 km from TRA Tainan · next to Shalun');
  });

  it('treats 台南 and 臺南 as namesakes', () => {
    expect(describeById(HSR_TAINAN, LOCALES['zh-Hant'])).toContain('距臺鐵臺南 11.0 公里');
  });

  it('gives the walk instead of a distance within a pair that shares a name', () => {
    expect(describeById(HSR_NANGANG)).toBe('5 min walk to TRA Nangang · 0990');
  });

  it('gives the walk from a conventional station to its high-speed pair', () => {
    expect(describeById(SHALUN)).toBe('5 min walk to HSR Tainan · 4272');
  });

  it('gives the city and code of any other station', () => {
    const station = { ...getStation(timetable, ZHONGLI), cityEn: 'Taoyuan' };

    expect(describeStation(LOCALES.en, timetable, station)).toBe('Taoyuan · 1100');
  });
});
