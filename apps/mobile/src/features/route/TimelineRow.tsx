import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '../../components';
import { SPACING, useIsNarrow } from '../../theme';

const TIME_COLUMN_WIDTH = 52;
const MIN_WIDTH_FOR_TIME_COLUMN = 270;

interface TimelineRowProps {
  time?: ReactNode;
  marker: ReactNode;
  align?: 'center' | 'flex-start';
  children: ReactNode;
}

/** The timeline's three columns. With large text the time moves above the content. */
export function TimelineRow({ time, marker, align, children }: TimelineRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_TIME_COLUMN);

  return (
    <Row gap={10} align={align} style={styles.row}>
      {!isNarrow && <Column style={{ width: TIME_COLUMN_WIDTH * fontScale }}>{time}</Column>}
      {marker}
      <Column fill>
        {isNarrow && <Row wrap>{time}</Row>}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.md + 2 } });
