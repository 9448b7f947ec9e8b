import { z } from 'zod';
import { calendarDate } from '../api/fields';
import { accept, Refusal } from '../api/refusal';
import { standingMealRecords } from '../diet/schema';
import { CHART_CARE_DAYS } from '../patients/chart';
import { before, compareInstants, DAY, isWithin, type Instant, type Period } from '../time/instants';
import { addDays, dateIn, periodOfDays, type CalendarDate } from '../time/zones';
import { counts, type Reading } from '../vitals/schema';
import { LONGEST_REPORT_DAYS, type PeriodRecords, type Report, type ReportDates } from './schema';

const daysIn = ({ first, last }: ReportDates): number => (Date.parse(last) - Date.parse(first)) / DAY + 1;

export const lastDates = (days: number, today: CalendarDate): ReportDates => ({
  first: addDays(today, 1 - days),
  last: today,
});

export function acceptDates(typed: ReportDates, today: CalendarDate): ReportDates {
  const dates = accept(z.object({ first: calendarDate, last: calendarDate }), typed);
  if (dates.last > today) throw new Refusal('in_the_future', { field: 'last' });
  if (dates.last < dates.first) throw new Refusal('ends_before_start', { field: 'last' });
  if (daysIn(dates) > LONGEST_REPORT_DAYS) {
    throw new Refusal('period_too_long', { field: 'first', values: { days: LONGEST_REPORT_DAYS } });
  }
  return dates;
}

export const periodOf = (dates: ReportDates, timeZone: string): Period =>
  periodOfDays(dates.first, daysIn(dates), timeZone);

export interface ReportSources extends Omit<Report, 'period' | 'records' | 'fromPhone'> {
  /** The server's records of the period, or null when it could not be asked. */
  fetched: PeriodRecords | null;
  /** The readings that the phone holds, and how many days back they are whole. */
  held: { readings: readonly Reading[]; days: number; currentAt: Instant | null };
}

/** Of two copies the later list's holds: the phone's has the entries and corrections that are still waiting. */
const union = <Item extends { id: string }>(...lists: (readonly Item[] | undefined)[]): Item[] => [
  ...new Map(lists.flatMap((list) => list ?? []).map((item) => [item.id, item])).values(),
];

function uncorrected<Item extends { id: string; retractedAt: Instant | null }>(
  ...lists: (readonly Item[] | undefined)[]
): Item[] {
  const retracted = new Set(lists.flatMap((list) => list ?? []).flatMap((item) => (counts(item) ? [] : item.id)));
  return union(...lists).filter(({ id }) => !retracted.has(id));
}

export function gapsOnPhone(
  held: ReportSources['held'],
  first: CalendarDate,
  now: Instant,
  timeZone: string,
): Report['fromPhone'] {
  const wholeFrom = (days: number): CalendarDate | null => {
    const date = addDays(dateIn(before(now, days * DAY), timeZone), 1);
    return date > first ? date : null;
  };
  return { lastContact: held.currentAt, readingsFrom: wholeFrom(held.days), careFrom: wholeFrom(CHART_CARE_DAYS) };
}

export function compileReport({ fetched, held, ...sources }: ReportSources): Report {
  const { chart, medications, facility, first, last, now } = sources;
  const period = periodOf(sources, facility.timeZone);
  return {
    ...sources,
    period,
    records: {
      reading: uncorrected(fetched?.reading, held.readings)
        .filter(({ takenAt }) => isWithin(takenAt, period))
        .sort((a, b) => compareInstants(a.takenAt, b.takenAt)),
      medication: union(fetched?.medication, medications),
      doseMark: uncorrected(fetched?.doseMark, chart.doseMark),
      mealRecord: standingMealRecords(union(fetched?.mealRecord, chart.mealRecord)).filter(
        ({ date }) => date >= first && date <= last,
      ),
      falls: [...new Set([...(fetched?.falls ?? []), ...chart.falls])].filter((at) => isWithin(at, period)),
    },
    fromPhone: fetched ? null : gapsOnPhone(held, first, now, facility.timeZone),
  };
}
