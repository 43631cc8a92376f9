import { isDateCovered, toTaiwanDate, type Station, type Timetable } from '@twinrail/planner';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AdBanner, Button, Column, TAB_CONTENT_STYLE, TimeZoneNote } from '../../components';
import { useLocale } from '../../i18n';
import { useNow, useServices } from '../../services';
import { useIsNarrow, useTheme } from '../../theme';
import { ServiceAlerts } from '../delays/ServiceAlerts';
import { useDelays } from '../delays/useDelays';
import { updateSettings } from '../settings/settingsStore';
import { findPairedStation } from '../stations/stationLinks';
import { SampleTimetableTag } from '../timetable/TimetableNotices';
import { BoardColumn } from './BoardColumn';
import { BoardStatus } from './BoardStatus';
import { OutdatedBoard } from './OutdatedBoard';
import { useBoard } from './useBoard';

const DIRECTIONS = ['N', 'S'] as const;
const MIN_WIDTH_FOR_COLUMNS = 300;

export function StationBoard({
  timetable,
  station,
}: {
  timetable: Timetable;
  station: Station;
}): ReactNode {
  const { t, formatStationWithOperator } = useLocale();
  const { colors } = useTheme();
  const services = useServices();
  const now = useNow();
  const isStacked = useIsNarrow(MIN_WIDTH_FOR_COLUMNS);
  const { rows, source, isRefreshing, refreshBoard } = useBoard(timetable, station);
  const { alerts } = useDelays([{ depAt: now, arrAt: now }]);
  const pairedStation = findPairedStation(timetable, station.id)?.station;
  const isOutdated =
    source.kind !== 'live' && !isDateCovered(timetable, station.operator, toTaiwanDate(now));

  return (
    <ScrollView
      contentContainerStyle={TAB_CONTENT_STYLE}
      refreshControl={
        <services.RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void refreshBoard()}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    >
      <Column gap="sm">
        <ServiceAlerts alerts={alerts} operators={[station.operator]} />
        {pairedStation && (
          <Button
            variant="outlined"
            size="compact"
            icon={ArrowLeftRight}
            label={t('live.switchTo', { station: formatStationWithOperator(pairedStation) })}
            onPress={() => updateSettings({ liveStationId: pairedStation.id })}
          />
        )}
        <BoardStatus source={source} operator={station.operator} />
        <TimeZoneNote />
        {isOutdated ? (
          <OutdatedBoard />
        ) : (
          <Column gap="sm" style={!isStacked && styles.columns}>
            {DIRECTIONS.map((direction) => (
              <Column key={direction} fill={!isStacked}>
                <BoardColumn
                  timetable={timetable}
                  station={station}
                  direction={direction}
                  rows={rows.filter((row) => row.direction === direction)}
                />
              </Column>
            ))}
          </Column>
        )}
        <SampleTimetableTag />
      </Column>
      <AdBanner />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
