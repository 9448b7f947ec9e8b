import { isPaired, lastHeardAt, SILENCE_LIMIT } from '../../core/devices/rules';
import { before, type Instant } from '../../core/time/instants';
import { prepared } from '../database/queries';
import type { Sweep } from '../services';
import { lockDevice, markSilent } from './wearables';

/** The wearable of a patient who is away is expected to be out of reach. */
const unheardSince = prepared((db, since: Instant) =>
  db
    .selectFrom('device')
    .innerJoin('patient', 'patient.id', 'device.patientId')
    .selectAll('device')
    .where('kind', '=', 'wearable')
    .where('silent', '=', false)
    .where('unpairedAt', 'is', null)
    .where('archived', '=', false)
    .where('away', '=', false)
    .where((row) => row.fn.coalesce('lastSync', 'pairedAt'), '<=', since),
);

export const sweepDevices: Sweep = async ({ db, commit, now }) => {
  const since = before(now(), SILENCE_LIMIT);
  for (const candidate of await unheardSince(db, since)) {
    await commit(null, async (write) => {
      const { device, patient } = await lockDevice(write, candidate);
      if (isPaired(device) && lastHeardAt(device) <= since) await markSilent(write, device, patient);
    });
  }
};
