import { alertsForReadings } from '../../core/alerts/fromReadings';
import { Refusal } from '../../core/api/refusal';
import { groupBy } from '../../core/groupBy';
import { before } from '../../core/time/instants';
import { WEIGHT_WINDOW } from '../../core/vitals/limits';
import type { Reading } from '../../core/vitals/schema';
import { raiseAlerts } from '../alerts/raise';
import { claimKeys, findRecords } from '../database/queries';
import { meterKey } from '../devices/meterKey';
import { idTaken, type RecordContext } from '../http/recordRoutes';
import { readingsOf } from './queries';

/** `stored` and `repeated` come with the record that stands. */
export type Receipt =
  { outcome: 'stored' | 'repeated'; record: Reading } | { outcome: 'ignored' | 'refused'; refusal: Refusal };

/** A key for each reading that comes from a meter paired with its patient. */
async function meterKeys(readings: Reading[], { db }: RecordContext): Promise<Map<Reading, string>> {
  const deviceIds = new Set(readings.flatMap(({ deviceId }) => deviceId ?? []));
  const devices = await findRecords(db, 'device', [...deviceIds]);
  const meters = new Map(devices.filter((it) => it.kind === 'glucometer' && !it.unpairedAt).map((it) => [it.id, it]));
  const keys = new Map<Reading, string>();
  for (const reading of readings) {
    const meter = meters.get(reading.deviceId ?? '');
    if (meter?.patientId !== reading.patientId) continue;
    keys.set(reading, meterKey(meter, reading.seqKey ?? ''));
  }
  return keys;
}

async function alertOn(readings: Reading[], { gate, db, write, now, origin }: RecordContext): Promise<void> {
  for (const [patientId, own] of groupBy(readings, (reading) => reading.patientId)) {
    const patient = gate.linked('patient', patientId);
    const [firstWeighing] = own.flatMap(({ metric, takenAt }) => (metric === 'weight' ? takenAt : [])).sort();
    const weights = firstWeighing
      ? await readingsOf(db, patientId, 'weight').where('takenAt', '>=', before(firstWeighing, WEIGHT_WINDOW)).execute()
      : [];
    const drafts = alertsForReadings(own, patient.limits, weights, now);
    await raiseAlerts(write, patient, drafts, origin.staffId);
  }
}

/** Stores the new ones among readings whose patients have passed the gate, and raises their alerts. */
export async function storeReadings(readings: Reading[], context: RecordContext): Promise<Map<Reading, Receipt>> {
  const { db, write } = context;
  const ids = readings.map(({ id }) => id);
  const known = new Map((await findRecords(db, 'reading', ids)).map((record) => [record.id, record]));
  const keys = await meterKeys(
    readings.filter(({ id }) => !known.has(id)),
    context,
  );
  const unclaimed = await claimKeys(db, [...keys.values()]);
  const fresh: Reading[] = [];

  function receive(reading: Reading): Receipt {
    const earlier = known.get(reading.id);
    if (earlier?.patientId === reading.patientId) return { outcome: 'repeated', record: earlier };
    const key = keys.get(reading);
    if (earlier && !reading.deviceId) return { outcome: 'refused', refusal: idTaken() };
    if (earlier || (key && !unclaimed.delete(key))) return { outcome: 'repeated', record: reading };
    if (reading.deviceId && !key) return { outcome: 'ignored', refusal: new Refusal('meter_not_paired') };
    known.set(reading.id, reading);
    fresh.push(reading);
    return { outcome: 'stored', record: reading };
  }

  const receipts = new Map(readings.map((reading) => [reading, receive(reading)]));
  await write.insert('reading', fresh);
  await alertOn(fresh, context);
  return receipts;
}
