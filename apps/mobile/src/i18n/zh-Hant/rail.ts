export const rail = {
  operator: {
    TRA: '臺鐵',
    HSR: '高鐵',
  },
  operatorName: {
    TRA: '臺鐵',
    HSR: '台灣高鐵',
  },
  bothOperators: '臺鐵＋高鐵',
  stationOf: {
    TRA: '臺鐵{{name}}',
    HSR: '高鐵{{name}}',
  },
  category: {
    express: '對號列車',
    local: '區間車',
  },
  direct: '直達',
  transfers_other: '轉乘 {{count}} 次',
  wait: '等候 {{duration}}',
  fareUnavailable: '暫無票價',
  to: '往{{station}}',
  via: '在{{station}}轉乘',
  platform: '{{platform}} 月臺',
  spoken: {
    departs: '{{time}} 開車',
    arrives: '{{time}} 抵達',
    takes: '全程 {{duration}}',
    byTrains: '搭乘{{trains}}',
    then: '，再轉',
  },
};
