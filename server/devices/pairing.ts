import { Refusal } from '../../core/api/refusal';
import { isPaired, newDevice } from '../../core/devices/rules';
import type { Device } from '../../core/devices/schema';
import { fold } from '../../core/text/fold';
import { endTokens } from '../access/tokens';
import { resolveAlerts } from '../alerts/resolve';
import { findRecord } from '../database/queries';
import type { Write } from '../writes/write';

export function refuseUnpaired(device: Device): void {
  if (!isPaired(device)) throw new Refusal('device_unpaired', { status: 409 });
}

/** Ends what outlives a pairing: the secret, and the alerts about the device itself. Falls and calls stay open. */
export async function afterUnpairing(write: Write, { id, patientId }: Device): Promise<void> {
  await endTokens(write, 'holder', id);
  for (const kind of ['battery_low', 'device_silent'] as const) {
    await resolveAlerts(write, { patientId, sourceId: id, kind }, 'cause_removed');
  }
}

async function unpair(write: Write, device: Device): Promise<void> {
  await afterUnpairing(write, await write.update('device', device, { unpairedAt: write.now }));
}

/**
 * Refuses a device that another patient has, and carries a meter's checkpoint over from its last pairing,
 * so that the first sync asks only about records that nobody has dealt with.
 */
export async function prepareToPair(write: Write, device: Device): Promise<Device> {
  const ofFacility = write.db.selectFrom('device').selectAll().where('facilityId', '=', device.facilityId);
  // A wearable's serial number is typed, in whichever letter case.
  const earlier = (await ofFacility.orderBy('pairedAt').execute()).filter(
    ({ hwId }) => fold(hwId) === fold(device.hwId),
  );
  const current = earlier.find(isPaired);
  if (current) {
    // No screen shows an archived patient's devices, so nobody could unpair this one.
    const holder = await findRecord(write.db, 'patient', current.patientId);
    if (!holder?.archived) throw new Refusal('device_already_paired', { status: 409, field: 'hwId' });
    await unpair(write, current);
  }
  return { ...device, checkpoint: earlier.at(-1)?.checkpoint ?? null };
}

/** The new pairing is a new record, so that readings which a phone still holds for the old one are not taken for it. */
export async function move(write: Write, device: Device, to: Pick<Device, 'id' | 'patientId'>): Promise<Device> {
  refuseUnpaired(device);
  const { kind, hwId, name, advertisedName, batteryPct, batteryLow, callCount, checkpoint } = device;
  const paired = newDevice({ ...to, kind, hwId, name, advertisedName }, device.facilityId, write.now);
  const moved = { ...paired, batteryPct, batteryLow, callCount, checkpoint };
  await write.db.updateTable('token').set({ holder: moved.id }).where('holder', '=', device.id).execute();
  await unpair(write, device);
  await write.insert('device', [moved]);
  return moved;
}
