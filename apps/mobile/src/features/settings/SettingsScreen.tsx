import Database from 'lucide-react-native/icons/database';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import {
  BrandMark,
  Card,
  Column,
  Divider,
  Icon,
  ListRow,
  SectionTitle,
  SegmentedControl,
  StackHeader,
  Text,
  useStackContentStyle,
} from '../../components';
import { useLocale } from '../../i18n';
import { useServices } from '../../services';
import {
  APPEARANCE_PREFERENCES,
  LANGUAGE_PREFERENCES,
  updateSettings,
  useSettingsStore,
} from './settingsStore';
import { TimetableCard } from './TimetableCard';

export function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  const { appVersion } = useServices();
  const { language, appearance } = useSettingsStore();

  return (
    <ScrollView contentContainerStyle={useStackContentStyle()}>
      <StackHeader title={t('settings.title')} />
      <Column gap="xl">
        <Column gap="sm">
          <SectionTitle>{t('settings.language.title')}</SectionTitle>
          <SegmentedControl
            label={t('settings.language.title')}
            values={LANGUAGE_PREFERENCES}
            selectedValue={language}
            formatValue={(value) => t(`settings.language.${value}`)}
            onSelect={(value) => updateSettings({ language: value })}
          />

          <SectionTitle>{t('settings.appearance.title')}</SectionTitle>
          <SegmentedControl
            label={t('settings.appearance.title')}
            values={APPEARANCE_PREFERENCES}
            selectedValue={appearance}
            formatValue={(value) => t(`settings.appearance.${value}`)}
            onSelect={(value) => updateSettings({ appearance: value })}
          />

          <SectionTitle>{t('settings.timetable.title')}</SectionTitle>
          <TimetableCard />

          <SectionTitle>{t('settings.about')}</SectionTitle>
          <Card>
            <ListRow
              leading={<Icon icon={ShieldCheck} />}
              title={t('settings.privacy.title')}
              subtitle={t('settings.privacy.body')}
            />
            <Divider />
            <ListRow
              leading={<Icon icon={Database} />}
              title={t('settings.credit.title')}
              subtitle={t('settings.credit.body')}
            />
          </Card>
        </Column>

        <Column gap="sm" align="center">
          <BrandMark />
          <Text variant="secondary" color="textMuted">
            {t('settings.version', { version: appVersion })}
          </Text>
        </Column>
      </Column>
    </ScrollView>
  );
}
