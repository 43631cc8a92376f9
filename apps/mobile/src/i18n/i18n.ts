// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import * as en from './en';
import * as zhHant from './zh-Hant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'zh-Hant',
  fallbackLng: 'en',
  resources: { 'zh-Hant': { translation: zhHant }, en: { translation: en } },
  // React Native renders strings as text, so HTML escaping would only garble them.
  interpolation: { escapeValue: false },
});
