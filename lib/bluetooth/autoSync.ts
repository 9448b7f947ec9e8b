import { create } from 'zustand';
import { SERVICE } from '../../core/bluetooth/gatt';
import type { Advert } from '../../core/bluetooth/identity';
import { awaitsFirstSync, isPaired } from '../../core/devices/rules';
import type { Device } from '../../core/devices/schema';
import { after, elapsed, HOUR, MINUTE, SECOND, type Instant } from '../../core/time/instants';
import { recordsNow, useRecords } from '../cache';
import { now } from '../clock';
import { reportFault } from '../crashReports';
import { isRefusal } from '../problems';
import { hwIdAt, useRadioMemory } from './chosenRadio';
import { downloadMeter } from './download';
import { planFor, storeSync } from './meters';
import type { Progress } from './progress';
import { hasProblem, RadioError, type Radio } from './radio';
import type { SyncPlan } from './syncPlan';
import { inBackground } from './turns';
import { findNearby, pause } from './waiting';

/** Android stops serving a scan that has run for half an hour, and one that starts over five times in 30 seconds. */
const SCAN = { lasts: 10 * MINUTE, restsAfterFailure: 10 * SECOND };
/** Some meters go on advertising after a sync. */
const LEFT_ALONE = { afterSync: 20 * SECOND, afterFailure: MINUTE };

/** By device: an automatic sync that is under way, or when the last one failed. */
export const useAutoSyncs = create<Record<string, 'syncing' | { failedAt: Instant } | undefined>>(() => ({}));

const syncsByItself = (device: Device): boolean =>
  device.kind === 'glucometer' && isPaired(device) && !awaitsFirstSync(device);

export function useHasAutoSyncMeters(): boolean {
  const known = new Set(Object.values(useRadioMemory((memory) => memory.hwIdByAddress)));
  return useRecords('device').data.some((device) => syncsByItself(device) && known.has(device.hwId));
}

const meterAt = ({ address }: Advert): Device | undefined =>
  recordsNow('device').find((device) => device.hwId === hwIdAt(address) && syncsByItself(device));

const isWorthReporting = ({ lastSync, checkpoint }: Device, { report }: SyncPlan): boolean =>
  report.checkpoint?.seqKey !== checkpoint?.seqKey || lastSync === null || elapsed(lastSync, now()) >= HOUR;

/** Syncs each paired meter that this phone knows as it turns up, until the signal aborts. */
export async function watchForMeters(
  radio: Radio,
  stop: AbortSignal,
  onSynced: (device: Device, plan: SyncPlan) => void,
): Promise<void> {
  const leftAloneUntil = new Map<string, Instant>();
  const accepts = (advert: Advert): boolean =>
    (leftAloneUntil.get(advert.address) ?? '') <= now() && meterAt(advert) !== undefined;

  async function syncNext(signal: AbortSignal): Promise<void> {
    const advert = await findNearby(radio, { services: [SERVICE.glucose], accepts, withinMs: SCAN.lasts }, signal);
    const device = meterAt(advert);
    if (!device) return;
    let failed = false;
    // The first record is the checkpoint's own, so a visit that finds nothing new never shows.
    const onProgress = (progress: Progress): void => {
      if (progress.step === 'receiving' && progress.received > 1) useAutoSyncs.setState({ [device.id]: 'syncing' });
    };
    try {
      const download = await downloadMeter(radio, advert, { expected: device, now, signal, onProgress });
      // Whoever signed out must leave nothing in the next person's outbox. The records stay on the meter.
      if (stop.aborted) return;
      const plan = planFor(device, download);
      if (isWorthReporting(device, plan)) await storeSync(device, plan);
      onSynced(device, plan);
      if (download.interruption) throw download.interruption;
    } catch (error) {
      failed = !hasProblem(error, 'cancelled');
      throw error;
    } finally {
      useAutoSyncs.setState({ [device.id]: failed ? { failedAt: now() } : undefined });
      leftAloneUntil.set(advert.address, after(now(), LEFT_ALONE[failed ? 'afterFailure' : 'afterSync']));
    }
  }

  while (!stop.aborted) {
    try {
      await inBackground(stop, syncNext);
    } catch (error) {
      if (!(error instanceof RadioError || isRefusal(error))) reportFault(error);
      if (!hasProblem(error, 'cancelled', 'not_found')) await Promise.allSettled([pause(SCAN.restsAfterFailure, stop)]);
    }
  }
}
