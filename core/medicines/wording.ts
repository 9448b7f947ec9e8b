import { isInsulin } from '../drugs/medicine';
import type { Wording } from '../languages/wording';
import type { Instant } from '../time/instants';
import { dateIn, WEEK_FROM_MONDAY } from '../time/zones';
import type { DoseMark, Medication } from './schema';

/** "08:00, 20:00", "08:00 · Mon, Thu" or "As needed · 4 h apart · at most 3 in 24 h". */
export function describeSchedule(
  { times, weekdays, asNeeded }: Pick<Medication, 'times' | 'weekdays' | 'asNeeded'>,
  wording: Wording,
): string {
  if (asNeeded) {
    return wording.t('medicines.asNeededSchedule', {
      hours: wording.number(asNeeded.minGapHours),
      maximum: asNeeded.maxPerDay,
    });
  }
  const days = WEEK_FROM_MONDAY.filter((day) => weekdays?.includes(day))
    .map((day) => wording.weekday(day))
    .join(', ');
  return days ? `${times.join(', ')} · ${days}` : times.join(', ');
}

/** "Stopped 6 Jan 2027", "From 8 Jan 2027 · Until 15 Jan 2027", or nothing for an order that simply runs. */
export function describeDates({ startDate, endDate, stoppedAt }: Medication, wording: Wording, now: Instant): string {
  const { t, date, facility } = wording;
  const today = dateIn(now, facility.timeZone);
  if (stoppedAt) return t('medicines.dates.stopped', { date: date(dateIn(stoppedAt, facility.timeZone)) });
  return [
    startDate > today && t('medicines.dates.from', { date: date(startDate) }),
    endDate && t(endDate < today ? 'medicines.dates.ended' : 'medicines.dates.until', { date: date(endDate) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeAmount({ amount }: DoseMark, order: Medication, { t, number }: Wording): string {
  if (amount === null) return '';
  return t(isInsulin(order) ? 'medicines.units' : 'medicines.amount', { count: amount, amount: number(amount) });
}
