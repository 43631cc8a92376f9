import { buildJourney } from '../../../testing/testNetwork';
import { buildNightJourney } from '../../../testing/travelFixtures';
import { LOCALES } from '../../i18n';
import { formatShareText } from './formatShareText';

describe('formatShareText', () => {
  it('lists the totals and every leg as plain text', () => {
    expect(formatShareText(LOCALES.en, buildJourney()).split('\n\n')).toEqual([
      'Ruifang → Tainan · Fri 8 Jan\n3 h 21 min · 2 transfers · NT$1,509',
      'Puyuma 207\n09:30 Ruifang\n09:55 Nangang',
      'HSR 625\n10:10 HSR Nangang\n12:06 HSR Tainan',
      'Local 3732\n12:28 Shalun\n12:51 Tainan',
    ]);
  });

  it('gives the date of a time after midnight', () => {
    expect(formatShareText(LOCALES.en, buildNightJourney())).toContain('00:50 on Sat 9 Jan');
  });

  it('uses the given language', () => {
    expect(formatShareText(LOCALES['zh-Hant'], buildJourney())).toMatch(
      /^瑞芳 → 臺南 · 1\/8（五）/,
    );
  });
});
