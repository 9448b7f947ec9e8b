import type { ReactNode } from 'react';
import { create } from 'zustand';
import type { Me } from '../../core/accounts/schema';
import { useSession } from '../../lib/session';
import { PasswordSheet } from './PasswordSheet';

const useOfferedTo = create<string | null>(() => null);

/** Outlives Sign-in, since the offer shows over Patients, perhaps after a facility is created. */
export const offerPassword = ({ email, hasPassword }: Me): void =>
  useOfferedTo.setState(hasPassword ? null : email, true);

export function PasswordOffer(): ReactNode {
  const offeredTo = useOfferedTo();
  const { me } = useSession();
  return offeredTo === me?.email && <PasswordSheet offered onClose={() => useOfferedTo.setState(null, true)} />;
}
