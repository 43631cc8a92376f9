import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { selectLanguage, setLanguage } from '../../i18n';
import { useServices } from '../../services';
import { ColorSchemeContext } from '../../theme';
import { useSettingsStore } from './settingsStore';

/** Applies the rider's language and appearance, or the device's where none is chosen. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { setNativeColorScheme } = useServices();
  const languagePreference = useSettingsStore((settings) => settings.language);
  const appearance = useSettingsStore((settings) => settings.appearance);
  const deviceLanguage = selectLanguage(useLocales().map(({ languageCode }) => languageCode));
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const language = languagePreference === 'system' ? deviceLanguage : languagePreference;
  const chosenScheme = appearance === 'system' ? null : appearance;
  const scheme = chosenScheme ?? deviceScheme;

  useLayoutEffect(() => setLanguage(language), [language]);
  useLayoutEffect(() => setNativeColorScheme(chosenScheme), [setNativeColorScheme, chosenScheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
