export const stations = {
  choose: 'Choose a station',
  searchLabel: 'Search stations',
  searchPlaceholder: 'Station name or code',
  clearSearch: 'Clear search',
  recent: 'Recent',
  distanceFrom: '{{distance}} km from {{station}}',
  nextTo: 'next to {{station}}',
  walkTo: '{{minutes}} min walk to {{station}}',
  noMatch: {
    title: 'No such station',
    message: 'Try its Chinese name, its English name or its four-digit code.',
  },
};
