import type { Direction, Station, Timetable } from '@twinrail/planner';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Fragment, useMemo, type ReactNode } from 'react';

import { Card, Divider, Icon, Row, Text, useHasPainted } from '../../components';
import { getTrainId } from '../../domain/train';
import { useLocale } from '../../i18n';
import { createStyles } from '../../theme';
import { ArrivalRow } from './ArrivalRow';
import type { BoardRow } from './boardRows';
import { EmptyColumn } from './EmptyColumn';
import { findHeading } from './findHeading';

const FIRST_SCREEN_ROW_COUNT = 9;

interface BoardColumnProps {
  timetable: Timetable;
  station: Station;
  direction: Direction;
  rows: BoardRow[];
}

export function BoardColumn({ timetable, station, direction, rows }: BoardColumnProps): ReactNode {
  const { t, formatName } = useLocale();
  const styles = useStyles();
  const heading = useMemo(
    () => findHeading(timetable, station, direction),
    [timetable, station, direction],
  );
  const title = t(`live.direction.${direction}`);
  const paintedRows = useHasPainted() ? rows : rows.slice(0, FIRST_SCREEN_ROW_COUNT);

  return (
    <Card role="group" aria-label={title}>
      <Row wrap lineGap={0} accessible role="heading" style={styles.header}>
        <Row gap="xs">
          <Icon icon={direction === 'N' ? ArrowUp : ArrowDown} size={17} color="primary" />
          <Text variant="name">{title}</Text>
        </Row>
        {heading && (
          <Text variant="secondary" color="textMuted">
            {t('live.towards', { station: formatName(heading) })}
          </Text>
        )}
      </Row>
      {rows.length === 0 && (
        <EmptyColumn timetable={timetable} station={station} direction={direction} />
      )}
      {paintedRows.map((row) => (
        <Fragment key={`${getTrainId(row)}-${row.scheduledAt}`}>
          <Divider />
          <ArrivalRow timetable={timetable} station={station} row={row} />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  header: { padding: 10, backgroundColor: colors.surfaceMuted },
}));
