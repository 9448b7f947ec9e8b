import { Refusal } from '../api/refusal';
import { readTypedNumber } from '../text/typedNumber';
import { LARGEST_WEIGHT_CHANGE, type Limits } from './limits';
import { MEASURABLE, MEASURES, metricOfMeasure, type Direction, type Measure, type Reading } from './schema';
import { decimalsOf, fromStored, shownBounds, shownUnit, storedCeiling, toStored } from './units';
import type { Metric, Unit, UnitChoice } from './units';

export interface TypedValues {
  value1: string;
  value2: string;
}

export type EnteredValues = Pick<Reading, 'metric' | 'value1' | 'value2' | 'beyondRange' | 'unit'>;

const METER_WORDS = new Map<string, Direction>([
  ['hi', 'high'],
  ['lo', 'low'],
]);

/** Rounding "25,5" from a mmol/L meter to 26 mg/dL would turn a high into a severe low. */
function readInUnit(typed: string, field: string, unit: Unit): number {
  const value = readTypedNumber(typed, field);
  if (decimalsOf(unit) === 0 && !Number.isInteger(value))
    throw new Refusal('not_a_whole_number', { field, values: { unit } });
  return value;
}

/** "120/80" as its two numbers, or null for any other text. */
export function splitPressure(typed: string): TypedValues | null {
  const [value1 = '', value2, ...more] = typed.split('/').map((part) => part.trim());
  return value2 === undefined || more.length > 0 ? null : { value1, value2 };
}

/** In the facility's unit, as `readingInput` takes them. */
export function readTypedValues(metric: Metric, typed: TypedValues, units: UnitChoice): EnteredValues {
  const unit = shownUnit(metric, units);
  const beyondRange = (metric === 'glucose' && METER_WORDS.get(typed.value1.trim().toLowerCase())) || null;
  return {
    metric,
    unit,
    beyondRange,
    value1: beyondRange ? fromStored(MEASURABLE.glucose[beyondRange], unit) : readInUnit(typed.value1, 'value1', unit),
    value2: metric === 'bp' ? readInUnit(typed.value2, 'value2', unit) : null,
  };
}

/** The weight limits are typed as the size of a loss and of a gain, since a phone's keypad has no minus. */
export type TypedLimits = Record<Measure, Record<Direction, string>>;

function readTypedLimit(typed: string, current: number, measure: Measure, end: Direction, unit: Unit): number {
  const field = `limits.${measure}.${end}`;
  const value = readInUnit(typed, field, unit);
  const isLoss = measure === 'weight' && end === 'low';
  const size = isLoss ? Math.abs(value) : value;
  if (size === fromStored(Math.abs(current), unit)) return current;
  const allowed = measure === 'weight' ? { low: 0, high: LARGEST_WEIGHT_CHANGE } : MEASURABLE[measure];
  const { min, max } = shownBounds(allowed, unit);
  if (size < min || size > max) throw new Refusal('out_of_range', { field, values: { min, max, unit } });
  if (measure !== 'weight') return toStored(size, unit);
  return isLoss ? 0 - storedCeiling(size, unit) : storedCeiling(size, unit);
}

/** The limits that were retyped. One that still shows its stored value keeps that value, so that none drifts. */
export function readTypedLimits(typed: TypedLimits, current: Limits, units: UnitChoice): Partial<Limits> {
  const changed: Partial<Limits> = {};
  for (const measure of MEASURES) {
    const unit = shownUnit(metricOfMeasure(measure), units);
    const read = (end: Direction): number =>
      readTypedLimit(typed[measure][end], current[measure][end], measure, end, unit);
    const [low, high] = [read('low'), read('high')];
    if (low >= high) throw new Refusal('low_not_below_high', { field: `limits.${measure}.low` });
    if (low !== current[measure].low || high !== current[measure].high) changed[measure] = { low, high };
  }
  return changed;
}
