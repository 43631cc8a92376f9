import { getStation } from '@twinrail/planner';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polygon, Polyline } from 'react-native-svg';

import {
  getAlightStop,
  getBoardStop,
  getFirstLeg,
  getLastLeg,
  listRiddenStops,
  type Journey,
} from '../../domain/journey';
import { getTrainId } from '../../domain/train';
import { useLocale } from '../../i18n';
import { createStyles, TRAIN_COLORS, useTheme } from '../../theme';
import { useTimetable } from '../timetable/timetableStore';
import taiwanOutline from './generated/taiwanOutline.json';
import { formatPoints, projectCoordinates, selectViewport } from './mapProjection';

const ASPECT_RATIO = 0.75;
const MIN_HEIGHT = 148;
const OUTLINE_POINTS = formatPoints(taiwanOutline);

export const RouteMap = memo(function RouteMap({ journey }: { journey: Journey }): ReactNode {
  const { t, formatEndpoints } = useLocale();
  const { colors } = useTheme();
  const styles = useStyles();
  const timetable = useTimetable();

  const { x, y, width, height } = selectViewport(
    journey.legs.flatMap(listRiddenStops),
    taiwanOutline,
    ASPECT_RATIO,
  );
  const unitsPerPoint = height / MIN_HEIGHT;
  const endpoints = [getBoardStop(getFirstLeg(journey)), getAlightStop(getLastLeg(journey))];

  return (
    <View
      accessible
      role="img"
      aria-label={t('route.map', { name: formatEndpoints(journey.from, journey.to) })}
      style={styles.map}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${x} ${y} ${width} ${height}`}
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Polygon
            points={OUTLINE_POINTS}
            fill={colors.mapLand}
            stroke={colors.mapCoast}
            strokeWidth={unitsPerPoint}
          />
          {timetable?.snapshot.lines.map((line) => (
            <Polyline
              key={line.id}
              points={formatPoints(line.stationIds.map((id) => getStation(timetable, id)))}
              stroke={colors.mapCoast}
              strokeWidth={0.6 * unitsPerPoint}
            />
          ))}
          {journey.legs.map((leg) => (
            <Polyline
              key={getTrainId(leg)}
              points={formatPoints(listRiddenStops(leg))}
              stroke={colors[TRAIN_COLORS[leg.trainType.category]]}
              strokeWidth={2.8 * unitsPerPoint}
            />
          ))}
          {endpoints.map(projectCoordinates).map((point, index) => (
            <Circle
              key={index}
              cx={point.x}
              cy={point.y}
              r={3 * unitsPerPoint}
              fill={colors.surface}
              stroke={colors.primary}
              strokeWidth={1.6 * unitsPerPoint}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  map: { minWidth: '32%', minHeight: MIN_HEIGHT, backgroundColor: colors.mapSea },
}));
