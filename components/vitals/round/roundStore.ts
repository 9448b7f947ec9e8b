import { create } from 'zustand';
import { elapsed, HOUR } from '../../../core/time/instants';
import type { Round } from '../../../core/vitals/round';
import { now } from '../../../lib/clock';
import { beforeSignOut, useStaff } from '../../../lib/session';

/** A breakfast round that was never ended must not lend its context to lunch. */
const LAPSES_AFTER = 3 * HOUR;

/** Outlives its screen, so that answering an alert does not lose the place. */
const useStore = create<{ round: Round | null }>(() => ({ round: null }));

export const setRound = (round: Round | null): void => useStore.setState({ round });

beforeSignOut(async () => setRound(null));

export function useRound(): Round | null {
  const staffId = useStaff().id;
  const round = useStore((state) => state.round);
  return round?.staffId === staffId && elapsed(round.startedAt, now()) < LAPSES_AFTER ? round : null;
}
