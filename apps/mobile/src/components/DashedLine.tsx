import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../theme';

const THICKNESS = 2;
const DASH_PATTERNS = { dotted: '0.1 4', dashed: '5 6' };

interface DashedLineProps {
  pattern?: keyof typeof DASH_PATTERNS;
  isVertical?: boolean;
}

/** Fills its row or column. Drawn in SVG, since iOS cannot dash a single border. */
export function DashedLine({ pattern = 'dotted', isVertical = false }: DashedLineProps): ReactNode {
  const { colors } = useTheme();
  const center = THICKNESS / 2;
  return (
    <View aria-hidden style={isVertical ? styles.vertical : styles.horizontal}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1={center}
          y1={center}
          x2={isVertical ? center : '100%'}
          y2={isVertical ? '100%' : center}
          stroke={colors.border}
          strokeWidth={THICKNESS}
          strokeLinecap="round"
          strokeDasharray={DASH_PATTERNS[pattern]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flex: 1, height: THICKNESS },
  vertical: { flex: 1, width: THICKNESS },
});
