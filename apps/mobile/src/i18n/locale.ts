import type { TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';

import { createRailFormatters, type RailFormatters } from './createRailFormatters';
import { createTimeFormatters, type TimeFormatters } from './createTimeFormatters';
import { i18n } from './i18n';
import type { Language } from './language';

/** The translation function and the formatters of one language. */
export interface Locale extends TimeFormatters, RailFormatters {
  language: Language;
  t: TFunction;
}

function createLocale(language: Language): Locale {
  const t = i18n.getFixedT(language);
  return {
    language,
    t,
    ...createTimeFormatters(t, language),
    ...createRailFormatters(t, language),
  };
}

export const LOCALES: Record<Language, Locale> = {
  'zh-Hant': createLocale('zh-Hant'),
  en: createLocale('en'),
};

export function getCurrentLocale(): Locale {
  return i18n.language === 'en' ? LOCALES.en : LOCALES['zh-Hant'];
}

export function setLanguage(language: Language): void {
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLocale(): Locale {
  return useSyncExternalStore(subscribeToLanguage, getCurrentLocale);
}
