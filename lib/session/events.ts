import mitt from 'mitt';
import type { RealtimeEvents } from '../realtime/link';

/** Each fires after the cache has taken the record in. */
export const realtimeEvents = mitt<RealtimeEvents>();
