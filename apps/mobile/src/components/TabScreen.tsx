import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_TITLE_FONT_SCALE, SPACING } from '../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface TabScreenProps {
  title: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

/** A tab's frame: its large title and main action, clear of the status bar. */
export function TabScreen({ title, action, children }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Column fill style={{ paddingTop: insets.top }}>
      <Row wrap justify="space-between" style={styles.header}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </Text>
        ) : (
          title
        )}
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    alignContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
