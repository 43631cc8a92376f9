import {
  countDaysBetween,
  toTaiwanDate,
  toTaiwanTime,
  type EpochMs,
  type IsoDate,
} from '@twinrail/planner';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhTW } from 'date-fns/locale/zh-TW';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { Language } from './language';

type DateStyle = 'full' | 'dayAndMonth' | 'month' | 'weekday' | 'day';

const DATE_LOCALES = { 'zh-Hant': zhTW, en: enUS };

const DATE_PATTERNS: Record<Language, Record<DateStyle, string>> = {
  'zh-Hant': {
    full: 'M/d（EEEEE）',
    dayAndMonth: 'M/d',
    month: 'yyyy 年 M 月',
    weekday: 'EEE',
    day: 'd',
  },
  en: { full: 'EEE d MMM', dayAndMonth: 'd MMM', month: 'MMMM yyyy', weekday: 'EEE', day: 'd' },
};

export interface TimeFormatters {
  /** "3 h 21 min" */
  formatDuration: (minutes: number) => string;
  /** "3 hours 21 minutes", for screen readers. */
  formatSpokenDuration: (minutes: number) => string;
  /** "in 9 min" or "now" */
  formatCountdown: (minutes: number) => string;
  /** "00:15", or "00:15 on Sat 9 Jan" when that is not `referenceDate`. */
  formatSpokenTime: (instant: EpochMs, referenceDate: IsoDate) => string;
  /** "Fri 8 Jan" */
  formatDate: (date: IsoDate, style?: DateStyle) => string;
  /** "Yesterday", "Today", "Tomorrow" or "Fri 8 Jan" */
  formatRelativeDate: (date: IsoDate, today: IsoDate) => string;
}

export function createTimeFormatters(t: TFunction, language: Language): TimeFormatters {
  function joinDurationParts(totalMinutes: number, units: 'short' | 'spoken'): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    const hoursText = t(`units.${units}.hours`, { count: hours });
    const minutesText = t(`units.${units}.minutes`, { count: minutes });
    if (hours === 0) return minutesText;
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  // parseISO and format both use the device's zone, so the calendar date does not shift.
  function formatDate(date: IsoDate, style: DateStyle = 'full'): string {
    return format(parseISO(date), DATE_PATTERNS[language][style], {
      locale: DATE_LOCALES[language],
    });
  }

  return {
    formatDuration: (minutes) => joinDurationParts(minutes, 'short'),
    formatSpokenDuration: (minutes) => joinDurationParts(minutes, 'spoken'),
    formatCountdown: (minutes) =>
      minutes > 0
        ? t('units.countdown', { duration: joinDurationParts(minutes, 'short') })
        : t('units.countdownEnd'),
    formatSpokenTime(instant, referenceDate) {
      const date = toTaiwanDate(instant);
      const time = toTaiwanTime(instant);
      return date === referenceDate
        ? time
        : t('units.spoken.timeOnDate', { time, date: formatDate(date) });
    },
    formatDate,
    formatRelativeDate(date, today) {
      const dayCount = countDaysBetween(today, date);
      if (dayCount === -1) return t('common.yesterday');
      if (dayCount === 0) return t('common.today');
      if (dayCount === 1) return t('common.tomorrow');
      return formatDate(date);
    },
  };
}
