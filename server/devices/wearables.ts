import type { Facility } from '../../core/accounts/schema';
import { Refusal } from '../../core/api/refusal';
import { CALL_WINDOW, CALLS_THAT_ALERT, callsSince, isLowBattery, lastHeardAt } from '../../core/devices/rules';
import type { Device, WearableEvent } from '../../core/devices/schema';
import type { Patient } from '../../core/patients/schema';
import { before } from '../../core/time/instants';
import { notFound } from '../access/gate';
import { raiseAlerts } from '../alerts/raise';
import { resolveAlerts } from '../alerts/resolve';
import { findRecord } from '../database/queries';
import type { Write } from '../writes/write';
import { logActivity, wasLogged } from './activity';
import { alertOnBattery } from './battery';
import { refuseUnpaired } from './pairing';

/** Takes the patient's lock, and gives the device as it is once no other write can change it. */
export async function lockDevice(
  write: Write,
  { id, patientId }: Device,
): Promise<{ device: Device; patient: Patient }> {
  const patient = await write.lockPatient(patientId);
  const device = await findRecord(write.db, 'device', id);
  if (!patient || !device) throw notFound();
  return { device, patient };
}

/** Each call counts towards one alert, so the fourth call of an hour does not repeat the third's. */
async function alertOnCalls(write: Write, device: Device, patient: Patient): Promise<void> {
  const recent = await write.db
    .selectFrom('deviceActivity')
    .select('unalertedCalls')
    .where('deviceId', '=', device.id)
    .where('at', '>=', before(write.now, CALL_WINDOW))
    .execute();
  const count = recent.reduce((sum, { unalertedCalls }) => sum + unalertedCalls, 0);
  if (count < CALLS_THAT_ALERT) return;
  await write.db
    .updateTable('deviceActivity')
    .set({ unalertedCalls: 0 })
    .where('deviceId', '=', device.id)
    .where('unalertedCalls', '>', 0)
    .execute();
  await raiseAlerts(write, patient, [{ kind: 'call_count', sourceId: device.id, facts: { about: 'calls', count } }]);
}

export async function receiveEvent(
  write: Write,
  sender: Device,
  event: WearableEvent,
  facility: Facility,
): Promise<void> {
  const { device, patient } = await lockDevice(write, sender);
  refuseUnpaired(device);
  if (patient.archived) throw new Refusal('wearer_archived', { status: 409 });
  if (await wasLogged(write.db, device.id, event.id)) return;

  const { batteryPct = null, callCount = null } = event;
  const fall = event.fall === true;
  const calls = callCount === null ? 0 : callsSince(device.callCount, callCount);
  if (fall) {
    const facts = { about: 'fall', at: write.now, reportedByHand: false } as const;
    await raiseAlerts(write, patient, [{ kind: 'fall', urgent: true, sourceId: device.id, facts }]);
  }
  await logActivity(write, device.id, { about: 'report', fall, batteryPct, calls }, { id: event.id });
  const updated = await write.update('device', device, {
    lastSync: write.now,
    silent: false,
    ...(batteryPct !== null && { batteryPct, batteryLow: isLowBattery(batteryPct) }),
    ...(callCount !== null && { callCount }),
  });
  if (batteryPct !== null && updated.batteryLow) await alertOnBattery(write, updated, patient, facility);
  if (calls > 0) await alertOnCalls(write, device, patient);
  if (device.silent) {
    await resolveAlerts(write, { patientId: patient.id, sourceId: device.id, kind: 'device_silent' }, 'cause_removed');
  }
}

export async function markSilent(write: Write, device: Device, patient: Patient): Promise<void> {
  if (device.silent) return;
  await write.update('device', device, { silent: true });
  await logActivity(write, device.id, { about: 'silence' });
  const facts = { about: 'silence', since: lastHeardAt(device) } as const;
  await raiseAlerts(write, patient, [{ kind: 'device_silent', sourceId: device.id, facts }]);
}
