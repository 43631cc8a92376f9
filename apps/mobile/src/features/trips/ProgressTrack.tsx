import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { createStyles, RADIUS } from '../../theme';
import type { LegProgress } from './getLegProgress';

const STOP_SIZE = 8;
const TRAIN_SIZE = 16;

function toPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

export function ProgressTrack({ fraction, stopFractions }: LegProgress): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track}>
        <View style={[styles.track, styles.passed, { width: toPercent(fraction) }]} />
      </View>
      {stopFractions.map((stopFraction, index) => (
        <View
          key={index}
          style={[
            styles.stop,
            stopFraction <= fraction && styles.passed,
            { left: toPercent(stopFraction) },
          ]}
        />
      ))}
      <View style={[styles.train, { left: toPercent(fraction) }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { height: TRAIN_SIZE, justifyContent: 'center', marginHorizontal: STOP_SIZE / 2 },
  track: { height: 4, backgroundColor: colors.activeTripSurface },
  passed: { backgroundColor: colors.activeTripAccent },
  stop: {
    position: 'absolute',
    width: STOP_SIZE,
    height: STOP_SIZE,
    marginLeft: -STOP_SIZE / 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onActiveTripMuted,
  },
  train: {
    position: 'absolute',
    width: TRAIN_SIZE,
    height: TRAIN_SIZE,
    marginLeft: -TRAIN_SIZE / 2,
    borderWidth: 4,
    borderRadius: RADIUS.full,
    borderColor: colors.activeTripAccent,
    backgroundColor: colors.onActiveTrip,
  },
}));
