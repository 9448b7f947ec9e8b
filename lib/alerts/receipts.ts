import type { Alert } from '../../core/alerts/schema';
import { MAX_BATCH } from '../../core/api/fields';
import type { Instant } from '../../core/time/instants';
import { request } from '../api';
import { pushService } from '../notifications/pushService';
import { succeeds } from './background';

/** Tells the server which sendings have reached this device, until the returned function is called. */
export function confirmReceipts(isMeantForUs: (alert: Alert) => boolean): () => void {
  const owed = new Map<string, Instant>();
  let sending = false;

  async function send(): Promise<void> {
    sending = true;
    while (owed.size > 0) {
      const items = [...owed].slice(0, MAX_BATCH).map(([id, sentAt]) => ({ id, sentAt }));
      if (!(await succeeds(request('confirmReceipt', { body: { items } })))) break;
      for (const { id, sentAt } of items) if (owed.get(id) === sentAt) owed.delete(id);
    }
    sending = false;
  }

  const stop = pushService.onReceive((alerts) => {
    for (const alert of alerts) if (alert.status === 'open' && isMeantForUs(alert)) owed.set(alert.id, alert.sentAt);
    if (!sending) void send();
  });
  return () => {
    stop();
    owed.clear();
  };
}
