import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';

import { Column, Row } from '../../components';
import { SPACING } from '../../theme';

const NAME_COLUMN_MIN_WIDTH = 90;
const TIME_COLUMN_WIDTH = 50;

interface StopColumnsProps extends ViewProps {
  marker: ReactNode;
  arrival: ReactNode;
  departure: ReactNode;
}

/** The columns of the stop table. With large text the times wrap under the name. */
export function StopColumns({
  marker,
  arrival,
  departure,
  children,
  style,
  ...props
}: StopColumnsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const timeStyle = { minWidth: TIME_COLUMN_WIDTH * fontScale };

  return (
    <Row {...props} gap="md" style={[styles.row, style]}>
      {marker}
      <Row fill wrap justify="flex-end" style={styles.cells}>
        <Column style={[styles.name, { flexBasis: NAME_COLUMN_MIN_WIDTH * fontScale }]}>
          {children}
        </Column>
        <Row>
          <Column align="flex-end" style={timeStyle}>
            {arrival}
          </Column>
          <Column align="flex-end" style={timeStyle}>
            {departure}
          </Column>
        </Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  cells: { paddingVertical: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1 },
});
