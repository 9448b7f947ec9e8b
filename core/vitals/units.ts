export const GLUCOSE_UNITS = ['mg/dL', 'mmol/L'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const UNITS = [...GLUCOSE_UNITS, 'mmHg', ...WEIGHT_UNITS] as const;
export type Unit = (typeof UNITS)[number];

export const METRICS = ['glucose', 'bp', 'weight'] as const;
export type Metric = (typeof METRICS)[number];

export interface UnitChoice {
  glucoseUnit: (typeof GLUCOSE_UNITS)[number];
  weightUnit: (typeof WEIGHT_UNITS)[number];
}

export const STORED_UNIT = { glucose: 'mg/dL', bp: 'mmHg', weight: 'kg' } as const satisfies Record<Metric, Unit>;

const SCALES: Record<Unit, { metric: Metric; inStoredUnits: number; shownDecimals: number }> = {
  'mg/dL': { metric: 'glucose', inStoredUnits: 1, shownDecimals: 0 },
  'mmol/L': { metric: 'glucose', inStoredUnits: 18, shownDecimals: 1 },
  mmHg: { metric: 'bp', inStoredUnits: 1, shownDecimals: 0 },
  kg: { metric: 'weight', inStoredUnits: 1, shownDecimals: 1 },
  lb: { metric: 'weight', inStoredUnits: 0.45359237, shownDecimals: 1 },
};

export const roundTo = (value: number, decimals: number): number => Math.round(value * 10 ** decimals) / 10 ** decimals;

export const metricOf = (unit: Unit): Metric => SCALES[unit].metric;

export const decimalsOf = (unit: Unit): number => SCALES[unit].shownDecimals;

/** Whole mg/dL and mmHg, and kg to 10 g, which keeps a tenth of a pound. */
export const toStored = (value: number, unit: Unit): number =>
  roundTo(value * SCALES[unit].inStoredUnits, metricOf(unit) === 'weight' ? 2 : 0);

export const fromStored = (value: number, unit: Unit): number =>
  roundTo(value / SCALES[unit].inStoredUnits, decimalsOf(unit));

/**
 * For a limit on the change between two weights. Each of them was rounded, so their difference can be
 * one step more than the same difference converted directly.
 */
export const storedCeiling = (value: number, unit: Unit): number =>
  Math.ceil(roundTo(value * SCALES[unit].inStoredUnits * 100, 6)) / 100;

/** The lowest and highest values in that unit that are stored within the range. */
export function shownBounds({ low, high }: { low: number; high: number }, unit: Unit): { min: number; max: number } {
  const step = 10 ** -decimalsOf(unit);
  const [min, max] = [fromStored(low, unit), fromStored(high, unit)];
  return {
    min: toStored(min, unit) < low ? roundTo(min + step, 1) : min,
    max: toStored(max, unit) > high ? roundTo(max - step, 1) : max,
  };
}

export const shownUnit = (metric: Metric, { glucoseUnit, weightUnit }: UnitChoice): Unit =>
  metric === 'glucose' ? glucoseUnit : metric === 'weight' ? weightUnit : 'mmHg';
