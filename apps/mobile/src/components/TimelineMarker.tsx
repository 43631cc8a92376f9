import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS, useTheme, type ColorName } from '../theme';

export const TIMELINE_MARKER_WIDTH = 14;

interface TimelineMarkerProps {
  lineAbove?: ColorName;
  dot?: ColorName;
  lineBelow?: ColorName;
}

/** One row's part of a vertical line of stops. A part without a colour is not drawn. */
export function TimelineMarker({ lineAbove, dot, lineBelow }: TimelineMarkerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.marker}>
      <View style={[styles.line, lineAbove && { backgroundColor: colors[lineAbove] }]} />
      {dot && <View style={[styles.dot, { borderColor: colors[dot] }]} />}
      <View style={[styles.line, lineBelow && { backgroundColor: colors[lineBelow] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  marker: { width: TIMELINE_MARKER_WIDTH, alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 4 },
  dot: {
    zIndex: 1,
    width: TIMELINE_MARKER_WIDTH,
    height: TIMELINE_MARKER_WIDTH,
    marginVertical: -1,
    borderWidth: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
}));
