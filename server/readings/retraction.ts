import type { Alert } from '../../core/alerts/schema';
import { before } from '../../core/time/instants';
import { breachesOf, WEIGHT_WINDOW } from '../../core/vitals/limits';
import type { Reading } from '../../core/vitals/schema';
import { resolveAlerts } from '../alerts/resolve';
import type { Write } from '../writes/write';
import { readingsSince } from './queries';

/** Resolves the alerts that rested on a reading entered in error: its own, and those of later weights judged against it. */
export async function resolveAlertsOf({ id, patientId, metric, takenAt }: Reading, write: Write): Promise<void> {
  await resolveAlerts(write, { patientId, sourceId: id }, 'entered_in_error');
  const patient = await write.lockPatient(patientId);
  if (metric !== 'weight' || !patient) return;
  const weights = await readingsSince(write.db, patientId, metric, before(takenAt, WEIGHT_WINDOW));
  const holdsNoLonger = ({ kind, facts }: Alert): boolean =>
    facts?.about === 'reading' &&
    facts.reading.metric === metric &&
    facts.reading.takenAt > takenAt &&
    !breachesOf(facts.reading, patient.limits, weights).some(({ direction }) => kind === `vital_${direction}`);
  await resolveAlerts(write, { patientId, where: holdsNoLonger }, 'cause_removed');
}
