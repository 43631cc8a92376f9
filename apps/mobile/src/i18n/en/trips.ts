export const trips = {
  saved: 'Saved to My Trips',
  delete: 'Delete trip',
  deleted: 'Trip deleted',
  booked: 'Booked',
  underWay: 'On your way',
  period: {
    label: 'Trips to show',
    upcoming: 'Upcoming',
    past: 'Past',
  },
  active: {
    board: 'Board at',
    alight_one: 'Get off at the next stop',
    alight_other: 'Get off in {{count}} stops',
    legNumber: 'leg {{number}} of {{total}}',
  },
  nextStep: {
    ride: 'Then ride to {{station}}',
    arrive: 'That’s your destination',
    walkToEnd: 'Then walk to {{station}}',
    change: 'Then change to the {{time}} {{train}}',
    walk: 'Then walk to {{station}} for the {{time}} {{train}}',
  },
  empty: {
    upcoming: {
      title: 'No upcoming trips',
      message: 'Save a route to follow it leg by leg and be woken before your stop, even offline.',
    },
    past: {
      title: 'No past trips',
      message: 'A saved trip moves here after its last train arrives.',
    },
  },
};
