import type { Alert, Receiver, Timeline } from '../../core/alerts/schema';
import type { Database } from '../database/schema';

async function namesIn(db: Database, facilityId: string): Promise<Map<string, string>> {
  const staff = db.selectFrom('staff').select(['id', 'name']).where('facilityId', '=', facilityId);
  const stations = db.selectFrom('station').select(['id', 'name']).where('facilityId', '=', facilityId);
  return new Map((await staff.unionAll(stations).execute()).map(({ id, name }) => [id, name]));
}

export async function loadTimeline(db: Database, alert: Alert): Promise<Timeline> {
  const [names, earlier, receipts, notes] = await Promise.all([
    namesIn(db, alert.facilityId),
    db.selectFrom('earlierSending').selectAll().where('alertId', '=', alert.id).orderBy('sentAt').execute(),
    db.selectFrom('alertReceipt').selectAll().where('alertId', '=', alert.id).execute(),
    db.selectFrom('alertNote').select(['at', 'authorId', 'note']).where('alertId', '=', alert.id).execute(),
  ]);
  const receiver = (id: string, receivedAt: Receiver['receivedAt']): [string, Receiver] => [
    id,
    { id, name: names.get(id) ?? '', receivedAt },
  ];
  const sendings = new Map(
    [...earlier, alert].map(({ sentAt, recipientIds }) => [
      sentAt,
      new Map(recipientIds.map((id) => receiver(id, null))),
    ]),
  );
  for (const { sentAt, receiverId, receivedAt } of receipts)
    sendings.get(sentAt)?.set(...receiver(receiverId, receivedAt));

  const involved = new Set([alert.authorId, alert.acknowledgedBy, alert.handledBy, ...notes.map((it) => it.authorId)]);
  return {
    sendings: [...sendings].map(([at, receivers]) => ({ at, receivers: [...receivers.values()] })),
    notes,
    names: Object.fromEntries([...names].filter(([id]) => involved.has(id))),
  };
}
