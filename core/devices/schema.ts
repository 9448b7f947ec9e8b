import { z } from 'zod';
import * as field from '../api/fields';
import type { Instant } from '../time/instants';

const DEVICE_KINDS = ['glucometer', 'wearable'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

/** Ten times the memory of the largest meters. */
const MAX_METER_RECORDS = 10_000;
const MAX_COUNT = 1_000_000_000;

const count = z.int().min(0).max(MAX_COUNT);
const batteryPct = z.number().min(0).max(100).overwrite(Math.floor);

const checkpoint = z.object({ sequence: z.int().min(0).max(0xffff), seqKey: field.name });
/** The last record of a meter that has been dealt with. */
export type Checkpoint = z.output<typeof checkpoint>;

export interface Device {
  id: string;
  facilityId: string;
  patientId: string;
  kind: DeviceKind;
  hwId: string;
  /** Its maker and model, or what staff call it. */
  name: string;
  /** The name under which a meter shows in a scan, by which a second phone finds it. */
  advertisedName: string | null;
  batteryPct: number | null;
  /** Some meters can tell only this, and no percentage. */
  batteryLow: boolean;
  lastSync: Instant | null;
  callCount: number | null;
  /** A wearable that has not reported for 24 hours. */
  silent: boolean;
  checkpoint: Checkpoint | null;
  /** When a meter was last read to its end. Null until a caretaker has said whose its stored readings are. */
  caughtUpAt: Instant | null;
  pairedAt: Instant;
  unpairedAt: Instant | null;
}

export const pairingInput = z.object({
  id: field.id,
  patientId: field.id,
  kind: z.enum(DEVICE_KINDS),
  hwId: field.name,
  name: field.nameOrBlank.default(''),
  advertisedName: field.name.nullable().default(null),
});

export type Pairing = z.output<typeof pairingInput>;

const syncSummary = z.object({
  readings: count,
  timeUncertain: count,
  controls: count,
  ketones: count,
  failed: count,
  /** Readings that the caretaker said were someone else's. */
  declined: count,
  clockDoubted: z.boolean(),
  /** The meter's numbering had restarted, so all its records were read again. */
  restarted: z.boolean(),
  /** False when the link was lost before the last record. */
  complete: z.boolean(),
});
export type SyncSummary = z.output<typeof syncSummary>;

export const syncReport = z.object({
  batteryPct: batteryPct.nullable(),
  /** The status bit of the newest record; null when no record was new. */
  batteryLow: z.boolean().nullable(),
  checkpoint: checkpoint.nullable(),
  declinedKeys: z.array(field.name).max(MAX_METER_RECORDS),
  summary: syncSummary,
});
export type SyncReport = z.output<typeof syncReport>;

const wearableFigures = { batteryPct: batteryPct.nullish(), callCount: count.nullish() };

/** A faulty figure must not silence a fall, so beside one it is left out instead of refusing the event. */
export function figuresToIgnore(event: unknown): string[] {
  const fields = event as Record<string, unknown> | null;
  if (fields?.fall !== true) return [];
  return Object.entries(wearableFigures).flatMap(([name, figure]) =>
    figure.safeParse(fields[name]).success ? [] : name,
  );
}

export const wearableEvent = z.preprocess(
  (event) => figuresToIgnore(event).reduce((rest, name) => ({ ...(rest as object), [name]: null }), event),
  z.object({ id: field.id, fall: z.boolean().nullish(), ...wearableFigures }),
);
export type WearableEvent = z.output<typeof wearableEvent>;

export type ActivityFacts =
  | { about: 'sync'; staffId: string; summary: SyncSummary }
  | { about: 'report'; fall: boolean; batteryPct: number | null; calls: number }
  | { about: 'silence' };

/** One line of a device's page. */
export interface DeviceActivity {
  id: string;
  at: Instant;
  facts: ActivityFacts;
}

export const DEMO_EVENTS = ['fall', 'battery', 'calls', 'silence'] as const;
export type DemoEvent = (typeof DEMO_EVENTS)[number];
