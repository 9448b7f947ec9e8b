import type { SyncSummary } from '../devices/schema';
import { MEASURABLE, type Direction, type Reading } from '../vitals/schema';
import { toStored } from '../vitals/units';
import { timeRecords, type MeterClock, type SyncMoment } from './meterTime';
import type { MeterRecord } from './records';

/** The largest figure that a meter counting in whole mg/dL can send. More than that is a fault, not a HI. */
const LARGEST_FIGURE = 2047;

export type MeterReading = Pick<
  Reading,
  'metric' | 'value1' | 'value2' | 'unit' | 'beyondRange' | 'context' | 'takenAt' | 'timeUncertain' | 'timeCorrected'
> & { seqKey: string };

function glucoseOf({ deviceError, range, mgdl }: MeterRecord): Pick<Reading, 'value1' | 'beyondRange'> | null {
  const beyond = (direction: Direction) => ({ value1: MEASURABLE.glucose[direction], beyondRange: direction });
  if (deviceError) return null;
  if (range) return beyond(range);
  if (mgdl === null || mgdl > LARGEST_FIGURE) return null;
  const value1 = toStored(mgdl, 'mg/dL');
  if (value1 > MEASURABLE.glucose.high) return beyond('high');
  return value1 < MEASURABLE.glucose.low ? beyond('low') : { value1, beyondRange: null };
}

export interface Harvest extends Pick<SyncSummary, 'controls' | 'ketones' | 'failed' | 'clockDoubted'> {
  /** Oldest first. */
  readings: MeterReading[];
}

/** The patient's glucose readings among a meter's records, and a count of what is something else. */
export function harvestRecords(records: readonly MeterRecord[], clock: MeterClock, moment: SyncMoment): Harvest {
  const { timed, clockDoubted } = timeRecords(records, clock, moment);
  const harvest: Harvest = { readings: [], controls: 0, ketones: 0, failed: 0, clockDoubted };
  for (const record of timed) {
    const { seqKey, takenAt, timeUncertain, timeCorrected, context } = record;
    const glucose = glucoseOf(record);
    if (record.controlSolution) harvest.controls++;
    else if (context?.ketone) harvest.ketones++;
    else if (!glucose) harvest.failed++;
    else {
      const circumstances = { context: context?.context ?? null, takenAt, timeUncertain, timeCorrected, seqKey };
      harvest.readings.push({ metric: 'glucose', unit: 'mg/dL', value2: null, ...glucose, ...circumstances });
    }
  }
  return harvest;
}
