import { calls } from '../../core/api/calls';
import type { Patient, PatientRow } from '../../core/patients/schema';
import { resolveAlerts } from '../alerts/resolve';
import type { Database } from '../database/schema';
import { onChange, onCreate, wholeList } from '../http/recordRoutes';
import { onRequest, type Route } from '../http/route';
import { afterAbsenceChange } from '../medicines/absences';
import { latestGlucoseInFacility } from '../readings/queries';
import { announceNewScope } from '../realtime/scope';
import { loadChart } from './chart';

async function rowsOf(db: Database, facilityId: string, patients: Patient[]): Promise<PatientRow[]> {
  const latest = await latestGlucoseInFacility(db, facilityId);
  const open = await db
    .selectFrom('alert')
    .select((row) => ['patientId', row.fn.countAll<number>().as('count')])
    .where('facilityId', '=', facilityId)
    .where('status', '=', 'open')
    .groupBy('patientId')
    .execute();
  const latestOf = new Map(latest.map((reading) => [reading.patientId, reading]));
  const openOf = new Map(open.map(({ patientId, count }) => [patientId, count]));
  return patients.map((patient) => ({
    ...patient,
    latestGlucose: latestOf.get(patient.id) ?? null,
    openAlerts: openOf.get(patient.id) ?? 0,
  }));
}

export const patientRoutes: Route[] = [
  onRequest(calls.listPatients, async ({ actor, gate, db, query: { archived } }) => {
    const patients = await gate.list('patient', (query) => query.where('archived', '=', archived), {
      archivedToo: true,
    });
    return wholeList(await rowsOf(db, actor.facility.id, patients));
  }),

  onRequest(calls.getPatient, async ({ subject }) => subject),

  onRequest(calls.getChart, ({ subject, db, now }) => loadChart(db, subject, now)),

  onCreate(calls.addPatient),

  onChange(calls.editPatient, {
    async after(patient, previous, { write }) {
      await afterAbsenceChange(write, patient, previous);
      if (patient.archived === previous.archived) return;
      if (patient.archived) return resolveAlerts(write, { patientId: patient.id }, 'patient_archived');
      announceNewScope(write, patient.facilityId);
    },
  }),

  onChange(calls.assignCaretakers, {
    async after({ facilityId, caretakerIds }, previous, { write }) {
      const added = caretakerIds.filter((id) => !previous.caretakerIds.includes(id));
      const removed = previous.caretakerIds.filter((id) => !caretakerIds.includes(id));
      announceNewScope(write, facilityId, [...added, ...removed]);
    },
  }),
];
