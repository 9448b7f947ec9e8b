import { meterProtocol, type Advert } from '../../core/bluetooth/identity';
import { awaitsFirstSync } from '../../core/devices/rules';
import type { Device } from '../../core/devices/schema';
import { SECOND } from '../../core/time/instants';
import { newId } from '../api';
import { recordNow } from '../cache';
import { now } from '../clock';
import { pairDevice } from '../devices';
import { save, saveAll } from '../outbox';
import { facilityNow } from '../session';
import { hwIdAt, rememberAddress } from './chosenRadio';
import { downloadMeter, type Download } from './download';
import type { Watcher } from './progress';
import { hasProblem, RadioError, type Radio } from './radio';
import { planSync, type SyncPlan } from './syncPlan';
import { inForeground } from './turns';
import { findNearby, listenFor } from './waiting';

const SEARCH_TIME = 45 * SECOND;

export interface SyncResult {
  device: Device;
  plan: SyncPlan;
  /** Nothing is stored until a caretaker has said whose the readings are. */
  needsOwner: boolean;
}

export async function storeSync(device: Device, { readings, report }: SyncPlan): Promise<void> {
  const origin = { patientId: device.patientId, deviceId: device.id, source: 'device' } as const;
  await saveAll(
    'addReading',
    readings.map((reading) => ({ body: { ...reading, ...origin, id: newId() } })),
  );
  await save('reportSync', { id: device.id, body: report });
}

export const planFor = (device: Device, download: Download): SyncPlan =>
  planSync(download, device, now(), facilityNow().timeZone);

/** A first sync must be whole, or the answer to its question would not cover the records that come later. */
async function conclude(device: Device, download: Download): Promise<SyncResult> {
  if (awaitsFirstSync(device) && download.interruption) throw download.interruption;
  const plan = planFor(device, download);
  const needsOwner = awaitsFirstSync(device) && plan.readings.length > 0;
  if (!needsOwner) await storeSync(device, plan);
  return { device, plan, needsOwner };
}

/** Reports the meters nearby until it is cancelled. It scans for everything, to notice non-standard meters too. */
export const scanForMeters = (radio: Radio, signal: AbortSignal, onSeen: (advert: Advert) => void): Promise<never> =>
  inForeground(radio, signal, () =>
    listenFor<never>(signal, null, (_, reject) =>
      radio.scan(null, (advert) => meterProtocol(advert) && onSeen(advert), reject),
    ),
  );

/** Reads a meter whole before its patient is chosen, since it stays within reach for a short while only. */
export const readNewMeter = (radio: Radio, advert: Advert, watcher: Watcher): Promise<Download> =>
  inForeground(radio, watcher.signal, async () => {
    if (meterProtocol(advert) === 'own') throw new RadioError('own_protocol');
    const download = await downloadMeter(radio, advert, { ...watcher, expected: null, now });
    if (download.interruption) throw download.interruption;
    rememberAddress(advert.address, download.identity.hwId);
    return download;
  });

export async function pairMeter(download: Download, patientId: string): Promise<SyncResult> {
  const { hwId, name } = download.identity;
  const advertisedName = download.advert.name;
  return conclude(
    await pairDevice({ id: newId(), patientId, kind: 'glucometer', hwId, name, advertisedName }),
    download,
  );
}

async function findAndDownload(radio: Radio, device: Device, watcher: Watcher): Promise<Download> {
  const strangers = new Set<string>();
  const accepts = (advert: Advert): boolean => {
    const { address, name } = advert;
    if (strangers.has(address)) return false;
    if (hwIdAt(address)) return hwIdAt(address) === device.hwId;
    return meterProtocol(advert) === 'standard' && (device.advertisedName === null || name === device.advertisedName);
  };
  // Some makers give all their meters one name, so a match is only a candidate until its serial has been read.
  for (;;) {
    watcher.onProgress({ step: 'searching' });
    const advert = await findNearby(radio, { services: null, accepts, withinMs: SEARCH_TIME }, watcher.signal);
    try {
      const download = await downloadMeter(radio, advert, { ...watcher, expected: device, now });
      rememberAddress(advert.address, device.hwId);
      return download;
    } catch (error) {
      if (!hasProblem(error, 'other_meter', 'no_identity')) throw error;
      strangers.add(advert.address);
    }
  }
}

export const syncMeter = (radio: Radio, shown: Device, watcher: Watcher): Promise<SyncResult> =>
  inForeground(radio, watcher.signal, async () => {
    // An automatic sync may have moved the checkpoint while this one waited for its turn.
    const device = recordNow('device', shown.id) ?? shown;
    const download = await findAndDownload(radio, device, watcher);
    watcher.onProgress({ step: 'saving' });
    return conclude(device, download);
  });
