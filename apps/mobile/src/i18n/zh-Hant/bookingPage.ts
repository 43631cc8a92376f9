export const bookingPage = {
  title: '訂票',
  loading: '正在開啟官方訂票網頁…',
  saveCode: '儲存訂位代號',
  openInBrowser: '用瀏覽器開啟',
  openFailed: '這支手機沒有可開啟此連結的 App',
  failure: {
    title: '訂票網頁無法載入',
    message: '若剛才正在付款，請先向鐵路公司確認訂位，再重試。',
  },
};
