import type { Sweep } from '../services';

export const sweepDevices: Sweep = async () => undefined;
