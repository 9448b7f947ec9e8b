import { harvestRecords, type MeterReading } from '../../core/bluetooth/readings';
import { checkpointAfter, recordsAfter } from '../../core/bluetooth/records';
import type { Device, SyncReport } from '../../core/devices/schema';
import type { Instant } from '../../core/time/instants';
import type { Download } from './download';

/** What a sync has to store: the readings first, and only then the report that moves the checkpoint. */
export interface SyncPlan {
  readings: MeterReading[];
  report: SyncReport;
}

/** Which of the readings that a newly paired meter already holds are this patient's. */
export type Ownership = 'all' | 'latest' | 'none';

const tally = (readings: MeterReading[]) => ({
  readings: readings.length,
  timeUncertain: readings.filter((reading) => reading.timeUncertain).length,
});

export function planSync(
  download: Download,
  { checkpoint, caughtUpAt }: Pick<Device, 'checkpoint' | 'caughtUpAt'>,
  now: Instant,
  timeZone: string,
): SyncPlan {
  // Pairing reads the whole meter before the checkpoint of an earlier pairing is known.
  const records = recordsAfter(checkpoint, download.records) ?? download.records;
  const { readings, failed, ...others } = harvestRecords(records, download.clock, { now, timeZone, caughtUpAt });
  const report: SyncReport = {
    batteryPct: download.batteryPct,
    batteryLow: records.at(-1)?.batteryLow ?? null,
    checkpoint: checkpointAfter(records, checkpoint),
    declinedKeys: [],
    summary: {
      ...others,
      ...tally(readings),
      failed: failed + download.malformed,
      declined: 0,
      restarted: download.restarted,
      complete: download.interruption === null,
    },
  };
  return { readings, report };
}

export function withOwnership(plan: SyncPlan, ownership: Ownership): SyncPlan {
  const declined = { all: 0, latest: plan.readings.length - 1, none: plan.readings.length }[ownership];
  const readings = plan.readings.slice(declined);
  const declinedKeys = plan.readings.slice(0, declined).map((reading) => reading.seqKey);
  const summary = { ...plan.report.summary, ...tally(readings), declined: declinedKeys.length };
  return { readings, report: { ...plan.report, declinedKeys, summary } };
}
