import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polygon, Polyline } from 'react-native-svg';

import type { Coordinates } from '../../domain/distance';
import { createStyles, useTheme, type ColorName } from '../../theme';
import taiwanOutline from './generated/taiwanOutline.json';
import { formatPoints, projectCoordinates, selectViewport } from './mapProjection';

const ASPECT_RATIO = 0.7;
const MIN_HEIGHT = 148;
const OUTLINE_POINTS = formatPoints(taiwanOutline);

export interface MapLine {
  path: readonly Coordinates[];
  color: ColorName;
  /** In points. */
  width: number;
}

interface TaiwanMapProps {
  label: string;
  /** What the map frames. */
  focus: readonly Coordinates[];
  /** Later lines are drawn over earlier ones. */
  lines: readonly MapLine[];
  markers: readonly Coordinates[];
}

/** Fills its parent. */
export function TaiwanMap({ label, focus, lines, markers }: TaiwanMapProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { x, y, width, height } = selectViewport(focus, taiwanOutline, ASPECT_RATIO);
  const unitsPerPoint = height / MIN_HEIGHT;

  return (
    <View accessible role="img" aria-label={label} style={styles.map}>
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
          {lines.map((line, index) => (
            <Polyline
              key={index}
              points={formatPoints(line.path)}
              stroke={colors[line.color]}
              strokeWidth={line.width * unitsPerPoint}
            />
          ))}
          {markers.map(projectCoordinates).map((point, index) => (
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
}

const useStyles = createStyles((colors) => ({
  map: { flexGrow: 1, minHeight: MIN_HEIGHT, backgroundColor: colors.mapSea },
}));
