import type { Station } from '@twinrail/planner';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button, Row, Text } from '../../components';
import { useLocale } from '../../i18n';
import { createStyles, MAX_TITLE_FONT_SCALE, SPACING } from '../../theme';
import { TimetablePlaceholder } from '../timetable/TimetablePlaceholder';
import { useTimetable } from '../timetable/timetableStore';
import { recordRecentStations } from './recentStations';
import { StationSearch } from './StationSearch';

interface StationPickerProps {
  title: string;
  onSelect: (station: Station) => void;
  /** Called after `onSelect` too. */
  onClose: () => void;
}

/** A modal page, open while it is mounted. */
export function StationPicker({ title, onSelect, onClose }: StationPickerProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const timetable = useTimetable();
  const isMotionReduced = useReducedMotion();

  function handleSelect(station: Station): void {
    onSelect(station);
    onClose();
    recordRecentStations([station.id]);
  }

  return (
    <Modal
      presentationStyle="pageSheet"
      animationType={isMotionReduced ? 'fade' : 'slide'}
      allowSwipeDismissal
      aria-label={title}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <SafeAreaView edges={['top']} style={styles.page}>
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
              {title}
            </Text>
            <Button
              variant="plain"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              label={t('common.cancel')}
              onPress={onClose}
            />
          </Row>
          {timetable ? (
            <StationSearch timetable={timetable} onSelect={handleSelect} />
          ) : (
            <TimetablePlaceholder />
          )}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
