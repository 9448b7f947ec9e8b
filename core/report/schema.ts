import type { Facility } from '../accounts/schema';
import type { Allergy } from '../allergies/schema';
import type { CareRecord } from '../insights/observations';
import type { Medication } from '../medicines/schema';
import type { Chart } from '../patients/chart';
import type { Instant, Period } from '../time/instants';
import type { CalendarDate } from '../time/zones';

export const LONGEST_REPORT_DAYS = 366;

export interface PeriodRecords extends Pick<Chart, 'reading' | 'doseMark' | 'mealRecord' | 'falls'> {
  medication: Medication[];
}

/** Both are included. */
export interface ReportDates {
  first: CalendarDate;
  last: CalendarDate;
}

export interface Report extends CareRecord, ReportDates {
  facility: Facility;
  allergies: readonly Allergy[];
  period: Period;
  /** Those of the period, without any that were entered in error. Readings are oldest first. */
  records: PeriodRecords;
  /** Set when the server could not be asked, and the report rests on what the phone holds. */
  fromPhone: {
    lastContact: Instant | null;
    /** The first date that is whole, where the period starts before it. */
    readingsFrom: CalendarDate | null;
    careFrom: CalendarDate | null;
  } | null;
}
