import { selectLanguage } from './language';

it.each([
  [['zh', 'en'], 'zh-Hant'],
  [['en', 'zh'], 'en'],
  [['ja', 'zh'], 'zh-Hant'],
  [['ja'], 'en'],
  [[null], 'en'],
])('maps the device languages %j to %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});
