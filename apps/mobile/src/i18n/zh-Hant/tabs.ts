export const tabs = {
  Plan: '查詢',
  Trips: '我的行程',
  LiveBoard: '即時看板',
  Bookings: '訂票紀錄',
  History: '歷史紀錄',
};
