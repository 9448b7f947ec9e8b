import type { Facility, Staff } from '../accounts/schema';
import type { Alert } from '../alerts/schema';
import type { Allergy } from '../allergies/schema';
import type { Device } from '../devices/schema';
import type { DietAssignment, DietPlan, MealRecord } from '../diet/schema';
import type { CareEvent } from '../events/schema';
import type { InsightMark } from '../insights/schema';
import type { DoseMark, Medication } from '../medicines/schema';
import type { Patient } from '../patients/schema';
import type { Instant } from '../time/instants';
import type { Reading } from '../vitals/schema';

/** Each key is the record's table, its realtime event and its place in the app's cache. */
export interface Records {
  facility: Facility;
  staff: Staff;
  patient: Patient;
  reading: Reading;
  alert: Alert;
  allergy: Allergy;
  medication: Medication;
  doseMark: DoseMark;
  dietPlan: DietPlan;
  dietAssignment: DietAssignment;
  mealRecord: MealRecord;
  event: CareEvent;
  device: Device;
  insightMark: InsightMark;
}

export type RecordType = keyof Records;

/** Fields of a request that name other records. The server checks access to each, and the outbox sends them first. */
export const REFERENCES = {
  patientId: 'patient',
  patientIds: 'patient',
  staffIds: 'staff',
  medicationId: 'medication',
  replacesId: 'medication',
  planId: 'dietPlan',
  deviceId: 'device',
} as const satisfies Record<string, RecordType>;

export interface Reference {
  type: RecordType;
  id: string;
}

export function referencesIn(input: unknown): Reference[] {
  const found: Reference[] = [];
  for (const [field, value] of Object.entries(input ?? {})) {
    if (!Object.hasOwn(REFERENCES, field) || !value) continue;
    for (const id of [value as string | string[]].flat()) {
      found.push({ type: REFERENCES[field as keyof typeof REFERENCES], id });
    }
  }
  return found;
}

/** A fall's alert travels as `fall`. `scope` says that the patients whom one may see have changed. */
export type RealtimeMessage =
  | { [Type in RecordType]: { type: Type; data: Records[Type] } }[RecordType]
  | { type: 'fall'; data: Alert }
  | { type: 'scope' }
  | { type: 'ready' | 'pong'; now: Instant };

/** The close code of a socket whose token is missing, false or ended. */
export const SOCKET_SIGNED_OUT = 4401;
