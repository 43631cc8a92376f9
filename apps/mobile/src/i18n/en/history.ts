export const history = {
  pinned: 'Pinned',
  recent: 'Recent searches',
  clearAll: 'Clear all',
  pin: 'Pin {{name}}',
  unpin: 'Unpin {{name}}',
  searchReversed: 'Search the return, {{name}}',
  useCount_one: 'searched once',
  useCount_other: 'searched {{count}} times',
  justNow: 'just now',
  minutesAgo: '{{minutes}} min ago',
  empty: {
    title: 'No searches yet',
    message: 'Your searches appear here. Tap one to run it again, or pin your commute.',
  },
};
