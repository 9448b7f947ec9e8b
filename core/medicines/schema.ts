import type { Verdict } from '../allergies/schema';
import type { Instant } from '../time/instants';
import type { CalendarDate, WallTime } from '../time/zones';

/** An order. It is never edited: a change stops it and enters a new one, so past doses keep the old order. */
export interface Medication {
  id: string;
  patientId: string;
  rxcui: string | null;
  name: string;
  dose: string;
  times: WallTime[];
  /** 0 is Sunday; null is every day. */
  weekdays: number[] | null;
  asNeeded: { minGapHours: number; maxPerDay: number } | null;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  precautions: string;
  replacesId: string | null;
  /** The latest check against the patient's allergies. */
  allergyVerdict: Verdict;
  overrideReason: string | null;
  overriddenBy: string | null;
  overriddenAt: Instant | null;
  enteredBy: string;
  enteredAt: Instant;
  stoppedAt: Instant | null;
}

export const MARK_STATUSES = ['given', 'skipped', 'refused'] as const;

export interface DoseMark {
  id: string;
  patientId: string;
  medicationId: string;
  dueAt: Instant;
  status: (typeof MARK_STATUSES)[number];
  at: Instant;
  byStaff: string;
  amount: number | null;
  note: string | null;
  retractedAt: Instant | null;
  retractedBy: string | null;
  retractionReason: string | null;
}
