import { z } from 'zod';
import * as field from '../api/fields';
import { reporting } from '../api/refusal';
import type { Instant } from '../time/instants';
import type { CalendarDate } from '../time/zones';
import { limitsEdit, type Limits } from '../vitals/limits';
import type { Reading } from '../vitals/schema';
import { toE164 } from './phone';

export const DIABETES_TYPES = ['type1', 'type2', 'prediabetes', 'gestational', 'other'] as const;

/** A time away or archived. */
export interface Absence {
  from: Instant;
  to: Instant | null;
}

export interface Patient {
  id: string;
  facilityId: string;
  name: string;
  dob: CalendarDate;
  room: string;
  diabetesType: (typeof DIABETES_TYPES)[number];
  guardianName: string | null;
  guardianPhone: string | null;
  limits: Limits;
  /** Someone asked and there were none, which differs from an empty list. */
  noKnownAllergies: boolean;
  caretakerIds: string[];
  /** When each former caretaker was unassigned. */
  unassignedAt: Record<string, Instant>;
  away: boolean;
  archived: boolean;
  absences: Absence[];
  /** Rises with every write about this patient, so that the app fetches only the charts that changed. */
  revision: number;
  createdBy: string;
  createdAt: Instant;
}

export interface PatientRow extends Patient {
  latestGlucose: Reading | null;
  openAlerts: number;
}

export const wasAbsent = ({ absences }: Pick<Patient, 'absences'>, at: Instant): boolean =>
  absences.some(({ from, to }) => at >= from && (to === null || at < to));

const guardianPhone = field.nameOrBlank.nullable().transform((typed, context) => {
  if (!typed) return null;
  const phone = toE164(typed);
  if (!phone) context.addIssue(reporting('invalid_phone'));
  return phone;
});

const details = z.object({
  name: field.name,
  dob: field.calendarDate,
  room: field.name,
  diabetesType: z.enum(DIABETES_TYPES),
  guardianName: field.nameOrBlank.nullable().optional(),
  guardianPhone: guardianPhone.optional(),
  limits: limitsEdit.optional(),
  noKnownAllergies: z.boolean().optional(),
});

export const patientInput = details.extend({ id: field.id });
export const patientEdit = details.extend({ away: z.boolean(), archived: z.boolean() }).partial();
