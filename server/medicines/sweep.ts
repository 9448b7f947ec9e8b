import type { Sweep } from '../services';

export const sweepDoses: Sweep = async () => undefined;
