export const stations = {
  choose: '選擇車站',
  searchLabel: '搜尋車站',
  searchPlaceholder: '站名或車站代碼',
  clearSearch: '清除搜尋文字',
  recent: '最近使用',
  distanceFrom: '距{{station}} {{distance}} 公里',
  nextTo: '緊鄰{{station}}站',
  walkTo: '步行 {{minutes}} 分鐘到{{station}}',
  noMatch: {
    title: '找不到這個車站',
    message: '試試中文站名、英文站名或四位數的車站代碼。',
  },
};
