import { vi } from 'vitest';
import { localTimeAt } from '../../core/bluetooth/meterTime';
import type { MeterReading } from '../../core/bluetooth/readings';
import { afterSync } from '../../core/devices/rules';
import type { Device } from '../../core/devices/schema';
import { before, MINUTE } from '../../core/time/instants';
import { downloadMeter } from '../../lib/bluetooth/download';
import type { Progress } from '../../lib/bluetooth/progress';
import type { MeterProfile, SimulatedMeter } from '../../lib/bluetooth/simulated/meter';
import { storedRecord, type MeterTest } from '../../lib/bluetooth/simulated/packets';
import { SimulatedRadio } from '../../lib/bluetooth/simulated/radio';
import { planSync } from '../../lib/bluetooth/syncPlan';

export const NOW = '2031-06-20T17:00:00.000Z';
const ZONE = 'America/Chicago';
const SERIAL = '4711';

export const localAgo = (minutes: number) => localTimeAt(before(NOW, minutes * MINUTE), ZONE);

/** Tests of 100, 101, 102 … mg/dL, each followed by a context. */
export const bloodTests = (count: number) =>
  Array.from({ length: count }, (_, sequence) =>
    storedRecord({ sequence, baseTime: localAgo(2000 - sequence), result: 100 + (sequence % 400), meal: 1 }),
  );

export async function inFakeTime<Value>(work: Promise<Value>): Promise<Value> {
  await Promise.allSettled([work, vi.runAllTimersAsync()]);
  return work;
}

/** One test a minute, each changed as given. */
export const tests = (...changes: Partial<MeterTest>[]) =>
  changes.map((change, sequence) =>
    storedRecord({ sequence, baseTime: localAgo(300 - sequence), result: 100 + sequence, ...change }),
  );

/** The sync engine against a simulated meter. Nothing removes repeats from `stored`, so a test sees them. */
export class SyncRig {
  readonly radio = new SimulatedRadio(() => localAgo(0));
  readonly meter: SimulatedMeter;
  readonly stored: MeterReading[] = [];
  readonly progress: Progress[] = [];
  private readonly device: Device;

  constructor(profile: Omit<MeterProfile, 'serial'> & { serial?: string }) {
    this.meter = this.radio.addMeter({ serial: SERIAL, ...profile });
    const hwId = `${profile.maker ?? 'Simulated'} / meter / ${SERIAL}`;
    this.device = { hwId, checkpoint: null, caughtUpAt: null, lastSync: null, unpairedAt: null } as Device;
  }

  async sync(signal = new AbortController().signal) {
    const download = await inFakeTime(
      downloadMeter(this.radio, this.meter.advert, {
        expected: this.device,
        now: () => NOW,
        signal,
        onProgress: (progress) => this.progress.push(progress),
      }),
    );
    const plan = planSync(download, this.device, NOW, ZONE);
    this.stored.push(...plan.readings);
    Object.assign(this.device, afterSync(plan.report, this.device, NOW));
    return plan;
  }

  values() {
    return this.stored.map((reading) => reading.value1);
  }
}
