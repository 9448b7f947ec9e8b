import type { Sweep } from '../services';

export const sweepAlerts: Sweep = async () => undefined;
