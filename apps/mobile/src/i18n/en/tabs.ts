export const tabs = {
  Plan: 'Plan',
  Trips: 'My Trips',
  LiveBoard: 'Live Board',
  Bookings: 'Bookings',
  History: 'History',
};
