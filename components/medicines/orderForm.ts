import { Refusal } from '../../core/api/refusal';
import type { Wording } from '../../core/languages/wording';
import type { Timetable } from '../../core/medicines/dueTimes';
import type { Medication, MedicationInput } from '../../core/medicines/schema';
import { readTypedNumber } from '../../core/text/typedNumber';
import type { CalendarDate, WallTime } from '../../core/time/zones';

export const USUAL_TIMES = ['08:00', '12:00', '18:00', '21:00'];

export type Answer = 'yes' | 'no';

export interface OrderValues {
  name: string;
  rxcui: string | null;
  dose: string;
  pattern: 'daily' | 'someDays' | 'asNeeded';
  times: WallTime[];
  otherTimes: WallTime[];
  weekdays: string[];
  minGapHours: string;
  maxPerDay: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  override: boolean;
  overrideReason: string;
  /** Keyed by the due time that was asked about, so that an answer never carries over to another dose. */
  answers: Record<string, Answer>;
}

export function initialValues(today: CalendarDate, { number }: Wording, former?: Medication): OrderValues {
  const times = former?.times ?? [];
  return {
    name: former?.name ?? '',
    rxcui: former?.rxcui ?? null,
    dose: former?.dose ?? '',
    pattern: former?.asNeeded ? 'asNeeded' : former?.weekdays ? 'someDays' : 'daily',
    times: times.filter((time) => USUAL_TIMES.includes(time)),
    otherTimes: times.filter((time) => !USUAL_TIMES.includes(time)),
    weekdays: former?.weekdays?.map(String) ?? [],
    minGapHours: former?.asNeeded ? number(former.asNeeded.minGapHours) : '',
    maxPerDay: former?.asNeeded ? number(former.asNeeded.maxPerDay) : '',
    startDate: former && former.startDate > today ? former.startDate : today,
    endDate: former?.endDate ?? '',
    override: false,
    overrideReason: former?.overrideReason ?? '',
    answers: {},
  };
}

/** As far as it has been filled in. */
export const timetableOf = ({ pattern, times, otherTimes, weekdays, startDate, endDate }: OrderValues): Timetable => ({
  times: pattern === 'asNeeded' ? [] : [...times, ...otherTimes].filter(Boolean),
  weekdays: pattern === 'someDays' ? weekdays.map(Number) : null,
  startDate,
  endDate: endDate || null,
});

type Prescription = Timetable & Pick<MedicationInput, 'name' | 'rxcui' | 'dose' | 'asNeeded'>;

export function prescriptionOf(values: OrderValues, today: CalendarDate): Prescription {
  const { name, rxcui, dose, pattern, otherTimes, endDate } = values;
  const blank = pattern === 'asNeeded' ? -1 : otherTimes.indexOf('');
  if (blank >= 0) throw new Refusal('invalid_time', { field: `otherTimes.${blank}` });
  if (endDate && endDate < today) throw new Refusal('ends_in_the_past', { field: 'endDate' });
  const asNeeded =
    pattern === 'asNeeded'
      ? {
          minGapHours: readTypedNumber(values.minGapHours, 'minGapHours'),
          maxPerDay: readTypedNumber(values.maxPerDay, 'maxPerDay'),
        }
      : null;
  return { name, rxcui, dose, asNeeded, ...timetableOf(values) };
}
