import type { MealRecord } from '../diet/schema';
import type { Wording } from '../languages/wording';
import type { Medication } from '../medicines/schema';
import { DAY, elapsed, type Instant } from '../time/instants';
import type { CalendarDate } from '../time/zones';
import type { Reading } from '../vitals/schema';
import type { InsightKind, Urgency } from './kinds';
import type { Observations } from './observations';

export interface MedicineChange {
  medication: Medication;
  change: 'started' | 'changed' | 'stopped';
  date: CalendarDate;
}

/** A record behind a finding. Its `key` is the same on every phone and on the server. */
export type Evidence = { key: string; at: Instant } & (
  | { type: 'reading'; reading: Reading }
  | { type: 'meal'; meal: MealRecord }
  | { type: 'dose'; medication: Medication; status: 'missed' | 'refused' }
  | ({ type: 'change' } & MedicineChange)
  | { type: 'fall' }
);

export interface Finding {
  kind: InsightKind;
  urgency: Urgency;
  evidence: Evidence[];
  /** The sentence with the numbers. */
  explain: (wording: Wording) => string;
  /**
   * What brings the step back once it is done. By default any new record does. A figure over all readings waits
   * until half of them are new, and a shift for another change of medicine.
   */
  renewedBy?: 'half' | 'change';
}

export type Rule = (observed: Observations) => Finding | null;

export const readingEvidence = (readings: readonly Reading[]): Evidence[] =>
  readings.map((reading) => ({ type: 'reading', key: reading.id, at: reading.takenAt, reading }));

const STILL_CURRENT = 2 * DAY;

export const todayIfCurrent = (at: Instant, now: Instant): Urgency =>
  elapsed(at, now) <= STILL_CURRENT ? 'today' : 'review';

export const lowestOf = (readings: readonly Reading[]): Reading =>
  readings.reduce((lowest, reading) => (reading.value1 <= lowest.value1 ? reading : lowest));

export const highestOf = (readings: readonly Reading[]): Reading =>
  readings.reduce((highest, reading) => (reading.value1 >= highest.value1 ? reading : highest));
