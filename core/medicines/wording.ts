import type { Wording } from '../languages/wording';
import { addDays } from '../time/zones';
import type { Medication } from './schema';

const A_SUNDAY = '2023-01-01';

export const weekdayName = (weekday: number, { date }: Wording): string => date(addDays(A_SUNDAY, weekday), 'weekday');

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
  const days = weekdays?.map((weekday) => weekdayName(weekday, wording)).join(', ');
  return days ? `${times.join(', ')} · ${days}` : times.join(', ');
}
