export const confirmations = {
  deleteTrip: {
    title: '要刪除這個行程嗎？',
    message: '「{{subject}}」和它的鬧鐘會一併移除，訂票紀錄會保留。',
    action: '刪除',
  },
  deleteBooking: {
    title: '要刪除這筆紀錄嗎？',
    message: '代號 {{subject}} 會從這支手機移除，但不會取消訂位。',
    action: '刪除',
  },
  clearHistory: {
    title: '要清除所有歷史紀錄嗎？',
    message: '已釘選的路線也會一併移除。',
    action: '全部清除',
  },
  discardBooking: {
    title: '要捨棄變更嗎？',
    message: '剛才輸入的內容還沒有儲存。',
    action: '捨棄',
  },
  openApp: {
    title: '要開啟其他 App 嗎？',
    message: '訂票網頁想要開啟「{{subject}}」。',
    action: '開啟',
  },
};
