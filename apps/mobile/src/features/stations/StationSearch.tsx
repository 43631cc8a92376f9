import type { Station, Timetable } from '@twinrail/planner';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { IconButton, Input, useHasPainted } from '../../components';
import { useLocale } from '../../i18n';
import { SPACING } from '../../theme';
import { getStationIndex } from './stationIndex';
import { StationList } from './StationList';

const MAX_SEARCH_LENGTH = 60;

interface StationSearchProps {
  timetable: Timetable;
  onSelect: (station: Station) => void;
}

export function StationSearch({ timetable, onSelect }: StationSearchProps): ReactNode {
  const { t } = useLocale();
  const inputRef = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const hasPainted = useHasPainted();

  // Builds the index while the page slides in, so that the first keystroke does not pay for it.
  useEffect(() => {
    if (hasPainted) getStationIndex(timetable);
  }, [hasPainted, timetable]);

  function clearSearch(): void {
    inputRef.current?.clear();
    setSearchText('');
  }

  return (
    <>
      <View style={styles.searchField}>
        {/* No `value`: writing text back to the field would break a Chinese composition. */}
        <Input
          ref={inputRef}
          label={t('stations.searchLabel')}
          placeholder={t('stations.searchPlaceholder')}
          icon={Search}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setSearchText}
          trailing={
            searchText !== '' && (
              <IconButton
                icon={CircleX}
                color="textMuted"
                label={t('stations.clearSearch')}
                onPress={clearSearch}
                style={styles.clearButton}
              />
            )
          }
        />
      </View>
      <StationList timetable={timetable} searchText={deferredSearchText} onSelect={onSelect} />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  clearButton: { marginRight: -SPACING.md },
});
