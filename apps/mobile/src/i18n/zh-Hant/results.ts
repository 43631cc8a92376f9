export const results = {
  title: '查詢結果',
  invalidSearch: '無法進行這筆查詢',
  timeMode: {
    departure: '{{time}} 起',
    arrival: '{{time}} 前抵達',
  },
  sort: '排序',
  sortOrder: {
    departure: '最早出發',
    arrival: '最早抵達',
    duration: '時間最短',
    fare: '票價最低',
    transfers: '轉乘最少',
  },
  sortLabel: {
    departure: '最早出發',
    arrival: '最早抵達',
    duration: '時間最短',
    fare: '票價最低',
    transfers: '轉乘最少',
  },
  highlight: {
    duration: '最快',
    fare: '最便宜',
    transfers: '轉乘最少',
  },
  tag: {
    earliest: '最早抵達',
    last: '末班',
  },
  expectedDeparture: '預計 {{departure}} 開',
  onlyMode: {
    TRA: '只搭臺鐵',
    HSR: '只搭高鐵',
  },
  icCardOnly: '臺鐵限可刷電子票證',
  extraTransferTime: '轉乘多留 {{duration}}',
  partlyPublished: '{{operator}}尚未公布這一天的時刻表，因此未列出其班次。',
  nearbyHighSpeed: {
    message: '高鐵{{name}}站距臺鐵{{name}}站 {{distance}} 公里。',
    fromId: '改從高鐵站',
    toId: '改到高鐵站',
  },
  page: {
    earlier: '較早班次',
    later: '較晚班次',
  },
  noPage: {
    earlier: '沒有更早的班次',
    later: '沒有更晚的班次',
  },
  more: {
    title: '更多路線',
    hint: '這些路線也能到，但較慢、較貴或轉乘較多。',
    none: '所有可行的路線都已列在上方。',
  },
  changeSearch: '修改查詢',
  relax: {
    modes: '改查臺鐵＋高鐵',
    options: '不套用選項再查',
    via: '不指定轉乘站再查',
  },
  nextRoute: {
    tomorrow: {
      title: '明天首班車',
      action: '查看明天的班次',
    },
    other: {
      title: '下一班車 · {{date}}',
      action: '查看之後的班次',
    },
  },
  empty: {
    noMoreTrains: {
      title: '今天沒有班次了',
      titleAtNight: '深夜已經沒有班次了',
      titleOnDate: '{{date}}沒有更晚的班次',
      message: '當天的末班車是 {{time}}。',
    },
    outsideWindow: {
      title: '這個時段沒有班次',
      titleForArrival: '沒有班次能在 {{time}} 前抵達',
      message: '當天有車，但都不在查詢的 6 小時內。',
    },
    dateNotPublished: {
      title: '這一天的時刻表尚未公布',
      message: '目前還沒有{{operator}} {{date}}的時刻表，請接近日期時再查。',
    },
    stationNotServed: {
      title: '沒有列車停靠',
      message: '{{modes}}列車不停靠{{station}}。',
      messageOnDate: '這一天沒有{{modes}}列車停靠{{station}}。',
    },
    excludedByOptions: {
      title: '沒有符合選項的路線',
      message: '取消電子票證限制或多留的轉乘時間，就有路線可搭。',
    },
    nothingThroughVia: {
      title: '無法在這一站轉乘',
      message: '指定的轉乘站在 90 分鐘內沒有可以銜接的列車。',
    },
    tooManyTransfers: {
      title: '需要轉乘超過兩次',
      message: '請在途中的大站把行程分成兩段，分別查詢。',
    },
  },
};
