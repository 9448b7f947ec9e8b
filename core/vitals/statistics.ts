/** Unrounded, and null where there are too few values. Percentages are shares of readings, not of time. */
export interface GlucoseSummary {
  count: number;
  mean: number | null;
  sd: number | null;
  cvPct: number | null;
  below54Pct: number | null;
  below70Pct: number | null;
  in70To180Pct: number | null;
  above180Pct: number | null;
  above250Pct: number | null;
}

/** Fewer fingersticks than this say too little about variability to show it. */
export const READINGS_FOR_VARIABILITY = 30;

export const meanOf = (values: readonly number[]): number | null =>
  values.length ? values.reduce((sum, value) => sum + value, 0) / values.length : null;

export const percentWhere = <Item>(items: readonly Item[], holds: (item: Item) => boolean): number | null =>
  items.length ? (100 * items.filter(holds).length) / items.length : null;

/** The sample standard deviation. */
export function deviationOf(values: readonly number[]): number | null {
  const mean = meanOf(values);
  if (mean === null || values.length < 2) return null;
  return Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / (values.length - 1));
}

export function summariseGlucose(values: readonly number[]): GlucoseSummary {
  const mean = meanOf(values);
  const sd = deviationOf(values);
  return {
    count: values.length,
    mean,
    sd,
    cvPct: mean && sd !== null ? (100 * sd) / mean : null,
    below54Pct: percentWhere(values, (value) => value < 54),
    below70Pct: percentWhere(values, (value) => value < 70),
    in70To180Pct: percentWhere(values, (value) => value >= 70 && value <= 180),
    above180Pct: percentWhere(values, (value) => value > 180),
    above250Pct: percentWhere(values, (value) => value > 250),
  };
}
