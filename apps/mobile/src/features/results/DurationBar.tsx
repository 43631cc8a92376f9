import { countMinutesBetween, type Leg } from '@twinrail/planner';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, TRAIN_COLORS, useTheme, type ColorName } from '../../theme';

function Segment({ minutes, color }: { minutes: number; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.segment, { flexGrow: minutes, backgroundColor: colors[color] }]} />;
}

/** Rides and waits, each as long as its share of the journey. */
export function DurationBar({ legs }: { legs: readonly Leg[] }): ReactNode {
  return (
    <View style={styles.bar}>
      {legs.map((leg, index) => {
        const nextLeg = legs[index + 1];
        return (
          <Fragment key={leg.depAt}>
            <Segment
              minutes={countMinutesBetween(leg.depAt, leg.arrAt)}
              color={TRAIN_COLORS[leg.trainType.category]}
            />
            {nextLeg && (
              <Segment
                minutes={countMinutesBetween(leg.arrAt, nextLeg.depAt)}
                color="surfaceMuted"
              />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 5, height: 5, borderRadius: RADIUS.full },
});
