export const units = {
  short: {
    hours: '{{count}} h',
    minutes: '{{count}} min',
  },
  spoken: {
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
    fare: '{{fareNtd}} New Taiwan dollars',
    timeOnDate: '{{time}} on {{date}}',
  },
  countdown: 'in {{duration}}',
  countdownEnd: 'now',
};
