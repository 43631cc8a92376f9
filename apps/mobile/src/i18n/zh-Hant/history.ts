export const history = {
  pinned: '已釘選',
  recent: '最近查詢',
  clearAll: '全部清除',
  pin: '釘選 {{name}}',
  unpin: '取消釘選 {{name}}',
  searchReversed: '查詢回程 {{name}}',
  useCount_other: '查過 {{count}} 次',
  justNow: '剛剛',
  minutesAgo: '{{minutes}} 分鐘前',
  empty: {
    title: '還沒有查詢紀錄',
    message: '查過的路線會列在這裡，點一下就能再查，也可以釘選通勤路線。',
  },
};
