import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { BrandMark, Button, Column, TAB_CONTENT_STYLE, TabScreen } from '../../components';
import { useLocale } from '../../i18n';
import { MAX_TITLE_FONT_SCALE } from '../../theme';
import { useSettingsStore } from '../settings/settingsStore';
import { SampleTimetableTag, TimetableAgeNotice } from '../timetable/TimetableNotices';
import { TimetablePlaceholder } from '../timetable/TimetablePlaceholder';
import { useTimetableStore } from '../timetable/timetableStore';
import { OptionsSheet } from './OptionsSheet';
import { PinnedRoutes } from './PinnedRoutes';
import { PlanForm } from './PlanForm';

export function PlanScreen(): ReactNode {
  const { t, formatModes } = useLocale();
  const modesLabel = formatModes(useSettingsStore((settings) => settings.modes));
  const needsDownload = useTimetableStore((state) => state.isCacheRead && !state.current);
  const [isOptionsOpen, setIsOptionsOpen] = useState(false);

  return (
    <TabScreen
      title={<BrandMark />}
      action={
        <Button
          variant="outlined"
          size="compact"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          icon={SlidersHorizontal}
          label={modesLabel}
          aria-label={`${t('options.title')}: ${modesLabel}`}
          onPress={() => setIsOptionsOpen(true)}
        />
      }
    >
      <ScrollView contentContainerStyle={TAB_CONTENT_STYLE}>
        {needsDownload ? (
          <TimetablePlaceholder />
        ) : (
          <Column gap="md">
            <TimetableAgeNotice />
            <PlanForm />
            <SampleTimetableTag />
            <PinnedRoutes />
          </Column>
        )}
      </ScrollView>
      {isOptionsOpen && <OptionsSheet onClose={() => setIsOptionsOpen(false)} />}
    </TabScreen>
  );
}
