import { escalationTargets } from '../../core/alerts/recipients';
import type { Instant } from '../../core/time/instants';
import { findRecord, prepared } from '../database/queries';
import type { Sweep } from '../services';
import type { Write } from '../writes/write';
import { send } from './push';
import { activeStaffOf } from './raise';

const AT_ONCE = 500;

const dueBy = prepared((db, now: Instant) =>
  db
    .selectFrom('alert')
    .select(['id', 'patientId'])
    .where('escalatesAt', '<=', now)
    .orderBy('escalatesAt')
    .limit(AT_ONCE),
);

async function escalate(write: Write, id: string, patientId: string): Promise<void> {
  await write.lockPatient(patientId);
  // Someone may have acknowledged it, or another process sent it, since it was found due.
  const alert = await findRecord(write.db, 'alert', id);
  if (!alert?.escalatesAt || alert.escalatesAt > write.now) return;
  await send(write, escalationTargets(await activeStaffOf(write.db, alert.facilityId), write.now), alert);
}

export const sweepAlerts: Sweep = async ({ db, commit, now }) => {
  const due = await dueBy(db, now());
  await Promise.all(due.map(({ id, patientId }) => commit(null, (write) => escalate(write, id, patientId as string))));
};
