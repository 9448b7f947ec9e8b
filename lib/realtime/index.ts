import { useStore } from 'zustand';
import { useWorkspace, workspaceNow } from '../session/store';
import type { Connection } from './link';

export { realtimeEvents } from '../session/events';
export type { Connection, RealtimeEvents } from './link';

export const useConnection = (): Connection => useStore(useWorkspace().link.connection);

export const connectionNow = (): Connection => workspaceNow().link.connection.getState();
