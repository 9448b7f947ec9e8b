import { randomUUID } from 'node:crypto';
import type { ActivityFacts, DeviceActivity } from '../../core/devices/schema';
import { before, DAY, type Instant } from '../../core/time/instants';
import { insertRows, prepared } from '../database/queries';
import type { Database } from '../database/schema';
import type { Write } from '../writes/write';

/** This log is no care record: the alerts and readings that came of it are, and they stay. */
const KEPT_FOR = 30 * DAY;
const SHOWN = 30;

const forgetBefore = prepared((db, deviceId: string, at: Instant) =>
  db.deleteFrom('deviceActivity').where('deviceId', '=', deviceId).where('at', '<', at),
);

const entryWithId = prepared((db, deviceId: string, id: string) =>
  db.selectFrom('deviceActivity').select('id').where('deviceId', '=', deviceId).where('id', '=', id),
);

export async function logActivity(
  write: Write,
  deviceId: string,
  facts: ActivityFacts,
  { id = randomUUID(), at = write.now }: { id?: string; at?: Instant } = {},
): Promise<void> {
  const unalertedCalls = facts.about === 'report' ? facts.calls : 0;
  await forgetBefore(write.db, deviceId, before(write.now, KEPT_FOR));
  await insertRows(write.db, 'deviceActivity', [{ deviceId, id, at, facts, unalertedCalls }]);
}

export const wasLogged = async (db: Database, deviceId: string, id: string): Promise<boolean> =>
  (await entryWithId(db, deviceId, id)).length > 0;

export const recentActivity = (db: Database, deviceId: string): Promise<DeviceActivity[]> =>
  db
    .selectFrom('deviceActivity')
    .select(['id', 'at', 'facts'])
    .where('deviceId', '=', deviceId)
    .orderBy('at', 'desc')
    .limit(SHOWN)
    .execute();
