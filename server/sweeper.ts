import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../core/time/instants';
import { sweepAccounts } from './accounts/sweep';
import { sweepAlerts } from './alerts/sweep';
import { sweepDevices } from './devices/sweep';
import { logFailure } from './log';
import { sweepDoses } from './medicines/sweep';
import type { Services, Sweep } from './services';

export const SWEEPS: Sweep[] = [sweepDoses, sweepDevices, sweepAlerts, sweepAccounts];

/** Each sweep has its own loop, so a backlog of missed doses cannot delay an escalation. Gives the way to stop them. */
export function startSweeping(services: Services): () => Promise<void> {
  const stop = new AbortController();
  const loops = SWEEPS.map(async (sweep) => {
    while (!stop.signal.aborted) {
      await sweep(services).catch((error: unknown) => logFailure(sweep.name, error));
      // The pause rejects only when it is cut short by stopping.
      await sleep(SECOND, undefined, { signal: stop.signal }).catch(() => undefined);
    }
  });
  return async () => {
    stop.abort();
    await Promise.all(loops);
  };
}
