export const route = {
  save: '儲存',
  saved: '已儲存',
  share: '分享',
  shareFailed: '無法分享這條路線',
  map: '{{name}} 的路線圖',
  riding: '乘車',
  waiting: '等候',
  adultFare: '全票',
  stopCount_other: '{{count}} 站',
  ticketRule: {
    unreserved: '免訂票',
    noIcCard: '不可刷電子票證',
  },
  showStops: '顯示這班車的所有停靠站',
  book: '訂這段車票',
  walk: '步行 {{minutes}} 分 · {{stations}}',
  phase: {
    waiting: '下一段',
    riding: '搭乘中',
  },
  spoken: {
    board: '{{time}} 從{{station}}出發',
    alight: '{{time}} 抵達{{station}}',
    walk: '從{{from}}步行 {{duration}}到{{to}}',
  },
  findAnotherWay: '找其他路線',
  problem: {
    connectionAtRisk: {
      title: '可能趕不上轉乘',
      message_other: '在{{station}}轉乘{{train}} 只剩 {{count}} 分鐘。',
    },
    cancelled: {
      title: '列車停駛',
      message: '{{train}} 從{{station}}出發的這一段停駛。',
    },
    removed: {
      title: '班次已取消',
      message: '從{{station}}出發的{{train}} 已不在時刻表上。',
    },
  },
  connectionMissed: '{{train}} 預計會在你到達{{station}}之前開出。',
  retimed: {
    title: '時刻已異動',
    message: '{{train}} 改為 {{times}}（原為 {{originalTimes}}）。',
  },
};
