import { normalizeName, toPhoneticKey } from './normalizeName';

function getKey(name) {
  return toPhoneticKey(normalizeName(name));
}

describe('toPhoneticKey', () => {
  it.each([
    ['Zhongli', 'Jhongli', 'Chung-li'],
    ['Banqiao', 'Banciao', "Pan-ch'iao"],
    ['Xizhi', 'Sijhih', 'Hsi-chih'],
    ['Xinzhu', 'Sinjhu', 'Hsinchu'],
    ['Ruifang', 'Rueifang', 'Jui-fang'],
    ['Fengyuan', 'Fongyuan', 'Feng-yüan'],
    ['Douliu', 'Douliou', 'Tou-liu'],
    ['Ershui', 'Ershuei', 'Erh-shui'],
    ['Chishang', 'Chihshang', "Ch'ih-shang"],
    ['Minxiong', 'Minsyong', 'Min-hsiung'],
    ['Nanzi', 'Nanzih', 'Nan-tzu'],
    ['Sijiaoting', 'Sihjiaoting', "Ssu-chiao-t'ing"],
    ['Tanwen', 'Tanwun', "T'an-wen"],
    ['Tianzhong', 'Tianjhong', "T'ien-chung"],
    ['Xike', 'Sike', "Hsi-k'o"],
    ['Hexing', 'Hesing', 'Ho-hsing'],
    ['Zhixue', 'Jhihsyue', 'Chih-hsüeh'],
    ['Xinzuoying', 'Sinzuoying', 'Hsin-tso-ying'],
  ])('equates Hanyu %s, Tongyong %s and Wade-Giles %s', (hanyu, tongyong, wadeGiles) => {
    expect([getKey(tongyong), getKey(wadeGiles)]).toEqual([getKey(hanyu), getKey(hanyu)]);
  });

  it('equates the postal spelling Keelung with Jilong', () => {
    expect(getKey('Keelung')).toBe(getKey('Jilong'));
  });

  it('keeps Taichung and Taitung apart', () => {
    expect(getKey('Taichung')).not.toBe(getKey('Taitung'));
  });
});
