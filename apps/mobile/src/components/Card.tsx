import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, RADIUS, SPACING } from '../theme';

export function Card({
  isPadded = false,
  style,
  ...props
}: ViewProps & { isPadded?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.segment, styles.first, styles.last, isPadded && styles.padded, style]}
    />
  );
}

interface CardSegmentProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row of a card, for virtualised lists, whose rows cannot share a parent view. */
export function CardSegment({ index, count, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  divider: { height: 1, backgroundColor: colors.surfaceMuted },
}));
