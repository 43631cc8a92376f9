export const alarms = {
  title: '到站鬧鐘',
  arrival: '{{train}} 於 {{time}} 抵達{{station}}',
  leadTime: '提前時間',
  minutesBefore_other: '分鐘前提醒我下車',
  set: '設定 {{time}} 的鬧鐘',
  confirmation: '鬧鐘已設在 {{time}}',
  none: '尚未設定鬧鐘',
  status: {
    off: '鬧鐘',
    set: '{{time}} 響鈴',
    atRisk: '鬧鐘可能不會響',
    fired: '已於 {{time}} 響鈴',
  },
  tooLate: '已經來不及設定這個鬧鐘',
  limitReached: '手機的鬧鐘數量已達上限，請先關閉其他鬧鐘。',
  notificationsDenied: {
    title: '通知已關閉',
    message: '請允許雙鐵行發出有聲音的通知，鬧鐘才叫得醒你。',
  },
  exactAlarmsDenied: {
    title: '鬧鐘可能會晚響',
    message: '請允許「鬧鐘和提醒」，否則 Android 最多可能延遲一小時才響。',
  },
  soundHint: '請關閉靜音模式，才聽得到鈴聲。',
  testSound: '試聽鈴聲',
  testBody: '到站鬧鐘就是這個聲音。',
  notificationTitle: '{{time}} 抵達{{station}}，準備下車',
};
