import { newId, TestClient } from './client';

export async function addWearable(staff: TestClient, patient: { id: string }) {
  const device = await staff.create('pairDevice', { patientId: patient.id, kind: 'wearable', hwId: newId() });
  const { secret } = await staff.call('issueDeviceSecret', { id: device.id });
  const wearable = new TestClient(staff.host, secret);
  return { device, secret, report: (event: object) => wearable.create('postDeviceEvent', event) };
}

const counts = { readings: 0, timeUncertain: 0, controls: 0, ketones: 0, failed: 0, declined: 0 };

/** The report of a whole sync that found nothing, unless `fields` says otherwise. */
export const syncReport = (fields = {}) => ({
  batteryPct: 80,
  batteryLow: null,
  checkpoint: null,
  declinedKeys: [],
  summary: { ...counts, clockDoubted: false, restarted: false, complete: true },
  ...fields,
});
