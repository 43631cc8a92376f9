import type { StationSummary } from '../../apps/mobile/src/domain/station';

export type Station = StationSummary;

function createStation(id: string, nameZh: string, nameEn: string): Station {
  return { id, operator: id.startsWith('HSR') ? 'HSR' : 'TRA', nameZh, nameEn };
}

export const CHANG_JUNG = createStation('TRA-4271', '長榮大學', 'Chang Jung Christian University');
export const CHECHENG = createStation('TRA-3436', '車埕', 'Checheng');
export const CHIAYI = createStation('TRA-4080', '嘉義', 'Chiayi');
export const HUALIEN = createStation('TRA-7000', '花蓮', 'Hualien');
export const JINGTONG = createStation('TRA-7336', '菁桐', 'Jingtong');
export const RUIFANG = createStation('TRA-7360', '瑞芳', 'Ruifang');
export const SCIENCE_MUSEUM = createStation('TRA-4420', '科工館', 'Science And Technology Museum');
export const TAICHUNG = createStation('TRA-3300', '臺中', 'Taichung');
export const TAINAN = createStation('TRA-4220', '臺南', 'Tainan');
export const TAIPEI = createStation('TRA-1000', '臺北', 'Taipei');
export const TAOYUAN = createStation('TRA-1080', '桃園', 'Taoyuan');
export const ZHONGLI = createStation('TRA-1100', '中壢', 'Zhongli');

export const HSR_TAIPEI = createStation('HSR-1000', '台北', 'Taipei');
export const HSR_ZUOYING = createStation('HSR-1070', '左營', 'Zuoying');
