import type { Alert, AlertKind, Resolution } from '../../core/alerts/schema';
import { i18n } from '../../core/languages';
import type { Write } from '../writes/write';

interface Match {
  patientId: string;
  sourceId?: string;
  kind?: AlertKind;
  where?: (alert: Alert) => boolean;
}

/** Resolves a patient's matching alerts because their cause is gone. */
export async function resolveAlerts(write: Write, match: Match, resolution: Resolution): Promise<void> {
  const { patientId, sourceId, kind, where = () => true } = match;
  const patient = await write.lockPatient(patientId);
  if (!patient) return;
  let query = write.db
    .selectFrom('alert')
    .selectAll()
    // The facility's index passes over years of resolved alerts.
    .where('facilityId', '=', patient.facilityId)
    .where('status', 'in', ['open', 'acknowledged'])
    .where('patientId', '=', patientId);
  if (sourceId) query = query.where('sourceId', '=', sourceId);
  if (kind) query = query.where('kind', '=', kind);
  const note = i18n.t(`alerts.resolution.${resolution}`);
  for (const alert of (await query.execute()).filter(where)) {
    const fields = { resolvedAt: write.now, handledBy: write.actorId, escalatesAt: null, note, resolution };
    await write.update('alert', alert, { status: 'resolved', ...fields });
  }
}
