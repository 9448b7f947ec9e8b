import { z } from 'zod';
import { answers, defineCall, defineChange, defineCreate, type Origin, type Page } from '../api/call';
import * as field from '../api/fields';
import { Refusal } from '../api/refusal';
import type { Instant } from '../time/instants';
import { dateIn, type CalendarDate } from '../time/zones';
import type { Chart } from './chart';
import { patientEdit, patientInput, type Absence, type Patient, type PatientRow } from './schema';

function refuseFutureBirth(dob: CalendarDate | undefined, { now, facility }: Origin): void {
  if (dob && dob > dateIn(now, facility.timeZone)) throw new Refusal('in_the_future', { field: 'dob' });
}

function absencesAfter(patient: Patient, absent: boolean, at: Instant): Absence[] {
  if (absent) return [...patient.absences, { from: at, to: null }];
  return patient.absences.map(({ from, to }) => ({ from, to: to ?? (at > from ? at : from) }));
}

export const patientCalls = {
  listPatients: defineCall({
    method: 'GET',
    path: '/patients',
    summary: "The patients in the caller's scope; archived ones only on request",
    access: 'staff',
    query: z.object({ archived: z.stringbool().default(false) }),
    answer: answers<Page<PatientRow>>(),
  }),
  getPatient: defineCall({
    method: 'GET',
    path: '/patients/:id',
    summary: 'One patient',
    access: 'staff',
    subject: 'patient',
    answer: answers<Patient>(),
  }),
  getChart: defineCall({
    method: 'GET',
    path: '/patients/:id/chart',
    summary: "A patient's recent readings, doses, meals and falls",
    access: 'staff',
    subject: 'patient',
    answer: answers<Chart>(),
  }),
  addPatient: defineCreate({
    creates: 'patient',
    path: '/patients',
    summary: 'Add a patient, assigned to the caller',
    body: patientInput,
    build(input, origin) {
      refuseFutureBirth(input.dob, origin);
      return {
        ...input,
        facilityId: origin.facility.id,
        guardianName: input.guardianName || null,
        guardianPhone: input.guardianPhone ?? null,
        limits: { ...origin.facility.defaultLimits, ...input.limits },
        noKnownAllergies: input.noKnownAllergies ?? false,
        caretakerIds: [origin.staffId],
        unassignedAt: {},
        away: false,
        archived: false,
        absences: [],
        revision: 0,
        createdBy: origin.staffId,
        createdAt: origin.at,
      };
    },
  }),
  editPatient: defineChange({
    subject: 'patient',
    method: 'PATCH',
    path: '/patients/:id',
    summary: 'Change details or limits, mark away or back, archive or restore',
    body: patientEdit,
    apply({ limits, ...fields }, patient, origin) {
      refuseFutureBirth(fields.dob, origin);
      const absent = (fields.away ?? patient.away) || (fields.archived ?? patient.archived);
      return {
        ...fields,
        ...(limits && { limits: { ...patient.limits, ...limits } }),
        ...(absent !== (patient.away || patient.archived) && { absences: absencesAfter(patient, absent, origin.at) }),
      };
    },
  }),
  assignCaretakers: defineChange({
    subject: 'patient',
    method: 'PUT',
    path: '/patients/:id/caretakers',
    summary: "Replace a patient's caretakers",
    access: 'admin',
    body: z.object({ staffIds: z.array(field.id).max(field.MAX_BATCH) }),
    apply({ staffIds }, patient, { now }) {
      const removed = patient.caretakerIds.filter((staffId) => !staffIds.includes(staffId));
      return {
        caretakerIds: [...new Set(staffIds)],
        unassignedAt: { ...patient.unassignedAt, ...Object.fromEntries(removed.map((staffId) => [staffId, now])) },
      };
    },
  }),
};
