import { OPERATORS, type Operator } from '@twinrail/planner';
import { xor } from 'es-toolkit/array/xor';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  CardSegment,
  CheckboxRow,
  Column,
  Divider,
  FieldError,
  Icon,
  ListRow,
  SegmentedControl,
  Sheet,
  Switch,
  Text,
} from '../../components';
import { useLocale } from '../../i18n';
import { useOpenScreen } from '../../navigation';
import { SPACING } from '../../theme';
import {
  EXTRA_TRANSFER_MINUTES,
  updateSettings,
  useSettingsStore,
} from '../settings/settingsStore';

export function OptionsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t, formatDuration, formatSpokenDuration } = useLocale();
  const openScreen = useOpenScreen();
  const { modes, icCardOnly, extraTransferMinutes } = useSettingsStore();
  const [showsModeHint, setShowsModeHint] = useState(false);

  function toggleMode(mode: Operator): void {
    const nextModes = xor(modes, [mode]);
    setShowsModeHint(nextModes.length === 0);
    if (nextModes.length > 0) updateSettings({ modes: nextModes });
  }

  function openSettings(): void {
    onClose();
    openScreen('Settings', undefined);
  }

  return (
    <Sheet title={t('options.title')} onClose={onClose}>
      <View>
        {OPERATORS.map((mode, index) => (
          <CardSegment key={mode} index={index} count={OPERATORS.length}>
            <CheckboxRow
              label={t(`options.mode.${mode}`)}
              isChecked={modes.includes(mode)}
              onPress={() => toggleMode(mode)}
            />
          </CardSegment>
        ))}
      </View>
      {showsModeHint && <FieldError message={t('options.modeRequired')} />}

      <Card>
        <ListRow
          title={t('options.icCardOnly')}
          subtitle={t('options.icCardExamples')}
          trailing={
            <Switch
              label={t('options.icCardOnly')}
              isOn={icCardOnly}
              onChange={(isOn) => updateSettings({ icCardOnly: isOn })}
            />
          }
        />
        <Divider />
        <Column gap="sm" style={styles.transferTime}>
          <Text variant="label">{t('options.extraTransferTime')}</Text>
          <SegmentedControl
            label={t('options.extraTransferTime')}
            values={EXTRA_TRANSFER_MINUTES}
            selectedValue={extraTransferMinutes}
            formatValue={(minutes) =>
              minutes ? `+${formatDuration(minutes)}` : t('options.standard')
            }
            formatSpokenValue={(minutes) =>
              minutes ? formatSpokenDuration(minutes) : t('options.standard')
            }
            onSelect={(minutes) => updateSettings({ extraTransferMinutes: minutes })}
          />
        </Column>
      </Card>

      <Card>
        <ListRow
          leading={<Icon icon={Settings} />}
          title={t('options.settings')}
          trailing={<Icon icon={ChevronRight} size={18} />}
          onPress={openSettings}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  transferTime: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
