import type { Search } from '../pages/PlanScreen';
import { CHANG_JUNG, HSR_TAIPEI, HSR_ZUOYING, RUIFANG, SCIENCE_MUSEUM, TAINAN } from './stations';

export interface SampleRoute extends Search {
  trainNumbers: number[];
}

/**
 * Chu-Kuang 551  Ruifang 09:26 → Banqiao 10:09
 * HSR 209        HSR Banqiao 10:28 → HSR Tainan 11:43
 * Local 3764     Shalun 12:27 → Tainan 12:48
 */
export const COMBINED_ROUTE: SampleRoute = {
  from: RUIFANG,
  to: TAINAN,
  trainNumbers: [551, 209, 3764],
};

/** HSR 209  HSR Taipei 10:19 → HSR Zuoying 11:57 */
export const HIGH_SPEED_ROUTE: SampleRoute = {
  from: HSR_TAIPEI,
  to: HSR_ZUOYING,
  trainNumbers: [209],
};

/**
 * Local 3758  Chang Jung Christian University 09:31 → Zhongzhou 09:34
 * Local 3101  Zhongzhou 09:49 → Science And Technology Museum 10:44
 */
export const LONG_NAME_ROUTE: SampleRoute = {
  from: CHANG_JUNG,
  to: SCIENCE_MUSEUM,
  trainNumbers: [3758, 3101],
};
