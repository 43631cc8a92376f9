export const settings = {
  title: 'Settings and About',
  language: {
    title: 'Language',
    system: 'Automatic',
    'zh-Hant': '繁體中文',
    en: 'English',
  },
  appearance: {
    title: 'Appearance',
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  timetable: {
    title: 'Timetable',
    checkedAt: 'Last checked',
    coveredUntil: '{{operator}} trains until',
    none: 'None yet',
    refresh: 'Update timetable',
    upToDate: 'Your timetable is up to date',
    refreshing: 'Updating…',
  },
  about: 'About',
  privacy: {
    title: 'Privacy',
    body: 'Your searches, trips, alarms, booking codes and location stay on this phone. The Live Board tells our server only which station to show. Crash reports carry none of these.',
  },
  credit: {
    title: 'Data credit',
    body: '資料介接「交通部TDX平臺」 (交通部運輸資料流通服務平臺). Timetables and fares are published by Taiwan Railway Corporation and Taiwan High Speed Rail Corporation under the Open Government Data License. Map outline: Natural Earth. Twinrail is not affiliated with either operator.',
  },
  version: 'Version {{version}}',
};
