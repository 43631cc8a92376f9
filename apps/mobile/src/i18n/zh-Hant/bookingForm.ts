export const bookingForm = {
  field: {
    from: '出發站',
    to: '抵達站',
    travelDate: '乘車日期',
    trainNumber: '車次',
    code: '訂位代號',
    tickets: '張數',
    note: '備註（選填）',
  },
  error: {
    from: '請選擇上車的車站。',
    to: '請選擇同一種鐵路的另一個車站。',
    travelDate: '請選擇乘車日期。',
    trainNumber: '請輸入車次，最多 4 位數字。',
    code: '請輸入 4 到 20 個英文字母或數字。',
    tickets: '張數須為 1 到 10。',
    note: '備註最多 {{maxLength}} 個字。',
  },
  placeholder: {
    trainNumber: '車票上的車次',
    code: '輸入或貼上代號',
    note: '例如車廂和座位',
  },
  paymentReminder: '逾期未付款，訂位就會失效。請在鐵路公司通知的期限內付款。',
  save: '儲存',
  saved: '已存入訂票紀錄',
};
