import { useStore } from 'zustand';
import type { Instant } from '../../core/time/instants';
import { useWorkspace, workspaceNow } from '../session/store';
import type { Connection } from './link';

export { realtimeEvents } from '../session/events';
export type { Connection, RealtimeEvents } from './link';

export const useConnection = (): Connection => useStore(useWorkspace().link.connection);

export const connectionNow = (): Connection => workspaceNow().link.connection.getState();

/** The latest moment at which the cache is known to have matched the server. */
export const useCurrentAt = (): Instant | null => useStore(useWorkspace().currentAt);
