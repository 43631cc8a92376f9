export const units = {
  short: {
    hours: '{{count}} 小時',
    minutes: '{{count}} 分',
  },
  spoken: {
    hours_other: '{{count}} 小時',
    minutes_other: '{{count}} 分鐘',
    fare: '新臺幣 {{fareNtd}} 元',
    timeOnDate: '{{date}}{{time}}',
  },
  countdown: '{{duration}}後',
  countdownEnd: '即將開車',
};
