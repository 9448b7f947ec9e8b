import { ESCALATION_INTERVAL } from '../../core/alerts/recipients';
import type { Alert } from '../../core/alerts/schema';
import { after } from '../../core/time/instants';
import { insertRows } from '../database/queries';
import type { Write } from '../writes/write';

/**
 * The server's half of the push service: sends a stored alert again, to these staff too. With no vendor it travels
 * over their sockets once the write commits, and each recipient's app notifies on seeing a later `sentAt`.
 */
export async function send(write: Write, staffIds: readonly string[], alert: Alert): Promise<void> {
  const { id: alertId, sentAt, recipientIds, escalatesAt } = alert;
  await insertRows(write.db, 'earlierSending', [{ alertId, sentAt, recipientIds }]);
  await write.update('alert', alert, {
    recipientIds: [...new Set([...recipientIds, ...staffIds])],
    sentAt: write.now,
    escalatesAt: escalatesAt && after(write.now, ESCALATION_INTERVAL),
  });
}
