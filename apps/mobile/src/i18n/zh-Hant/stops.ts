export const stops = {
  column: {
    station: '車站',
    arrival: '抵達',
    departure: '開車',
  },
  mark: {
    board: '上車',
    alight: '下車',
    station: '本站',
  },
  origin: '起點',
  terminus: '終點',
  ticketRule: {
    unreserved: '免訂票',
    noIcCard: '須持本班次車票',
  },
  wheelchair: '輪椅座位',
  bicycles: '可攜自行車',
};
