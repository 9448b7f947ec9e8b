import { groupBy } from '../groupBy';
import { DAY, HOUR, isWithin, MINUTE, type Period } from '../time/instants';
import { minuteOfDay, zoneOffset } from '../time/zones';
import { WEIGHT_WINDOW, type Limits } from './limits';
import type { Range, Reading } from './schema';
import { meanOf } from './statistics';
import type { Level } from './status';
import type { Judged } from './trend';
import type { Metric } from './units';

/** `x` is in milliseconds, since the epoch or since midnight, and `y` in stored units. */
export interface Point {
  x: number;
  y: number;
}

export interface Mark extends Point {
  level: Level;
  reading: Reading;
}

/** The values that were in range from one `x` to another. */
export interface Band extends Range {
  from: number;
  to: number;
}

export interface Plot {
  xRange: Range;
  yRange: Range;
  /** Every reading of the period; a pressure has two. */
  marks: Mark[];
  /** Unbroken stretches. None crosses a gap. */
  lines: Point[][];
  /** Whether the lines join each day's average, since joining every reading would be a scribble. */
  averaged: boolean;
  bands: Band[];
}

export interface PlotRequest {
  /** Oldest first. Weights from before the period set its opening band. */
  judged: readonly Judged[];
  metric: Metric;
  limits: Limits;
  period: Period;
  timeZone: string;
  /** Lays all the days over one another. */
  byTimeOfDay?: boolean;
}

const MOST_JOINED = 100;
const LONGEST_JOIN: Record<Metric, number> = { glucose: 3 * DAY, bp: 10 * DAY, weight: 35 * DAY };
const SHORTEST_GAP = 30 * HOUR;
const GAP_IN_USUAL_INTERVALS = 2.5;

/** A gap is a pause well beyond this patient's usual one, so weekly weights join and a missed weekend of daily ones does not. */
function splitAtGaps(points: readonly Point[], metric: Metric): Point[][] {
  const pauses = points.map(({ x }, index) => x - (points[index - 1]?.x ?? -Infinity));
  const sorted = pauses.slice(1).sort((a, b) => a - b);
  const usual = sorted[Math.floor((sorted.length - 1) / 2)] ?? 0;
  const longest = Math.min(Math.max(usual * GAP_IN_USUAL_INTERVALS, SHORTEST_GAP), LONGEST_JOIN[metric]);
  const stretches: Point[][] = [];
  points.forEach(({ x, y }, index) => {
    if ((pauses[index] ?? 0) > longest) stretches.push([]);
    stretches.at(-1)?.push({ x, y });
  });
  return stretches;
}

function dailyAverages(points: readonly Point[], timeZone: string): Point[] {
  const days = groupBy(points, ({ x }) => Math.floor((x + zoneOffset(x, timeZone)) / DAY));
  return [...days.values()].map((day) => ({
    x: meanOf(day.map(({ x }) => x)) ?? 0,
    y: meanOf(day.map(({ y }) => y)) ?? 0,
  }));
}

/** At each moment, what a new weight could be without an alert. There is no band where no weight is recent enough. */
function weightBands(judged: readonly Judged[], change: Range, xRange: Range): Band[] {
  const weights = judged.map(({ reading }) => ({ x: Date.parse(reading.takenAt), y: reading.value1 }));
  const turns = weights.flatMap(({ x }) => [x, x + WEIGHT_WINDOW]).filter((x) => x > xRange.low && x < xRange.high);
  const edges = [...new Set([xRange.low, ...turns, xRange.high])].sort((a, b) => a - b);
  const bands: Band[] = [];
  let [oldest, next] = [0, 0];
  edges.slice(1).forEach((to, index) => {
    const from = edges[index] ?? to;
    while ((weights[next]?.x ?? Infinity) <= from) next += 1;
    while ((weights[oldest]?.x ?? Infinity) + WEIGHT_WINDOW <= from) oldest += 1;
    const reference = extentOf(weights.slice(oldest, next).map(({ y }) => y));
    const [low, high] = [reference.high + change.low, reference.low + change.high];
    if (oldest === next || low > high) return;
    const last = bands.at(-1);
    if (last?.to === from && last.low === low && last.high === high) last.to = to;
    else bands.push({ from, to, low, high });
  });
  return bands;
}

export const extentOf = (values: readonly number[]): Range => ({
  low: values.reduce((least, value) => Math.min(least, value), Infinity),
  high: values.reduce((most, value) => Math.max(most, value), -Infinity),
});

const levelIn = (value: number, { low, high }: Range): Level =>
  value < low ? 'low' : value > high ? 'high' : 'inRange';

export function plotOf({ judged, metric, limits, period, timeZone, byTimeOfDay }: PlotRequest): Plot {
  const xRange = byTimeOfDay ? { low: 0, high: DAY } : { low: Date.parse(period.from), high: Date.parse(period.to) };
  const shown = judged
    .filter(({ reading }) => isWithin(reading.takenAt, period))
    .map(({ reading, level }) => {
      const x = byTimeOfDay ? minuteOfDay(reading.takenAt, timeZone) * MINUTE : Date.parse(reading.takenAt);
      return { x, y: reading.value1, level, reading };
    });
  const pressures = (limit: Range, value: 'value1' | 'value2'): Mark[] =>
    shown.map((mark) => {
      const y = mark.reading[value] ?? 0;
      return { ...mark, y, level: levelIn(y, limit) };
    });
  const series =
    metric === 'bp' ? [pressures(limits.systolic, 'value1'), pressures(limits.diastolic, 'value2')] : [shown];

  const fixedLimits = metric === 'bp' ? [limits.systolic, limits.diastolic] : [limits.glucose];
  const bands =
    metric === 'weight'
      ? weightBands(judged, limits.weight, xRange)
      : fixedLimits.map((limit) => ({ ...limit, from: xRange.low, to: xRange.high }));

  const averaged = !byTimeOfDay && shown.length > MOST_JOINED;
  const lines = (byTimeOfDay ? [] : series)
    .flatMap((points) => splitAtGaps(points, metric))
    .map((stretch) => (averaged ? dailyAverages(stretch, timeZone) : stretch))
    .filter((stretch) => stretch.length > 1);

  const marks = series.flat();
  const yRange = extentOf([...marks.map(({ y }) => y), ...bands.flatMap(({ low, high }) => [low, high])]);
  return { xRange, yRange, marks, lines, averaged, bands };
}
