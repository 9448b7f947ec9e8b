import type { Alert } from '../../core/alerts/schema';
import { wasAbsent, type Patient } from '../../core/patients/schema';
import { resolveAlerts } from '../alerts/resolve';
import type { Write } from '../writes/write';
import { watchDoses } from './sweep';

/** A departure or a return that waited in an outbox changes which doses were missed meanwhile. */
export async function afterAbsenceChange(write: Write, patient: Patient, previous: Patient): Promise<void> {
  const latest = patient.absences.at(-1);
  if (!latest || patient.archived || latest.to === previous.absences.at(-1)?.to) return;
  if (latest.to) return watchDoses(write, patient.id, latest.to);
  const where = ({ facts }: Alert): boolean => facts?.about === 'dose' && wasAbsent(patient, facts.dueAt);
  await resolveAlerts(write, { patientId: patient.id, kind: 'missed_dose', where }, 'cause_removed');
}
