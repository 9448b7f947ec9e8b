import type { Facility } from '../../core/accounts/schema';
import type { Device } from '../../core/devices/schema';
import type { Patient } from '../../core/patients/schema';
import { dateIn } from '../../core/time/zones';
import { raiseAlerts } from '../alerts/raise';
import { claimKey } from '../database/queries';
import type { Write } from '../writes/write';

/** Raises `battery_low` unless this device has already done so on the facility's day. */
export async function alertOnBattery(
  write: Write,
  device: Device,
  patient: Patient,
  facility: Facility,
): Promise<void> {
  if (!(await claimKey(write.db, `battery ${device.id} ${dateIn(write.now, facility.timeZone)}`))) return;
  const facts = { about: 'battery', deviceKind: device.kind, batteryPct: device.batteryPct } as const;
  await raiseAlerts(write, patient, [{ kind: 'battery_low', sourceId: device.id, facts }]);
}
