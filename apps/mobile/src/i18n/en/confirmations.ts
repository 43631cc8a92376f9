export const confirmations = {
  deleteTrip: {
    title: 'Delete this trip?',
    message: '{{subject}} and its alarms will be removed. Booking records are kept.',
    action: 'Delete',
  },
  deleteBooking: {
    title: 'Delete this record?',
    message:
      'Code {{subject}} will be removed from this phone. The booking itself is not cancelled.',
    action: 'Delete',
  },
  clearHistory: {
    title: 'Clear all history?',
    message: 'Pinned routes are removed too.',
    action: 'Clear all',
  },
  discardBooking: {
    title: 'Discard your changes?',
    message: 'What you typed hasn’t been saved.',
    action: 'Discard',
  },
  openApp: {
    title: 'Open another app?',
    message: 'The booking page wants to open “{{subject}}”.',
    action: 'Open',
  },
};
