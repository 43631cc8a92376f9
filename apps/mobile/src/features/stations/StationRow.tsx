import type { Station, Timetable } from '@twinrail/planner';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, OperatorBadge, Row, Text, Touchable } from '../../components';
import { joinSpokenDetails, useLocale } from '../../i18n';
import { SPACING } from '../../theme';
import { describeStation } from './describeStation';

interface StationRowProps {
  timetable: Timetable;
  station: Station;
  onSelect: (station: Station) => void;
}

export const StationRow = memo(function StationRow({
  timetable,
  station,
  onSelect,
}: StationRowProps): ReactNode {
  const locale = useLocale();
  const name = locale.formatName(station);
  const description = describeStation(locale, timetable, station);

  return (
    <Touchable
      aria-label={joinSpokenDetails(locale.formatStationWithOperator(station), description)}
      onPress={() => onSelect(station)}
      style={styles.row}
    >
      <OperatorBadge operator={station.operator} />
      <Column fill>
        <Row wrap align="baseline">
          <Text variant="name">{name}</Text>
          <Text variant="secondary" color="textMuted">
            {locale.formatOtherName(station)}
          </Text>
        </Row>
        <Text variant="secondary" color="textMuted">
          {description}
        </Text>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
});
