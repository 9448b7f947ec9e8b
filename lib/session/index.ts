import { useShallow } from 'zustand/react/shallow';
import type { Facility, Staff } from '../../core/accounts/schema';
import { Refusal } from '../../core/api/refusal';
import { useView } from '../cache';
import { sessionStore, useSessionStore, workspaceNow, type Session } from './store';
import type { Workspace } from './workspace';

export { beforeSignOut, onSignIn, openSession, reloadMe, signIn, signOut } from './lifecycle';
export type { Session } from './store';

const sessionOf = ({ status, me, expiredEmail }: Session): Session => ({ status, me, expiredEmail });

export const useSession = (): Session => useSessionStore(useShallow(sessionOf));

export const sessionNow = (): Session => sessionOf(sessionStore.getState());

function staffOf({ staff }: Workspace): Staff {
  if (!staff) throw new Refusal('forbidden', { status: 403 });
  return staff;
}

/** The signed-in member of staff. A station has none. */
export const useStaff = (): Staff => useView(staffOf);

export const staffNow = (): Staff => staffOf(workspaceNow());

export const useFacility = (): Facility => useView(({ facility }) => facility);

export const facilityNow = (): Facility => workspaceNow().facility;
