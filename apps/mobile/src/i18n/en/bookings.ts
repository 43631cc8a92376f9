export const bookings = {
  code: 'Booking code',
  copy: 'Copy',
  copyNamed: 'Copy code {{code}}',
  copied: 'Code copied',
  copyFailed: 'Couldn’t copy the code',
  menu: 'More actions for {{code}}',
  add: 'Add a booking',
  edit: 'Edit booking',
  markCancelled: 'Mark cancelled',
  markCancelledHint: 'For your records only. Cancel the ticket with the operator.',
  restore: 'Mark not cancelled',
  deleted: 'Record deleted',
  earlier: 'Earlier',
  ticketCount_one: '{{count}} ticket',
  ticketCount_other: '{{count}} tickets',
  state: {
    active: 'Active',
    travelled: 'Travelled',
    cancelled: 'Cancelled',
  },
  empty: {
    title: 'No bookings yet',
    message:
      'Book a leg of a route and save its code. It will be here when you collect your ticket.',
  },
};
