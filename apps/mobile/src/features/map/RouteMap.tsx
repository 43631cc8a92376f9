import { memo, type ReactNode } from 'react';

import {
  getAlightStop,
  getBoardStop,
  getFirstLeg,
  getLastLeg,
  listRiddenStops,
  type Journey,
} from '../../domain/journey';
import { useLocale } from '../../i18n';
import { TRAIN_COLORS } from '../../theme';
import { useTimetable } from '../timetable/timetableStore';
import { listLinePaths } from './listLinePaths';
import { TaiwanMap, type MapLine } from './TaiwanMap';

/** A journey, over a faint network when there is a timetable. */
export const RouteMap = memo(function RouteMap({ journey }: { journey: Journey }): ReactNode {
  const { t, formatEndpoints } = useLocale();
  const timetable = useTimetable();
  const networkPaths = timetable ? listLinePaths(timetable) : [];
  const networkLines = networkPaths.map(({ path }): MapLine => ({
    path,
    color: 'mapCoast',
    width: 0.6,
  }));
  const legLines = journey.legs.map((leg) => ({
    path: listRiddenStops(leg),
    color: TRAIN_COLORS[leg.trainType.category],
    width: 2.8,
  }));

  return (
    <TaiwanMap
      label={t('route.map', { name: formatEndpoints(journey.from, journey.to) })}
      focus={legLines.flatMap(({ path }) => path)}
      lines={[...networkLines, ...legLines]}
      markers={[getBoardStop(getFirstLeg(journey)), getAlightStop(getLastLeg(journey))]}
    />
  );
});
