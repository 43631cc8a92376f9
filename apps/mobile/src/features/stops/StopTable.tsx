import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { Card, Divider, Text, TimelineMarker, useHasPainted } from '../../components';
import type { TrainDetails } from '../../domain/train';
import { useLocale } from '../../i18n';
import { useNow } from '../../services';
import { TRAIN_COLORS, type ColorName } from '../../theme';
import type { DelayIndex } from '../delays/delayIndex';
import { getListedStopStatus } from './getListedStopStatus';
import { StopColumns } from './StopColumns';
import { StopRow, type StopMark } from './StopRow';

/** The stops that are in view above the boarding stop when the table opens. */
const LEADING_STOP_COUNT = 2;
const FIRST_SCREEN_STOP_COUNT = 18;

export interface StopRange {
  boardIndex: number;
  /** Undefined when the rider came from a station's board and has no leg. */
  alightIndex?: number;
}

interface StopTableProps extends StopRange {
  train: TrainDetails;
  delays: DelayIndex;
}

export function StopTable({ train, boardIndex, alightIndex, delays }: StopTableProps): ReactNode {
  const { t } = useLocale();
  const now = useNow();
  const scrollRef = useRef<ScrollView>(null);
  const hasOpenedRef = useRef(false);
  const lastIndex = train.stops.length - 1;
  // A local train has up to 70 stops, so those below the first screen wait a frame.
  const stopCount = useHasPainted() ? undefined : boardIndex + FIRST_SCREEN_STOP_COUNT;

  function scrollToStop({ nativeEvent }: LayoutChangeEvent): void {
    if (hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  function isRidden(index: number): boolean {
    return index >= boardIndex && index <= (alightIndex ?? lastIndex);
  }

  function getTrackColor(fromIndex: number, toIndex: number): ColorName | undefined {
    if (fromIndex < 0 || toIndex > lastIndex) return undefined;
    return isRidden(fromIndex) && isRidden(toIndex)
      ? TRAIN_COLORS[train.trainType.category]
      : 'border';
  }

  function getMark(index: number): StopMark | undefined {
    if (index === boardIndex) return alightIndex === undefined ? 'station' : 'board';
    return index === alightIndex ? 'alight' : undefined;
  }

  function renderHeading(column: 'station' | 'arrival' | 'departure'): ReactNode {
    return (
      <Text variant="secondary" color="textMuted">
        {t(`stops.column.${column}`)}
      </Text>
    );
  }

  return (
    <Card style={styles.table}>
      <StopColumns
        aria-hidden
        marker={<TimelineMarker />}
        arrival={renderHeading('arrival')}
        departure={renderHeading('departure')}
      >
        {renderHeading('station')}
      </StopColumns>
      <Divider />
      <ScrollView ref={scrollRef} role="list">
        {train.stops.slice(0, stopCount).map((stop, index) => (
          <StopRow
            key={index}
            stop={stop}
            serviceDate={train.serviceDate}
            status={getListedStopStatus(delays, train, stop, now)}
            mark={getMark(index)}
            isRidden={isRidden(index)}
            markerColors={{
              lineAbove: getTrackColor(index - 1, index),
              dot: getTrackColor(index, index),
              lineBelow: getTrackColor(index, index + 1),
            }}
            onLayout={index === boardIndex - LEADING_STOP_COUNT ? scrollToStop : undefined}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ table: { flexShrink: 1 } });
