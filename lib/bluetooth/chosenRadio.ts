import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { localTimeAt } from '../../core/bluetooth/meterTime';
import { useServerRead } from '../api';
import { now } from '../clock';
import { reportFault } from '../crashReports';
import { facilityNow, useFacility } from '../session';
import { phoneRadio } from './phoneRadio';
import type { Radio, RadioState } from './radio';
import { demoRadio } from './simulated/demoRadio';
import type { SimulatedRadio } from './simulated/radio';

declare global {
  /** Exists only in a demo facility, where tests load it with packets and switch it off. */
  var simulatedRadio: SimulatedRadio | undefined;
}

interface RadioMemory {
  /** The last facility whose server called itself a demo. Kept, so that a sync never waits for the network. */
  demoFacilityId: string | null;
  /** The meters that this phone has bonded with. Connecting to any other would raise a PIN dialog unasked. */
  hwIdByAddress: Record<string, string>;
}

export const useRadioMemory = create<RadioMemory>()(
  persist((): RadioMemory => ({ demoFacilityId: null, hwIdByAddress: {} }), {
    name: 'bluetooth',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const hwIdAt = (address: string): string | undefined => useRadioMemory.getState().hwIdByAddress[address];

export function rememberAddress(address: string, hwId: string): void {
  if (hwIdAt(address) === hwId) return;
  useRadioMemory.setState(({ hwIdByAddress }) => ({ hwIdByAddress: { ...hwIdByAddress, [address]: hwId } }));
}

/** Asks the server whether it is a demo. Until it has said so, the facility counts as real. */
export function useDemoCheck(): void {
  const facilityId = useFacility().id;
  const demo = useServerRead('health').data?.demo;
  useEffect(() => {
    if (demo !== undefined) useRadioMemory.setState({ demoFacilityId: demo ? facilityId : null });
  }, [demo, facilityId]);
}

export function useIsDemo(): boolean {
  const facilityId = useFacility().id;
  return useRadioMemory(({ demoFacilityId }) => demoFacilityId === facilityId);
}

export const simulatedRadio = (): SimulatedRadio =>
  (globalThis.simulatedRadio ??= demoRadio(() => localTimeAt(now(), facilityNow().timeZone)));

export const useRadio = (): Radio => (useIsDemo() ? simulatedRadio() : phoneRadio);

/** Null until it is known, and while not `enabled`: on iOS the first look raises the permission question. */
export function useRadioState(enabled = true): RadioState | null {
  const radio = useRadio();
  const [state, setState] = useState<RadioState | null>(null);
  useEffect(() => {
    if (!enabled) return;
    const look = (): void => void radio.state().then(setState, reportFault);
    look();
    return radio.onStateChange(look);
  }, [radio, enabled]);
  return enabled ? state : null;
}
