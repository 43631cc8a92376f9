export const bookingForm = {
  field: {
    from: 'From',
    to: 'To',
    travelDate: 'Travel date',
    trainNumber: 'Train number',
    code: 'Booking code',
    tickets: 'Tickets',
    note: 'Note (optional)',
  },
  error: {
    from: 'Choose the station where you board.',
    to: 'Choose another station on the same railway.',
    travelDate: 'Choose the travel date.',
    trainNumber: 'Enter the train’s number, up to 4 digits.',
    code: 'Enter 4–20 characters, letters and digits only.',
    tickets: 'Enter 1–10 tickets.',
    note: 'Keep the note within {{maxLength}} characters.',
  },
  placeholder: {
    trainNumber: 'As on your ticket',
    code: 'Type or paste the code',
    note: 'Car and seats, for example',
  },
  paymentReminder: 'An unpaid booking lapses. Pay by the deadline that the operator gave you.',
  save: 'Save',
  saved: 'Saved to Bookings',
};
