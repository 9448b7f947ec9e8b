import { DAY, HOUR, type Instant } from '../time/instants';
import type { Device, Pairing, SyncReport } from './schema';

const LOW_BATTERY_PCT = 20;
export const CALLS_THAT_ALERT = 3;
export const CALL_WINDOW = HOUR;
export const SILENCE_LIMIT = DAY;

export const isPaired = (device: Device): boolean => device.unpairedAt === null;

export const isLowBattery = (batteryPct: number): boolean => batteryPct < LOW_BATTERY_PCT;

export const awaitsFirstSync = (device: Device): boolean => device.kind === 'glucometer' && device.caughtUpAt === null;

export const needsAttention = (device: Device): boolean =>
  device.batteryLow || device.silent || awaitsFirstSync(device);

export const lastHeardAt = (device: Device): Instant => device.lastSync ?? device.pairedAt;

export const newDevice = (input: Pairing, facilityId: string, at: Instant): Device => ({
  ...input,
  facilityId,
  batteryPct: null,
  batteryLow: false,
  lastSync: null,
  callCount: null,
  silent: false,
  checkpoint: null,
  caughtUpAt: null,
  pairedAt: at,
  unpairedAt: null,
});

/** The first total is only a baseline. One that has dropped was reset, so all of it is new. */
export function callsSince(earlierTotal: number | null, total: number): number {
  if (earlierTotal === null) return 0;
  return total < earlierTotal ? total : total - earlierTotal;
}

/** Null when the sync learnt nothing about the battery. */
export function reportsLowBattery({ batteryPct, batteryLow }: SyncReport): boolean | null {
  return batteryPct === null ? batteryLow : isLowBattery(batteryPct);
}

/** A report that waited on an offline phone must not undo a later one, nor move the checkpoint past ignored readings. */
export const isCurrentReport = (device: Device, at: Instant): boolean =>
  isPaired(device) && (device.lastSync === null || at >= device.lastSync);

export function afterSync(report: SyncReport, device: Device, at: Instant): Partial<Device> {
  if (!isCurrentReport(device, at)) return {};
  return {
    lastSync: at,
    checkpoint: report.checkpoint,
    caughtUpAt: report.summary.complete ? at : device.caughtUpAt,
    batteryPct: report.batteryPct,
    batteryLow: reportsLowBattery(report) ?? device.batteryLow,
  };
}
