export const timetable = {
  connectOnce: '請先連線一次，下載時刻表',
  downloading: '正在下載時刻表',
  downloadingHint: '下載完成後，沒有網路也能查詢。',
  asOf: '時刻表更新於 {{date}}',
  offline: '離線',
  notUpdated: '無法更新',
  updateNeeded: '請更新 App',
  sample: '範例時刻表',
  failure: {
    unreachable: '連不上伺服器，請檢查網路後再試一次。',
    refused: '伺服器忙碌中，請稍後再試。',
    invalidResponse: '下載的時刻表不完整。若使用公共 Wi-Fi，請先完成登入。',
    unsupportedFormat: '請更新雙鐵行，才能取得最新的時刻表。',
    storageFull: '無法儲存新的時刻表供離線使用，請清出一些儲存空間。',
  },
};
