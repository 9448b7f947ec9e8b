import { create } from 'zustand';
import { request } from '../api';
import { remember } from '../cache';
import { onSignIn } from '../session';
import { succeeds } from './background';

export async function setShift(on: boolean): Promise<void> {
  remember('staff', await request('setShift', { body: { on } }));
}

/** True between a sign-in and the server's answer, when "off shift" would be a false alarm. */
export const useShiftIsStarting = create(() => false);

// Should this fail, the off-shift banner offers it again.
onSignIn(async () => {
  useShiftIsStarting.setState(true, true);
  await succeeds(setShift(true));
  useShiftIsStarting.setState(false, true);
});
