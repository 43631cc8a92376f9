import type { Station, Timetable } from '@twinrail/planner';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Icon,
  IconButton,
  OperatorBadge,
  Row,
  TAB_CONTENT_STYLE,
  TabScreen,
  Text,
  Touchable,
} from '../../components';
import { useLocale } from '../../i18n';
import { MAX_TITLE_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme';
import { updateSettings } from '../settings/settingsStore';
import { StationPicker } from '../stations/StationPicker';
import { TimetablePlaceholder } from '../timetable/TimetablePlaceholder';
import { useTimetable } from '../timetable/timetableStore';
import { StationBoard } from './StationBoard';
import { StationPrompt } from './StationPrompt';
import { useBoardStation } from './useBoardStation';

function StationTitle({ station, onPress }: { station: Station; onPress: () => void }): ReactNode {
  const { t, language, formatName, formatStationWithOperator } = useLocale();
  return (
    <Touchable
      aria-label={t('live.changeStation', { station: formatStationWithOperator(station) })}
      onPress={onPress}
      style={styles.title}
    >
      <Row wrap>
        <Text variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {formatName(station)}
        </Text>
        <Row>
          {language === 'en' && <Text color="textMuted">{station.nameZh}</Text>}
          <OperatorBadge operator={station.operator} />
          <Icon icon={ChevronDown} />
        </Row>
      </Row>
    </Touchable>
  );
}

function LiveBoard({ timetable }: { timetable: Timetable }): ReactNode {
  const { t } = useLocale();
  const { station, failure, isLocating, showNearestStation } = useBoardStation(timetable);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const handleLocate = (): void => void showNearestStation();

  return (
    <TabScreen
      title={
        station ? <StationTitle station={station} onPress={openPicker} /> : t('tabs.LiveBoard')
      }
      action={
        station && (
          <IconButton
            isOutlined
            icon={LocateFixed}
            label={t('live.useLocation')}
            disabled={isLocating}
            onPress={handleLocate}
          />
        )
      }
    >
      {station ? (
        <StationBoard key={station.id} timetable={timetable} station={station} />
      ) : (
        <StationPrompt failure={failure} onChoose={openPicker} onLocate={handleLocate} />
      )}
      {isPickerOpen && (
        <StationPicker
          title={t('stations.choose')}
          onSelect={({ id }) => updateSettings({ liveStationId: id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </TabScreen>
  );
}

export function LiveBoardScreen(): ReactNode {
  const { t } = useLocale();
  const timetable = useTimetable();
  if (timetable) return <LiveBoard timetable={timetable} />;

  return (
    <TabScreen title={t('tabs.LiveBoard')}>
      <ScrollView contentContainerStyle={TAB_CONTENT_STYLE}>
        <TimetablePlaceholder />
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
