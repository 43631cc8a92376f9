import { buildTimetable } from '@twinrail/planner/testing';

import { searchStations } from './searchStations';

/** Each station is its id, its names, and for high-speed stations its city's names. */
const STATIONS_BY_LINE = {
  THSR: [
    ['HSR-1000', '台北', 'Taipei', '臺北市', 'Taipei'],
    ['HSR-1030', '新竹', 'Hsinchu', '新竹縣', 'Hsinchu County'],
    ['HSR-1070', '左營', 'Zuoying', '高雄市', 'Kaohsiung'],
  ],
  WL: [
    ['TRA-0900', '基隆', 'Keelung'],
    ['TRA-1000', '臺北', 'Taipei'],
    ['TRA-1100', '中壢', 'Zhongli'],
    ['TRA-1190', '北新竹', 'North Hsinchu'],
    ['TRA-1210', '新竹', 'Hsinchu'],
    ['TRA-4050', '大林', 'Dalin'],
    ['TRA-4400', '高雄', 'Kaohsiung'],
  ],
  EL: [
    ['TRA-7270', '大里', 'Dali'],
    ['TRA-7280', '石城', 'Shicheng'],
    ['TRA-7200', '四城', 'Sicheng'],
    ['TRA-7000', '花蓮', 'Hualien'],
    ['TRA-6250', '吉安', "Ji'an"],
  ],
  LJ: [
    ['TRA-1190', '北新竹', 'North Hsinchu'],
    ['TRA-1192', '新莊', 'Xinzhuang'],
    ['TRA-1194', '六家', 'Liujia'],
  ],
};

const timetable = buildTimetable([], {
  stations: Object.values(STATIONS_BY_LINE)
    .flat()
    .map(([id, nameZh, nameEn, cityZh = '', cityEn = '']) => ({
      id,
      nameZh,
      nameEn,
      cityZh,
      cityEn,
    })),
  lines: Object.entries(STATIONS_BY_LINE).map(([id, stations]) => ({
    id,
    operator: id === 'THSR' ? 'HSR' : 'TRA',
    nameZh: id,
    nameEn: id,
    stationIds: stations.map(([stationId]) => stationId),
  })),
  stationPairs: [
    { traId: 'TRA-1000', hsrId: 'HSR-1000', walkMinutes: 7 },
    { traId: 'TRA-1194', hsrId: 'HSR-1030', walkMinutes: 5 },
  ],
});

function searchNames(text) {
  return searchStations(timetable, text)
    .flatMap(({ stations }) => stations)
    .map(({ operator, nameEn }) => `${operator} ${nameEn}`);
}

function listPrefixes(text) {
  return Array.from(text, (_, index) => text.slice(0, index + 1));
}

describe('searchStations', () => {
  it('lists every line and its stations in order for blank text', () => {
    const sections = searchStations(timetable, ' ');

    expect(sections.map(({ stations }) => stations.map(({ id }) => id))).toEqual(
      Object.values(STATIONS_BY_LINE).map((stations) => stations.map(([id]) => id)),
    );
  });

  it('groups the matches by line', () => {
    const sections = searchStations(timetable, '新竹');

    expect(sections.map(({ line }) => line.id)).toEqual(['THSR', 'WL', 'LJ']);
  });

  it('lists a matching junction once', () => {
    expect(searchNames('北新竹')).toEqual(['TRA North Hsinchu']);
  });

  it.each(['Tokyo', '東京', '9999', 'Taipei 101'])('finds nothing for %s', (text) => {
    expect(searchNames(text)).toEqual([]);
  });

  describe('written forms', () => {
    it.each([
      '台北',
      '臺北',
      '台北站',
      '臺北車站',
      '台北火车站',
      '台　北',
      'TAIPEI',
      ' tai pei ',
      'Ｔａｉｐｅｉ',
      'Taipei station',
      'Taipei Main Station',
      'Táiběi',
      '1000',
      '１０００',
    ])('finds both Taipei stations for "%s"', (text) => {
      expect(searchNames(text)).toEqual(['HSR Taipei', 'TRA Taipei']);
    });

    it.each([
      ['中坜', 'TRA Zhongli'],
      ['花莲', 'TRA Hualien'],
    ])('finds simplified %s', (text, expectedName) => {
      expect(searchNames(text)).toEqual([expectedName]);
    });

    it.each(["Ji'an", 'Ji’an', 'jian', 'ji-an'])('ignores the apostrophe in %s', (text) => {
      expect(searchNames(text)).toEqual(["TRA Ji'an"]);
    });

    it.each(['Jhongli', 'Chungli', 'Jhong'])('finds Zhongli for %s', (text) => {
      expect(searchNames(text)).toEqual(['TRA Zhongli']);
    });

    it('finds a code typed without its leading zero', () => {
      expect(searchNames('900')).toEqual(['TRA Keelung']);
    });
  });

  describe('ranking', () => {
    it('puts an exact name above an earlier station that contains it', () => {
      expect(searchNames('臺鐵新竹')).toEqual(['TRA Hsinchu', 'TRA North Hsinchu']);
    });

    it('puts the line of an exact name above an earlier line', () => {
      expect(searchNames('Dali')).toEqual(['TRA Dali', 'TRA Dalin']);
    });

    it('puts another romanisation of a whole name above a partial match', () => {
      expect(searchNames('TRA Xinzhu')).toEqual(['TRA Hsinchu', 'TRA Xinzhuang']);
    });

    it('omits a similar-sounding name when the spelling matches exactly', () => {
      expect(searchNames('Sicheng')).toEqual(['TRA Sicheng']);
    });
  });

  describe('stations that serve a city under another name', () => {
    it.each(['Kaohsiung', '高雄', 'Gaoxiong'])('offers HSR Zuoying for %s', (text) => {
      expect(searchNames(text)).toEqual(['TRA Kaohsiung', 'HSR Zuoying']);
    });

    it('offers the conventional station next to a named high-speed one', () => {
      expect(searchNames('Hsinchu')).toContain('TRA Liujia');
    });
  });

  describe('operator words', () => {
    it.each([
      '高鐵台北',
      '台北高铁站',
      'HSR Taipei',
      'Taipei THSR station',
      'high-speed rail Taipei',
    ])('keeps only the high-speed station for %s', (text) => {
      expect(searchNames(text)).toEqual(['HSR Taipei']);
    });

    it.each(['臺鐵台北', 'TRA Taipei', 'Taipei TRA station', 'TRA-1000'])(
      'keeps only the conventional station for %s',
      (text) => {
        expect(searchNames(text)).toEqual(['TRA Taipei']);
      },
    );

    it('lists all stations of an operator named alone', () => {
      expect(searchNames('高鐵')).toEqual(['HSR Taipei', 'HSR Hsinchu', 'HSR Zuoying']);
    });
  });

  describe('while typing', () => {
    it.each([
      'Taipei Railway Station',
      'Taipei Main Station',
      'Taipei HSR',
      '台北火車站',
      '台北高鐵站',
    ])('keeps the station listed at each keystroke of %s', (text) => {
      const misses = listPrefixes(text).filter(
        (prefix) => !searchNames(prefix).includes('HSR Taipei'),
      );

      expect(misses).toEqual([]);
    });

    it('ignores a half-typed word after another romanisation', () => {
      expect(searchNames('Chungli sta')).toEqual(['TRA Zhongli']);
    });

    it.each(['花ㄌㄧㄢˊ', '花lian'])('ignores the unconverted composition in %s', (text) => {
      expect(searchNames(text)).toEqual(['TRA Hualien']);
    });
  });
});
