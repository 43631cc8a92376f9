import type * as i18nModule from './i18n';

it('selects plural forms on an engine without Intl.PluralRules, such as Hermes', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'Locale');
  const { i18n } = jest.requireActual<typeof i18nModule>('./i18n');

  expect([
    i18n.t('rail.transfers', { lng: 'en', count: 1 }),
    i18n.t('rail.transfers', { lng: 'en', count: 2 }),
    i18n.t('rail.transfers', { lng: 'zh-Hant', count: 1 }),
  ]).toEqual(['1 transfer', '2 transfers', '轉乘 1 次']);
});
