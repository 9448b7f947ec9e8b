import { before, compareInstants, type Period } from '../time/instants';
import { addDays, periodOfDays, type CalendarDate } from '../time/zones';
import { WEIGHT_WINDOW, type Limits } from './limits';
import { counts, type Reading } from './schema';
import { meanOf, READINGS_FOR_VARIABILITY, summariseGlucose } from './statistics';
import { statusOf, type Level } from './status';
import { roundTo, type Metric } from './units';

export const TREND_DAYS = [7, 30, 90] as const;

/** Today and the days before it, on the facility's calendar. */
export const lastDays = (days: number, today: CalendarDate, timeZone: string): Period =>
  periodOfDays(addDays(today, 1 - days), days, timeZone);

export interface Judged {
  reading: Reading;
  level: Level;
}

/** One metric's valid readings, oldest first, each judged as its alert would be. */
export function judgeAll(history: readonly Reading[], metric: Metric, limits: Limits): Judged[] {
  const readings = history
    .filter((reading) => reading.metric === metric && counts(reading))
    .sort((a, b) => compareInstants(a.takenAt, b.takenAt));
  let oldest = 0;
  return readings.map((reading, index) => {
    if (metric !== 'weight') return { reading, level: statusOf(reading, limits).level };
    const from = before(reading.takenAt, WEIGHT_WINDOW);
    while ((readings[oldest]?.takenAt ?? from) < from) oldest += 1;
    return { reading, level: statusOf(reading, limits, readings.slice(oldest, index)).level };
  });
}

export interface Figures {
  count: number;
  mean: number | null;
  meanDiastolic: number | null;
  /** Glucose only, and only from enough readings. */
  cvPct: number | null;
  /** From the first weight to the last. */
  change: number | null;
  /** Counts of readings. A pressure outside at both ends counts as above, so that none counts twice. */
  tally: Record<'below' | 'within' | 'above', number>;
}

export function figuresOf(judged: readonly Judged[], metric: Metric): Figures {
  const values = judged.map(({ reading }) => reading.value1);
  const countOf = (...levels: Level[]): number => judged.filter(({ level }) => levels.includes(level)).length;
  const [first = 0, last = 0] = [values[0], values.at(-1)];
  return {
    count: values.length,
    mean: meanOf(values),
    meanDiastolic: meanOf(judged.flatMap(({ reading }) => reading.value2 ?? [])),
    cvPct: metric === 'glucose' && values.length >= READINGS_FOR_VARIABILITY ? summariseGlucose(values).cvPct : null,
    change: metric === 'weight' && values.length > 1 ? roundTo(last - first, 2) : null,
    tally: { below: countOf('low'), within: countOf('inRange'), above: countOf('high', 'mixed') },
  };
}

const PARTS = ['below', 'within', 'above'] as const;

/** Whole percentages that add up to 100, and never round a single low away to 0% or a single miss up to 100%. */
export function formatShares(tally: Figures['tally']): Record<keyof Figures['tally'], string> {
  const total = tally.below + tally.within + tally.above;
  const shares = PARTS.map((part) => {
    const exact = (100 * tally[part]) / total;
    return { part, exact, whole: Math.floor(exact) };
  });
  const spare = shares.reduce((left, { whole }) => left - whole, 100);
  for (const share of [...shares].sort((a, b) => (b.exact % 1) - (a.exact % 1)).slice(0, spare)) share.whole += 1;
  const written = shares.map(({ part, exact, whole }) => [
    part,
    exact > 0 && exact < 1 ? '<1' : exact > 99 && exact < 100 ? '>99' : `${whole}`,
  ]);
  return Object.fromEntries(written);
}
