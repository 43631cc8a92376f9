import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TYPOGRAPHY, useTheme, type ColorName, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Marks a time that no longer applies. */
  isStruckOut?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isStruckOut = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isStruckOut && styles.struckOut,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  struckOut: { textDecorationLine: 'line-through' },
});
