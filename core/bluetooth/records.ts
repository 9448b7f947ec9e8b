import type { Checkpoint } from '../devices/schema';
import { MEASURABLE } from '../vitals/schema';
import type { GlucoseContext, GlucoseRecord } from './glucose';
import { addMinutes } from './packet';

/** A measurement with its context, and with `localTime` under the offset that applied to it. */
export interface MeterRecord extends GlucoseRecord {
  seqKey: string;
  context: GlucoseContext | null;
}

/** Sequence numbers can restart, so the base time, which setting the clock leaves alone, is part of the key. */
function seqKeyOf(record: GlucoseRecord, renumbers: boolean): string {
  const time = record.baseTime ?? record.baseTimeHex;
  return renumbers ? `${time}=${record.mgdl ?? record.range}` : `${record.sequence}@${time}`;
}

/** One transfer's packets, in their order of arrival, as distinct records from oldest to newest. */
export function assembleRecords(
  measurements: readonly GlucoseRecord[],
  contexts: ReadonlyMap<number, GlucoseContext>,
  renumbers: boolean,
): MeterRecord[] {
  const byKey = new Map<string, MeterRecord>();
  let offsetMinutes = 0;
  for (const measurement of measurements) {
    offsetMinutes = measurement.offsetMinutes ?? offsetMinutes;
    const seqKey = seqKeyOf(measurement, renumbers);
    if (byKey.has(seqKey)) continue;
    const localTime = measurement.baseTime && addMinutes(measurement.baseTime, offsetMinutes);
    byKey.set(seqKey, { ...measurement, localTime, seqKey, context: contexts.get(measurement.sequence) ?? null });
  }
  return oldestFirst(byKey.values(), renumbers);
}

function oldestFirst(distinct: Iterable<MeterRecord>, renumbers: boolean): MeterRecord[] {
  const records = [...distinct].sort((a, b) => a.sequence - b.sequence);
  const newestIsFirst = renumbers && (records[0]?.localTime ?? '') > (records.at(-1)?.localTime ?? '');
  return newestIsFirst ? records.reverse() : records;
}

/** The first transfer, with the records and contexts that only the second brought. */
export function mergeRecords(first: MeterRecord[], second: MeterRecord[], renumbers: boolean): MeterRecord[] {
  const byKey = new Map(second.map((record) => [record.seqKey, record]));
  for (const record of first) {
    byKey.set(record.seqKey, { ...record, context: record.context ?? byKey.get(record.seqKey)?.context ?? null });
  }
  return oldestFirst(byKey.values(), renumbers);
}

const FALSE_HIGH_YEAR = 2037;

/** A full Fora meter adds a HI dated 2037 that is no test. The other records show that its clock is nowhere near then. */
export function withoutFalseHigh(records: MeterRecord[]): MeterRecord[] {
  const yearOf = ({ baseTime }: MeterRecord): number => Number(baseTime?.slice(0, 4) ?? 0);
  const isHigh = ({ range, mgdl }: MeterRecord): boolean => range === 'high' || (mgdl ?? 0) > MEASURABLE.glucose.high;
  const others = records.filter((record) => !isHigh(record) || yearOf(record) !== FALSE_HIGH_YEAR);
  return others.length > 0 && others.every((record) => yearOf(record) < FALSE_HIGH_YEAR - 1) ? others : records;
}

export const lacksContext = (record: MeterRecord): boolean => record.contextFollows && record.context === null;

/** The numbers on either side of missing ones, which were either lost on the way or skipped by the meter. */
export type Gap = [before: number, after: number];

export function gapsIn(records: MeterRecord[], from: number | null): Gap[] {
  return records
    .map(({ sequence }, index): Gap => [records[index - 1]?.sequence ?? from ?? -1, sequence])
    .filter(([before, after]) => after > before + 1);
}

/**
 * What a broken transfer may keep. A record cut off from its context could be a ketone test, and the checkpoint
 * would pass a lost one for good, so both must be asked for again.
 */
export function wholeRecords(records: MeterRecord[], gap: Gap | undefined): MeterRecord[] {
  const end = records.findIndex((record) => lacksContext(record) || record.sequence === gap?.[1]);
  return end === -1 ? records : records.slice(0, end);
}

/** Null when the checkpoint's own record is not among them, which is the sign of a restarted sequence. */
export function recordsAfter(checkpoint: Checkpoint | null, records: MeterRecord[]): MeterRecord[] | null {
  if (!checkpoint) return records;
  const index = records.findIndex((record) => record.seqKey === checkpoint.seqKey);
  return index === -1 ? null : records.slice(index + 1);
}

export function checkpointAfter(records: readonly MeterRecord[], earlier: Checkpoint | null): Checkpoint | null {
  const last = records.at(-1);
  return last ? { sequence: last.sequence, seqKey: last.seqKey } : earlier;
}
