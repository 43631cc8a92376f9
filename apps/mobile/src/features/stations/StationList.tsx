import type { Line, Station, Timetable } from '@twinrail/planner';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { CardSegment, EmptyState, SectionTitle, useStackContentStyle } from '../../components';
import { joinDetails, useLocale } from '../../i18n';
import { SPACING } from '../../theme';
import { useSettingsStore } from '../settings/settingsStore';
import { normalizeName } from './normalizeName';
import { searchStations } from './searchStations';
import { StationRow } from './StationRow';

interface StationListProps {
  timetable: Timetable;
  searchText: string;
  onSelect: (station: Station) => void;
}

interface StationSection {
  key: string;
  title: string;
  data: Station[];
}

export const StationList = memo(function StationList({
  timetable,
  searchText,
  onSelect,
}: StationListProps): ReactNode {
  const { t, formatName } = useLocale();
  const listRef = useRef<SectionList<Station, StationSection>>(null);
  const recentStationIds = useSettingsStore((settings) => settings.recentStationIds);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [searchText]);

  function formatLine(line: Line): string {
    return line.operator === 'HSR'
      ? t('rail.operatorName.HSR')
      : joinDetails(t('rail.operator.TRA'), formatName(line));
  }

  const sections: StationSection[] = searchStations(timetable, searchText).map(
    ({ line, stations }) => ({
      key: line.id,
      title: formatLine(line),
      data: stations,
    }),
  );
  const recentStations = recentStationIds.flatMap((id) => timetable.stationsById.get(id) ?? []);
  if (normalizeName(searchText) === '' && recentStations.length > 0) {
    sections.unshift({ key: 'recent', title: t('stations.recent'), data: recentStations });
  }

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      renderSectionHeader={({ section }) => (
        <View style={styles.header}>
          <SectionTitle>{section.title}</SectionTitle>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment index={index} count={section.data.length}>
          <StationRow timetable={timetable} station={item} onSelect={onSelect} />
        </CardSegment>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('stations.noMatch.title')}
          message={t('stations.noMatch.message')}
        />
      }
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={useStackContentStyle()}
    />
  );
});

const styles = StyleSheet.create({ header: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm } });
