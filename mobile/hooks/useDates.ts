import { DAY, HOUR, istDate, istWallClock, MINUTE, SECOND } from '@halbeej/core/values/time';
import { parseISO } from 'date-fns/parseISO';
import { useLocale } from './useLocale';
import { useNow } from './useNow';

/** A calendar date (`YYYY-MM-DD`), or a moment as ISO text or milliseconds. */
type When = string | number;

interface Dates {
  /** 10 Mar */
  dayMonth(when: When): string;
  /** 10 Mar 2027 */
  date(when: When): string;
  /** Wed, 10 Mar */
  weekday(when: When): string;
  /** 2:30 pm */
  time(when: When): string;
  /** 10 Mar 2027, 2:30 pm */
  dateTime(when: When): string;
  /** 10 Mar – 12 Mar 2027 */
  range(from: When, to: When): string;
  /** 5 minutes */
  span(milliseconds: number): string;
  /** 5 minutes ago */
  ago(when: When): string;
}

/** A `Date` whose local year, month and day are those in India, wherever the phone is. */
function dayInIndia(when: When): Date {
  const isCalendarDate = typeof when === 'string' && !when.includes('T');
  return parseISO(isCalendarDate ? when : istDate(new Date(when)));
}

// Hindi names the part of the day where English says am or pm.
function partOfDay(hour: number): 'smallHours' | 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 4) return 'smallHours';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** Dates and times in the current language and in Indian time. */
export function useDates(): Dates {
  const { t } = useLocale();
  const now = useNow();

  const dayMonth = (when: When): string => {
    const day = dayInIndia(when);
    return `${day.getDate()} ${t('common.time.months', { returnObjects: true })[day.getMonth()]}`;
  };
  const date = (when: When): string => `${dayMonth(when)} ${dayInIndia(when).getFullYear()}`;
  const time = (when: When): string => {
    const wallClock = istWallClock(new Date(when));
    const hour = Number(wallClock.slice(11, 13));
    return t(`common.time.${partOfDay(hour)}`, {
      time: `${hour % 12 || 12}${wallClock.slice(13)}`,
    });
  };
  const span = (length: number): string => {
    if (length < MINUTE) return t('common.time.seconds', { count: Math.ceil(length / SECOND) });
    if (length < HOUR) return t('common.time.minutes', { count: Math.round(length / MINUTE) });
    if (length < DAY) return t('common.time.hours', { count: Math.round(length / HOUR) });
    return t('common.time.days', { count: Math.round(length / DAY) });
  };

  return {
    dayMonth,
    date,
    time,
    span,
    weekday: (when) => {
      const names = t('common.time.weekdays', { returnObjects: true });
      return `${names[dayInIndia(when).getDay()]}, ${dayMonth(when)}`;
    },
    dateTime: (when) => `${date(when)}, ${time(when)}`,
    range: (from, to) => (date(from) === date(to) ? date(to) : `${dayMonth(from)} – ${date(to)}`),
    ago: (when) => {
      const age = +now - +new Date(when);
      return age < MINUTE ? t('common.time.justNow') : t('common.time.ago', { span: span(age) });
    },
  };
}
