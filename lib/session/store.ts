import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { Me } from '../../core/accounts/schema';
import { Refusal } from '../../core/api/refusal';
import type { Request } from '../api/client';
import type { Workspace } from './workspace';

export interface Session {
  status: 'opening' | 'signedOut' | 'noFacility' | 'staff' | 'station';
  me: Me | null;
  /** Whose token the server has just ended, so that Sign-in can say why it is back. */
  expiredEmail: string | null;
}

interface SessionState extends Session {
  request: Request | null;
  /** Outlives a sign-out, closed and empty, since screens draw once more on their way out. */
  workspace: Workspace | null;
}

export const sessionStore = createStore<SessionState>(() => ({
  status: 'opening',
  me: null,
  expiredEmail: null,
  request: null,
  workspace: null,
}));

export const useSessionStore = <Value>(select: (state: SessionState) => Value): Value => useStore(sessionStore, select);

function workspaceOf({ workspace }: SessionState): Workspace {
  if (!workspace) throw new Refusal('signed_out', { status: 401 });
  return workspace;
}

export const useWorkspace = (): Workspace => useSessionStore(workspaceOf);

export const workspaceNow = (): Workspace => workspaceOf(sessionStore.getState());
