export const bookingPage = {
  title: 'Booking',
  loading: 'Opening the official booking page…',
  saveCode: 'Save booking code',
  openInBrowser: 'Open in browser',
  openFailed: 'No app on this phone can open that link',
  failure: {
    title: 'The booking page didn’t load',
    message: 'If you were paying, check your booking with the operator before you try again.',
  },
};
