import { z } from 'zod';
import type { Verdict } from '../allergies/schema';
import * as field from '../api/fields';
import { reporting } from '../api/refusal';
import type { Instant } from '../time/instants';
import type { CalendarDate, WallTime } from '../time/zones';

export interface AsNeeded {
  minGapHours: number;
  /** In any 24 hours. */
  maxPerDay: number;
}

/** An order. It is never edited: a change stops it and enters a new one, so past doses keep the old order. */
export interface Medication {
  id: string;
  patientId: string;
  /** The first order of this medicine, shared by every change to it. */
  seriesId: string;
  rxcui: string | null;
  name: string;
  dose: string;
  times: WallTime[];
  /** 0 is Sunday; null is every day. */
  weekdays: number[] | null;
  asNeeded: AsNeeded | null;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  /** No time of day falls due before this: the entry, or later where the former order covered the next dose. */
  dueFrom: Instant;
  /** One dose that was still owed when the order was entered, and so fell due then. */
  owedAt: Instant | null;
  precautions: string;
  replacesId: string | null;
  /** The latest check against the patient's allergies. */
  allergyVerdict: Verdict;
  /** The allergies that block this medicine. */
  conflictIds: string[];
  /** The allergies that the override answered. One recorded later needs an override of its own. */
  overriddenIds: string[];
  overrideReason: string | null;
  overriddenBy: string | null;
  overriddenAt: Instant | null;
  enteredBy: string;
  enteredAt: Instant;
  stoppedAt: Instant | null;
  stoppedBy: string | null;
  stopReason: string | null;
}

const MARK_STATUSES = ['given', 'skipped', 'refused'] as const;
export type MarkStatus = (typeof MARK_STATUSES)[number];
export type DoseStatus = MarkStatus | 'due' | 'missed';

export interface DoseMark {
  id: string;
  patientId: string;
  medicationId: string;
  seriesId: string;
  /** For an as-needed medicine, the time it was given. */
  dueAt: Instant;
  status: MarkStatus;
  at: Instant;
  byStaff: string;
  /** Units of insulin, or how many tablets. */
  amount: number | null;
  note: string | null;
  /** Why an as-needed dose was given inside its gap or past its maximum. */
  limitReason: string | null;
  retractedAt: Instant | null;
  retractedBy: string | null;
  retractionReason: string | null;
}

export const MAX_TIMES = 24;
const MAX_AMOUNT = 1000;

const distinctSorted = <Item>(items: Item[]): Item[] => [...new Set(items)].sort();
const optionalNote = field.noteOrBlank.nullable().optional();
const allergyIds = z.array(field.id).max(field.MAX_BATCH);

export const medicationInput = z
  .object({
    id: field.id,
    patientId: field.id,
    name: field.name,
    rxcui: field.nameOrBlank.nullable().optional(),
    dose: field.name,
    times: z.array(field.wallTime).max(MAX_TIMES).overwrite(distinctSorted).default([]),
    weekdays: z.array(z.int().min(0).max(6)).min(1).max(7).overwrite(distinctSorted).nullable().optional(),
    asNeeded: z
      .object({ minGapHours: z.number().min(0).max(168), maxPerDay: z.int().min(1).max(48) })
      .nullable()
      .optional(),
    startDate: field.calendarDate,
    endDate: field.calendarDate.nullable().optional(),
    dueFrom: field.instant.optional(),
    owedAt: field.instant.optional(),
    precautions: field.noteOrBlank.optional(),
    replacesId: field.id.nullable().optional(),
    overrideReason: optionalNote,
    /** What the app's own check showed. A conflict that its author could not see is flagged, not refused. */
    check: z
      .object({ verdict: z.enum(['block', 'caution', 'clear', 'unchecked']), conflictIds: allergyIds })
      .optional(),
  })
  .superRefine(({ times, weekdays, asNeeded, owedAt, startDate, endDate }, context) => {
    if (!asNeeded && !times.length) context.addIssue(reporting('no_dose_times', 'times'));
    if (asNeeded && (times.length || weekdays || owedAt)) context.addIssue(reporting('as_needed_has_times', 'times'));
    if (endDate && endDate < startDate) context.addIssue(reporting('ends_before_start', 'endDate'));
  });
export type MedicationInput = z.output<typeof medicationInput>;

export const stopInput = z.object({ reason: optionalNote });

export const overrideInput = z.object({ reason: field.note, conflictIds: allergyIds.optional() });

export const markInput = z.object({
  id: field.id,
  medicationId: field.id,
  dueAt: field.instant,
  status: z.enum(MARK_STATUSES),
  at: field.instant,
  amount: z.number().min(0).max(MAX_AMOUNT).nullable().optional(),
  note: optionalNote,
  limitReason: optionalNote,
});
