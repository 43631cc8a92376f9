export const delays = {
  onTime: '準點',
  late: '晚 {{duration}}',
  cancelled: '停駛',
  scheduled: '表定 {{time}}',
  expected: '預計 {{time}}',
  expectedTimes: '預計 {{departure}} → {{arrival}}',
  alert: {
    disrupted: '{{operator}}營運受影響',
    stopped: '{{operator}}暫停營運',
    details: '詳情',
  },
};
