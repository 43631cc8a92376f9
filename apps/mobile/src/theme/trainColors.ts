import type { TrainType } from '@twinrail/planner';

import type { ColorName } from './colors';

/** The colour of a train's line in timelines, duration bars and the map. */
export const TRAIN_COLORS: Record<TrainType['category'], ColorName> = {
  highSpeed: 'highSpeed',
  express: 'primary',
  local: 'localTrain',
};
