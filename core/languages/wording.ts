import dayjs from 'dayjs';
import 'dayjs/locale/es.js';
import type { TFunction } from 'i18next';
import type { Facility } from '../accounts/schema';
import { DAY, elapsed, HOUR, MINUTE, type Instant } from '../time/instants';
import { addDays, dateIn, timeIn, type CalendarDate } from '../time/zones';
import { i18n, type Language } from '.';

export type FacilityConventions = Pick<Facility, 'timeZone' | 'glucoseUnit' | 'weightUnit'>;

/** Words, numbers and times in one reader's language and the facility's zone and units. */
export interface Wording {
  language: Language;
  facility: FacilityConventions;
  t: TFunction;
  number: (value: number, decimals?: number) => string;
  /** "08:30". Care records use the 24-hour clock, which cannot be misread. */
  time: (instant: Instant) => string;
  /** "6 Jan 2027", or by one of `common.dateFormats`. */
  date: (date: CalendarDate, format?: 'full' | 'weekdayAndDate' | 'dayAndMonth' | 'weekday' | 'spelledOut') => string;
  /** "Mon" or "Monday"; 0 is Sunday. */
  weekday: (day: number, length?: 'short' | 'long') => string;
  /** "Today", "Yesterday", "Tomorrow", "Wed 6 Jan", or with the year when it is another. */
  day: (date: CalendarDate, now: Instant) => string;
  /** "Today, 08:30"; without `now`, "6 Jan 2027, 08:30". */
  moment: (instant: Instant, now?: Instant) => string;
  /** "12 min ago". */
  age: (instant: Instant, now: Instant) => string;
}

export function wordingFor(language: Language, facility: FacilityConventions): Wording {
  const t = i18n.getFixedT(language);
  const decimalMark = t('common.decimalMark');
  const time: Wording['time'] = (instant) => timeIn(instant, facility.timeZone);
  const date: Wording['date'] = (calendarDate, format = 'full') =>
    dayjs
      .utc(calendarDate)
      .locale(language)
      .format(t(`common.dateFormats.${format}`));

  const day: Wording['day'] = (calendarDate, now) => {
    const today = dateIn(now, facility.timeZone);
    if (calendarDate === today) return t('common.today');
    if (calendarDate === addDays(today, -1)) return t('common.yesterday');
    if (calendarDate === addDays(today, 1)) return t('common.tomorrow');
    return date(calendarDate, calendarDate.slice(0, 4) === today.slice(0, 4) ? 'weekdayAndDate' : 'full');
  };

  return {
    language,
    facility,
    t,
    time,
    date,
    day,
    weekday: (index, length) =>
      dayjs
        .utc(0)
        .day(index)
        .locale(language)
        .format(length === 'long' ? 'dddd' : 'ddd'),
    number: (value, decimals) =>
      (decimals === undefined ? `${value}` : value.toFixed(decimals)).replace('.', decimalMark),
    moment(instant, now) {
      const calendarDate = dateIn(instant, facility.timeZone);
      return `${now ? day(calendarDate, now) : date(calendarDate)}, ${time(instant)}`;
    },
    age(instant, now) {
      const ms = elapsed(instant, now);
      if (ms < MINUTE) return t('common.justNow');
      if (ms < HOUR) return t('common.minutesAgo', { count: Math.floor(ms / MINUTE) });
      if (ms < 2 * DAY) return t('common.hoursAgo', { count: Math.floor(ms / HOUR) });
      return t('common.daysAgo', { count: Math.floor(ms / DAY) });
    },
  };
}
