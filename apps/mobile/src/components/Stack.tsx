import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { SPACING } from '../theme';

interface StackProps extends ViewProps {
  /** A spacing token, or points. */
  gap?: keyof typeof SPACING | number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Points between wrapped lines. */
  lineGap?: number;
}

export function Column({
  gap,
  align,
  justify,
  fill = false,
  style,
  ...props
}: StackProps): ReactNode {
  const layout = {
    gap: typeof gap === 'string' ? SPACING[gap] : gap,
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, fill && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  lineGap = SPACING.xs,
  style,
  ...props
}: RowProps): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, wrap && { flexWrap: 'wrap', rowGap: lineGap }, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', maxWidth: '100%' },
});
