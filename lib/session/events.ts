import mitt from 'mitt';
import type { OutboxEvents } from '../outbox/sender';
import type { RealtimeEvents } from '../realtime/link';

/** The signed-in person's entries, as they are stored, accepted or refused. */
export const outboxEvents = mitt<OutboxEvents>();

/** Each fires after the cache has taken the record in. */
export const realtimeEvents = mitt<RealtimeEvents>();
