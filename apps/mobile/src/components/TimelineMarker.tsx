import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS, useTheme, type ColorName } from '../theme';

export const TIMELINE_MARKER_WIDTH = 14;
const DOT_OVERLAP = 1;

interface TimelineMarkerProps {
  lineAbove?: ColorName;
  dot?: ColorName;
  lineBelow?: ColorName;
  /** Points from the top of the row to the centre of the dot. By default the dot is centred. */
  dotOffset?: number;
}

/** One row's part of a vertical line of stops. A part without a colour is not drawn. */
export function TimelineMarker({
  lineAbove,
  dot,
  lineBelow,
  dotOffset,
}: TimelineMarkerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const fixedLength = dotOffset !== undefined && {
    flexGrow: 0,
    flexBasis: dotOffset - TIMELINE_MARKER_WIDTH / 2 + DOT_OVERLAP,
  };
  return (
    <View style={styles.marker}>
      <View
        style={[styles.line, fixedLength, lineAbove && { backgroundColor: colors[lineAbove] }]}
      />
      {dot && <View style={[styles.dot, { borderColor: colors[dot] }]} />}
      <View style={[styles.line, lineBelow && { backgroundColor: colors[lineBelow] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  marker: { width: TIMELINE_MARKER_WIDTH, alignSelf: 'stretch', alignItems: 'center' },
  line: { flexGrow: 1, width: 4 },
  dot: {
    zIndex: 1,
    width: TIMELINE_MARKER_WIDTH,
    height: TIMELINE_MARKER_WIDTH,
    marginVertical: -DOT_OVERLAP,
    borderWidth: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
}));
