export const route = {
  save: 'Save',
  saved: 'Saved',
  share: 'Share',
  shareFailed: 'Couldn’t share this route',
  map: 'Map of the route {{name}}',
  riding: 'Riding',
  waiting: 'Waiting',
  adultFare: 'Adult fare',
  stopCount_one: '{{count}} stop',
  stopCount_other: '{{count}} stops',
  ticketRule: {
    unreserved: 'no booking needed',
    noIcCard: 'no IC cards',
  },
  showStops: 'Shows every stop of this train',
  book: 'Book this leg',
  walk: '{{minutes}} min walk · {{stations}}',
  phase: {
    waiting: 'Next leg',
    riding: 'On board',
  },
  spoken: {
    board: 'from {{station}} at {{time}}',
    alight: 'to {{station}} at {{time}}',
    walk: 'walk {{duration}} from {{from}} to {{to}}',
  },
  findAnotherWay: 'Find another way',
  problem: {
    connectionAtRisk: {
      title: 'Connection at risk',
      message_one: 'Only {{count}} minute to catch {{train}} at {{station}}.',
      message_other: 'Only {{count}} minutes to catch {{train}} at {{station}}.',
    },
    cancelled: {
      title: 'Train cancelled',
      message: '{{train}} won’t run your leg from {{station}}.',
    },
    removed: {
      title: 'Train removed',
      message: '{{train}} from {{station}} is no longer in the timetable.',
    },
  },
  connectionMissed: '{{train}} is expected to leave {{station}} before you get there.',
  retimed: {
    title: 'Timetable changed',
    message: '{{train}} now runs {{times}} (was {{originalTimes}}).',
  },
};
