export const live = {
  prompt: '要看哪一站？',
  useLocation: '使用目前位置',
  location: {
    undetermined: '選擇車站，或讓雙鐵行找出最近的一站。你的位置只會留在這支手機。',
    locating: '正在尋找最近的車站…',
    denied: '雙鐵行沒有定位權限，請自行選擇車站。',
    unavailable: '目前無法取得你的位置，請自行選擇車站。',
    tooFar: '你的附近沒有車站，請自行選擇車站。',
  },
  changeStation: '更換車站：{{station}}',
  switchTo: '切換到{{station}}',
  updatedAt: '即時資料 · {{time}} 更新',
  connecting: '正在取得即時資料…',
  noLiveData: '無即時資料',
  noHighSpeedDelays: '表定時刻 · 高鐵未提供誤點資訊',
  window: '未來 2 小時',
  direction: {
    N: '北上',
    S: '南下',
  },
  towards: '往{{station}}',
  endsHere: '本站終點',
  noTrains: '未來 2 小時沒有列車',
  nextTrain: {
    today: '下一班 {{time}}',
    tomorrow: '下一班 明天 {{time}}',
  },
  trainNotCached: '你的時刻表還沒有這班車，請到設定更新。',
  outdated: {
    title: '沒有今天的時刻表',
    message: '請連上網路，更新手機裡的時刻表。',
  },
};
