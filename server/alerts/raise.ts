import { randomUUID } from 'node:crypto';
import type { Facility } from '../../core/accounts/schema';
import { newAlert } from '../../core/alerts/lifecycle';
import { address } from '../../core/alerts/recipients';
import type { AlertDraft } from '../../core/alerts/schema';
import type { Patient } from '../../core/patients/schema';
import { findRecord, prepared } from '../database/queries';
import type { Write } from '../writes/write';

export const activeStaffOf = prepared((db, facilityId: string) =>
  db.selectFrom('staff').selectAll().where('facilityId', '=', facilityId).where('active', '=', true),
);

/** Stores the alerts in the caller's write and sends them after its commit. For once-only alerts, see `claimKey`. */
export async function raiseAlerts(
  write: Write,
  patient: Patient,
  drafts: AlertDraft[],
  authorId: string | null = null,
): Promise<void> {
  if (!drafts.length) return;
  const { db, now } = write;
  const facility = (await findRecord(db, 'facility', patient.facilityId)) as Facility;
  const team = { caretakerIds: patient.caretakerIds, activeStaff: await activeStaffOf(db, facility.id) };
  const alerts = drafts.map((draft) => {
    const alert = newAlert(draft, { id: randomUUID(), patient, facility, authorId, now });
    return { ...alert, ...address(alert, team, draft) };
  });
  await write.insert('alert', alerts);
}
