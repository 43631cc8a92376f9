export const results = {
  title: 'Routes',
  invalidSearch: 'This search can’t be run',
  timeMode: {
    departure: 'from {{time}}',
    arrival: 'arrive by {{time}}',
  },
  sort: 'Sort',
  sortOrder: {
    departure: 'Earliest departure',
    arrival: 'Earliest arrival',
    duration: 'Shortest duration',
    fare: 'Lowest fare',
    transfers: 'Fewest transfers',
  },
  sortLabel: {
    departure: 'Departure',
    arrival: 'Arrival',
    duration: 'Duration',
    fare: 'Fare',
    transfers: 'Transfers',
  },
  highlight: {
    duration: 'Fastest',
    fare: 'Cheapest',
    transfers: 'Fewest transfers',
  },
  tag: {
    earliest: 'Arrives first',
    last: 'Last of the day',
  },
  expectedDeparture: 'leaves {{departure}}',
  onlyMode: {
    TRA: 'Conventional only',
    HSR: 'High-speed only',
  },
  icCardOnly: 'IC card trains only on TRA',
  extraTransferTime: '+{{duration}} per transfer',
  partlyPublished: '{{operator}} hasn’t published this date yet, so its trains are not listed.',
  nearbyHighSpeed: {
    message: 'HSR {{name}} is a separate station, {{distance}} km from TRA {{name}}.',
    fromId: 'Search from it',
    toId: 'Search to it',
  },
  page: {
    earlier: 'Earlier trains',
    later: 'Later trains',
  },
  noPage: {
    earlier: 'No earlier trains',
    later: 'No later trains',
  },
  more: {
    title: 'More routes',
    hint: 'These work too, but take longer, cost more or need more transfers.',
    none: 'Every possible route is listed above.',
  },
  changeSearch: 'Change search',
  relax: {
    modes: 'Search both railways',
    options: 'Search without options',
    via: 'Search without Via',
  },
  nextRoute: {
    tomorrow: {
      title: 'First train tomorrow',
      action: 'See tomorrow’s trains',
    },
    other: {
      title: 'Next train · {{date}}',
      action: 'See trains from then',
    },
  },
  empty: {
    noMoreTrains: {
      title: 'No more trains today',
      titleAtNight: 'No more trains until morning',
      titleOnDate: 'No more trains on {{date}}',
      message: 'The day’s last train was the {{time}}.',
    },
    outsideWindow: {
      title: 'No trains at that time',
      titleForArrival: 'No train gets there by {{time}}',
      message: 'Trains run on this day, but none fits the 6 hours you searched.',
    },
    dateNotPublished: {
      title: 'Date not published yet',
      message: 'There is no {{operator}} timetable for {{date}} yet. Try again closer to the day.',
    },
    stationNotServed: {
      title: 'Station not served',
      message: 'No {{modes}} train stops at {{station}}.',
      messageOnDate: 'No {{modes}} train stops at {{station}} on this date.',
    },
    excludedByOptions: {
      title: 'Your options rule out every route',
      message: 'There are routes without the IC card limit or the extra transfer time.',
    },
    nothingThroughVia: {
      title: 'Nothing through that station',
      message: 'No two trains connect at your via station within 90 minutes.',
    },
    tooManyTransfers: {
      title: 'More than two transfers needed',
      message: 'Split the journey at a larger station on the way, and search each part.',
    },
  },
};
