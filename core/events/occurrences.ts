import dayjs from 'dayjs';
import { before, compareInstants, DAY, elapsed, type Instant, type Period } from '../time/instants';
import { addDays, dateIn, datesIn, instantAt, periodOfDays, timeIn, weekdayOf, type CalendarDate } from '../time/zones';
import type { CareEvent } from './schema';

export interface Occurrence {
  event: CareEvent;
  start: Instant;
  end: Instant;
}

/** dayjs moves 29 February to the 28th in other years. */
const anniversaryIn = (first: CalendarDate, date: CalendarDate): CalendarDate =>
  dayjs
    .utc(first)
    .add(Number(date.slice(0, 4)) - Number(first.slice(0, 4)), 'year')
    .format('YYYY-MM-DD');

const FALLS_ON: Record<Exclude<CareEvent['repeat'], 'none'>, (first: CalendarDate, date: CalendarDate) => boolean> = {
  daily: () => true,
  weekly: (first, date) => weekdayOf(first) === weekdayOf(date),
  yearly: (first, date) => date.slice(5, 7) === first.slice(5, 7) && anniversaryIn(first, date) === date,
};

function candidates(event: CareEvent, { from, to }: Period, timeZone: string): Occurrence[] {
  const { repeat, start, end } = event;
  if (repeat === 'none') return [{ event, start, end }];
  const first = dateIn(start, timeZone);
  const spanDays = elapsed(first, dateIn(end, timeZone)) / DAY;
  return datesIn({ from: before(from, (spanDays + 1) * DAY), to }, timeZone)
    .filter((date) => date >= first && FALLS_ON[repeat](first, date))
    .map((date) => {
      const begins = instantAt(date, timeIn(start, timeZone), timeZone);
      const ends = instantAt(addDays(date, spanDays), timeIn(end, timeZone), timeZone);
      return { event, start: begins, end: ends > begins ? ends : begins };
    });
}

/** The occurrences that touch the period, earliest first. Repeats keep their wall times over clock changes. */
export const occurrencesIn = (events: readonly CareEvent[], period: Period, timeZone: string): Occurrence[] =>
  events
    .flatMap((event) => candidates(event, period, timeZone))
    .filter(({ start, end }) => start < period.to && (end > period.from || start >= period.from))
    .sort((a, b) => compareInstants(a.start, b.start));

const DAYS_TO_NEXT = { none: 1, daily: 1, weekly: 7, yearly: 366 };

/** The next occurrence of each event, counting the whole of today, earliest first. */
export const upcomingOccurrences = (
  events: readonly CareEvent[],
  today: CalendarDate,
  timeZone: string,
): Occurrence[] =>
  events
    .flatMap((event) => {
      const first = dateIn(event.start, timeZone);
      const period = periodOfDays(first > today ? first : today, DAYS_TO_NEXT[event.repeat], timeZone);
      return occurrencesIn([event], period, timeZone).slice(0, 1);
    })
    .sort((a, b) => compareInstants(a.start, b.start));
