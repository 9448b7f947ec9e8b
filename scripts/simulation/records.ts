import type { MealRecord } from '../../core/diet/schema';
import type { CareRecord } from '../../core/insights/observations';
import type { DoseMark, Medication } from '../../core/medicines/schema';
import type { Chart } from '../../core/patients/chart';
import type { Patient } from '../../core/patients/schema';
import { after, DAY, HOUR, type Instant } from '../../core/time/instants';
import { DEFAULT_LIMITS } from '../../core/vitals/limits';
import type { Reading } from '../../core/vitals/schema';
import { STORED_UNIT } from '../../core/vitals/units';

const MIDNIGHT = '2027-03-01T00:00:00.000Z';

/** `day` 0 is today and −1 yesterday, in a facility that keeps UTC. */
export const on = (day: number, hour = 0): Instant => after(MIDNIGHT, Math.round(day * DAY + hour * HOUR));
export const dateOn = (day: number): string => on(day).slice(0, 10);
export const NOW = on(0, 14);

const OWNERS = { patientId: 'patient', enteredBy: 'staff', byStaff: 'staff' };
const VALID = { retractedAt: null, retractedBy: null, retractionReason: null };
let serial = 0;
const nextId = (): string => String(serial++).padStart(9, '0');

export const reading = (takenAt: Instant, value1: number, fields: Partial<Reading> = {}): Reading => ({
  id: nextId(),
  patientId: OWNERS.patientId,
  metric: 'glucose',
  value1,
  value2: null,
  unit: STORED_UNIT[fields.metric ?? 'glucose'],
  beyondRange: null,
  context: null,
  takenAt,
  timeUncertain: false,
  timeCorrected: false,
  source: 'manual',
  deviceId: null,
  seqKey: null,
  note: null,
  enteredBy: OWNERS.enteredBy,
  ...VALID,
  ...fields,
});

export function meal(day: number, slot: MealRecord['slot'], eatenPct: MealRecord['eatenPct']): MealRecord {
  const at = on(day, { breakfast: 9, lunch: 13, snack: 15, dinner: 18 }[slot]);
  const { patientId, byStaff } = OWNERS;
  return { id: nextId(), patientId, date: dateOn(day), slot, items: 'Test meal', carbsG: 50, eatenPct, at, byStaff };
}

export function order(name: string, times: string[], fields: Partial<Medication> = {}): Medication {
  const id = nextId();
  const startDate = fields.startDate ?? dateOn(-400);
  const enteredAt = `${startDate}T00:00:00.000Z`;
  return {
    id,
    seriesId: id,
    patientId: OWNERS.patientId,
    rxcui: null,
    name,
    dose: 'As ordered',
    times,
    weekdays: null,
    asNeeded: null,
    startDate,
    endDate: null,
    dueFrom: enteredAt,
    owedAt: null,
    precautions: '',
    replacesId: null,
    allergyVerdict: 'clear',
    conflictIds: [],
    overriddenIds: [],
    overrideReason: null,
    overriddenBy: null,
    overriddenAt: null,
    enteredBy: OWNERS.enteredBy,
    enteredAt,
    stoppedAt: null,
    stoppedBy: null,
    stopReason: null,
    ...fields,
  };
}

export const doseMark = (medication: Medication, dueAt: Instant, status: DoseMark['status'] = 'given'): DoseMark => ({
  id: nextId(),
  patientId: OWNERS.patientId,
  medicationId: medication.id,
  seriesId: medication.seriesId,
  dueAt,
  status,
  at: dueAt,
  byStaff: OWNERS.byStaff,
  amount: null,
  note: null,
  limitReason: null,
  ...VALID,
});

const PATIENT: Patient = {
  id: OWNERS.patientId,
  facilityId: 'facility',
  name: 'Test Patient',
  dob: '1940-05-17',
  room: '12',
  diabetesType: 'type2',
  guardianName: null,
  guardianPhone: null,
  limits: DEFAULT_LIMITS,
  noKnownAllergies: false,
  caretakerIds: [],
  unassignedAt: {},
  away: false,
  archived: false,
  absences: [],
  revision: 0,
  createdBy: OWNERS.enteredBy,
  createdAt: on(-400),
};

type Contents = Partial<Chart> & Partial<Omit<CareRecord, 'patient' | 'chart'>> & { patient?: Partial<Patient> };

export const careRecord = ({ patient, medications = [], facility, now = NOW, ...chart }: Contents): CareRecord => ({
  patient: { ...PATIENT, ...patient },
  chart: { revision: 0, reading: [], doseMark: [], mealRecord: [], insightMark: [], falls: [], ...chart },
  medications,
  facility: facility ?? { timeZone: 'UTC' },
  now,
});
