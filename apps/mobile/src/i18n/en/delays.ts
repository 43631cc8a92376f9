export const delays = {
  onTime: 'On time',
  late: '{{duration}} late',
  cancelled: 'Cancelled',
  scheduled: 'scheduled {{time}}',
  expected: 'expected {{time}}',
  expectedTimes: 'expected {{departure}} → {{arrival}}',
  alert: {
    disrupted: '{{operator}} service disrupted',
    stopped: '{{operator}} service suspended',
    details: 'Details',
  },
};
