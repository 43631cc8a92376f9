import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components';
import { useIsNarrow } from '../../theme';

const MIN_WIDTH_FOR_SIDE_MAP = 310;

/** A card with a map at its side or, with large text, beneath its content. */
export function MapCard({ map, children }: { map: ReactNode; children: ReactNode }): ReactNode {
  const isStacked = useIsNarrow(MIN_WIDTH_FOR_SIDE_MAP);
  return (
    <Card style={!isStacked && styles.sideBySide}>
      <View style={[styles.content, !isStacked && styles.sideContent]}>{children}</View>
      {map}
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  content: { justifyContent: 'center', padding: 14 },
  sideContent: { width: '68%', minWidth: 204 },
});
