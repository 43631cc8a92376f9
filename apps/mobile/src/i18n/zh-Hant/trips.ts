export const trips = {
  saved: '已存入我的行程',
  delete: '刪除行程',
  deleted: '已刪除行程',
  booked: '已訂票',
  underWay: '旅途中',
  period: {
    label: '顯示的行程',
    upcoming: '即將出發',
    past: '已結束',
  },
  active: {
    board: '上車站',
    alight_other: '再 {{count}} 站下車',
    legNumber: '第 {{number}} 段，共 {{total}} 段',
  },
  nextStep: {
    ride: '接著搭到{{station}}',
    arrive: '下車就是目的地',
    walkToEnd: '接著步行到{{station}}',
    change: '接著轉乘 {{time}} 的{{train}}',
    walk: '接著步行到{{station}}，搭 {{time}} 的{{train}}',
  },
  empty: {
    upcoming: {
      title: '還沒有行程',
      message: '儲存路線後，沒有網路也能逐段查看，到站前還會叫醒你。',
    },
    past: {
      title: '沒有已結束的行程',
      message: '最後一班車抵達後，行程就會移到這裡。',
    },
  },
};
