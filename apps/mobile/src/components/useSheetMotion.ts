import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ENTRY_OFFSET = 240;
const DISMISS_OFFSET = 80;
const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SheetMotion {
  dragGesture: PanGesture;
  motionStyle: AnimatedStyle<ViewStyle>;
}

/** Slides a sheet in and lets it be dragged away. Reanimated skips timing under reduced motion. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const offset = useSharedValue(ENTRY_OFFSET);

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_OFFSET) scheduleOnRN(onDismiss);
      else offset.set(withTiming(0, TIMING));
    });

  const motionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { dragGesture, motionStyle };
}
