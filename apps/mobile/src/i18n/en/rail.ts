export const rail = {
  operator: {
    TRA: 'TRA',
    HSR: 'HSR',
  },
  operatorName: {
    TRA: 'Taiwan Railway',
    HSR: 'High-speed rail',
  },
  bothOperators: 'TRA + HSR',
  stationOf: {
    TRA: 'TRA {{name}}',
    HSR: 'HSR {{name}}',
  },
  category: {
    express: 'TRA Express',
    local: 'TRA Local',
  },
  direct: 'Direct',
  transfers_one: '{{count}} transfer',
  transfers_other: '{{count}} transfers',
  wait: 'wait {{duration}}',
  fareUnavailable: 'fare unavailable',
  to: 'to {{station}}',
  via: 'via {{station}}',
  platform: 'Platform {{platform}}',
  spoken: {
    departs: 'departs {{time}}',
    arrives: 'arrives {{time}}',
    takes: 'takes {{duration}}',
    byTrains: 'by {{trains}}',
    then: ' then ',
  },
};
