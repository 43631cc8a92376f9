export const settings = {
  title: '設定與關於',
  language: {
    title: '語言',
    system: '跟隨系統',
    'zh-Hant': '繁體中文',
    en: 'English',
  },
  appearance: {
    title: '外觀',
    system: '跟隨系統',
    light: '淺色',
    dark: '深色',
  },
  timetable: {
    title: '時刻表',
    checkedAt: '上次檢查',
    coveredUntil: '{{operator}}班次至',
    none: '尚無資料',
    refresh: '更新時刻表',
    upToDate: '時刻表已是最新版本',
    refreshing: '更新中…',
  },
  about: '關於',
  privacy: {
    title: '隱私',
    body: '你的查詢、行程、鬧鐘、訂位代號和位置都只留在這支手機。即時看板只會告訴伺服器要顯示哪一站，當機報告也不含上述資料。',
  },
  credit: {
    title: '資料來源',
    body: '資料介接「交通部TDX平臺」（交通部運輸資料流通服務平臺）。時刻表與票價由國營臺灣鐵路股份有限公司及台灣高速鐵路股份有限公司提供，依政府資料開放授權條款使用。地圖輪廓取自 Natural Earth。雙鐵行並非兩家公司的官方 App。',
  },
  version: '版本 {{version}}',
};
