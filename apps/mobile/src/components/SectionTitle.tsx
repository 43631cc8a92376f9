import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="secondaryStrong" color="textMuted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingTop: 14,
    paddingHorizontal: 2,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
