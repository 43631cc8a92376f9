export const options = {
  title: '選項',
  mode: {
    TRA: '臺鐵',
    HSR: '高鐵',
  },
  modeRequired: '至少要保留一種鐵路',
  icCardOnly: '只搭可刷卡的臺鐵列車',
  icCardExamples: '悠遊卡、一卡通等電子票證',
  extraTransferTime: '多留轉乘時間',
  standard: '標準',
  settings: '語言、外觀與關於',
};
