export const LANGUAGES = ['zh-Hant', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Takes the device's language codes in order of preference. Any Chinese reads as Traditional. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  const preferredCode = languageCodes.find((code) => code === 'zh' || code === 'en');
  return preferredCode === 'zh' ? 'zh-Hant' : 'en';
}
