import { z } from 'zod';
import { reporting } from '../api/refusal';
import { before, DAY } from '../time/instants';
import { counts, MEASURABLE, type Direction, type Measure, type Range, type Reading } from './schema';
import { roundTo } from './units';

/** In stored units. The weight limit is a change within `WEIGHT_WINDOW`. */
export type Limits = Record<Measure, Range>;

export const DEFAULT_LIMITS: Limits = {
  glucose: { low: 70, high: 180 },
  systolic: { low: 90, high: 140 },
  diastolic: { low: 60, high: 90 },
  weight: { low: -2, high: 2 },
};

export const WEIGHT_WINDOW = 7 * DAY;
export const SEVERE_LOW_GLUCOSE = 54;
const URGENT_PRESSURE = { systolicAbove: 210, systolicBelow: 90, diastolicAbove: 115 };
export const LARGEST_WEIGHT_CHANGE = 50;

const range = (low: Range, high: Range = low): z.ZodType<Range, Range> =>
  z
    .object({ low: z.number().min(low.low).max(low.high), high: z.number().min(high.low).max(high.high) })
    .refine((limit) => limit.low < limit.high, reporting('low_not_below_high', 'low'));

/** Only the limits that change, so that two people editing different ones both keep theirs. */
export const limitsEdit = z
  .object({
    glucose: range(MEASURABLE.glucose),
    systolic: range(MEASURABLE.systolic),
    diastolic: range(MEASURABLE.diastolic),
    weight: range({ low: -LARGEST_WEIGHT_CHANGE, high: 0 }, { low: 0, high: LARGEST_WEIGHT_CHANGE }),
  })
  .partial();

export interface Breach {
  direction: Direction;
  urgent: boolean;
  /** For a weight, the change in kg that passed the limit. */
  change?: number;
}

export type Measurement = Pick<Reading, 'metric' | 'value1' | 'value2' | 'beyondRange' | 'takenAt'>;

function glucoseBreaches({ value1, beyondRange }: Measurement, { glucose }: Limits): Breach[] {
  if (beyondRange) return [{ direction: beyondRange, urgent: true }];
  if (value1 < SEVERE_LOW_GLUCOSE) return [{ direction: 'low', urgent: true }];
  if (value1 < glucose.low) return [{ direction: 'low', urgent: false }];
  return value1 > glucose.high ? [{ direction: 'high', urgent: false }] : [];
}

function pressureBreaches({ value1: systolic, value2 }: Measurement, limits: Limits): Breach[] {
  const diastolic = value2 ?? NaN;
  const breaches: Breach[] = [];
  if (systolic > limits.systolic.high || diastolic > limits.diastolic.high) {
    const urgent = systolic > URGENT_PRESSURE.systolicAbove || diastolic > URGENT_PRESSURE.diastolicAbove;
    breaches.push({ direction: 'high', urgent });
  }
  if (systolic < limits.systolic.low || diastolic < limits.diastolic.low) {
    breaches.push({ direction: 'low', urgent: systolic < URGENT_PRESSURE.systolicBelow });
  }
  return breaches;
}

/** The valid weights of the seven days before that measurement. */
export function referenceWeights({ takenAt }: Pick<Reading, 'takenAt'>, history: readonly Reading[]): Reading[] {
  const from = before(takenAt, WEIGHT_WINDOW);
  return history.filter(
    (earlier) => earlier.metric === 'weight' && counts(earlier) && earlier.takenAt >= from && earlier.takenAt < takenAt,
  );
}

function weightBreaches(weight: Measurement, limits: Limits, history: readonly Reading[]): Breach[] {
  const changes = referenceWeights(weight, history).map((earlier) => roundTo(weight.value1 - earlier.value1, 2));
  const gain = changes.reduce((most, change) => Math.max(most, change), 0);
  const loss = changes.reduce((most, change) => Math.min(most, change), 0);
  const breaches: Breach[] = [];
  if (gain > limits.weight.high) breaches.push({ direction: 'high', urgent: false, change: gain });
  if (loss < limits.weight.low) breaches.push({ direction: 'low', urgent: false, change: loss });
  return breaches;
}

/** One breach per alert that the measurement raises. A value on its limit is in range. Only weights need `history`. */
export function breachesOf(measurement: Measurement, limits: Limits, history: readonly Reading[] = []): Breach[] {
  if (measurement.metric === 'glucose') return glucoseBreaches(measurement, limits);
  if (measurement.metric === 'bp') return pressureBreaches(measurement, limits);
  return weightBreaches(measurement, limits, history);
}
