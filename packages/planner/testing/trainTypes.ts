import type { TrainType } from '../src';

export const TRAIN_TYPES: TrainType[] = [
  {
    id: 'HSR',
    nameZh: '高鐵',
    nameEn: 'HSR',
    category: 'highSpeed',
    isBookable: true,
    acceptsIcCard: false,
  },
  {
    id: 'Puyuma',
    nameZh: '普悠瑪',
    nameEn: 'Puyuma',
    category: 'express',
    isBookable: true,
    acceptsIcCard: false,
  },
  {
    id: 'Tze-Chiang',
    nameZh: '自強',
    nameEn: 'Tze-Chiang',
    category: 'express',
    isBookable: true,
    acceptsIcCard: true,
  },
  {
    id: 'Local',
    nameZh: '區間',
    nameEn: 'Local',
    category: 'local',
    isBookable: false,
    acceptsIcCard: true,
  },
];
