import { randomUUID } from 'node:crypto';
import { isOnShift } from '../../core/accounts/schema';
import type { Alert, AlertDraft } from '../../core/alerts/schema';
import { i18n } from '../../core/languages';
import type { Patient } from '../../core/patients/schema';
import { prepared } from '../database/queries';
import type { Write } from '../writes/write';

const activeStaff = prepared((db, facilityId: string) =>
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
  const { now } = write;
  const staff = await activeStaff(write.db, patient.facilityId);
  const caretakers = staff.filter(({ id }) => patient.caretakerIds.includes(id));
  const covered = caretakers.some((caretaker) => isOnShift(caretaker, now));
  const recipients = staff.filter(
    (it) => caretakers.includes(it) || it.id === authorId || (!covered && it.role === 'admin'),
  );
  const alerts = drafts.map(({ kind, facts, sourceId, urgent = false }): Alert => ({
    id: randomUUID(),
    facilityId: patient.facilityId,
    patientId: patient.id,
    room: patient.room,
    kind,
    urgent,
    detail: i18n.t('common.room', { room: patient.room }),
    facts,
    sourceId,
    authorId,
    status: 'open',
    createdAt: now,
    recipientIds: recipients.map(({ id }) => id),
    sentAt: now,
    escalatesAt: null,
    acknowledgedAt: null,
    acknowledgedBy: null,
    resolvedAt: null,
    handledBy: null,
    note: null,
    resolution: null,
  }));
  await write.insert('alert', alerts);
}
