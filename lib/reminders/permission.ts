import { create } from 'zustand';
import { mayUseExactAlarms } from './exactAlarms';

/** True until the system has said otherwise. */
export const useExactAlarms = create<boolean>(() => true);

export const checkExactAlarms = async (): Promise<void> => useExactAlarms.setState(await mayUseExactAlarms(), true);
