import type { ReactNode } from 'react';
import { StyleSheet, View, type SwitchProps } from 'react-native';

import { Touchable } from '../../src/components';
import { RADIUS } from '../../src/theme';

/** Drawn at the size of the iOS switch; react-native-web's own is smaller and ignores the theme. */
export function BrowserSwitch({
  value = false,
  onValueChange,
  trackColor,
  thumbColor,
  accessibilityLabel,
}: SwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      onPress={() => void onValueChange?.(!value)}
      style={[
        styles.track,
        {
          alignItems: value ? 'flex-end' : 'flex-start',
          backgroundColor: trackColor?.[`${value}`] ?? undefined,
        },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: RADIUS.full },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: RADIUS.full,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
});
