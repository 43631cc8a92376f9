export const timetable = {
  connectOnce: 'Connect once to download timetables',
  downloading: 'Downloading timetables',
  downloadingHint: 'After this, you can search without a connection.',
  asOf: 'timetable as of {{date}}',
  offline: 'Offline',
  notUpdated: 'Couldn’t update',
  updateNeeded: 'Update the app',
  sample: 'Sample timetable',
  failure: {
    unreachable: 'The server can’t be reached. Check your connection and try again.',
    refused: 'The server is busy. Try again in a moment.',
    invalidResponse: 'The download wasn’t a whole timetable. On public Wi-Fi, sign in first.',
    unsupportedFormat: 'Update Twinrail to get the latest timetable.',
    storageFull: 'The new timetable couldn’t be saved for offline use. Free up some storage.',
  },
};
