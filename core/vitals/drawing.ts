import type { Band, Mark, Point } from './plot';
import type { Range } from './schema';
import type { Level } from './status';
import { roundTo } from './units';

/** From a plot's values to pixels. */
export type Projection = (point: Point) => Point;

export interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const along = (value: number, { low, high }: Range): number => (value - low) / (high - low);

export const projectionOf =
  (xRange: Range, yRange: Range, { left, right, top, bottom }: Frame): Projection =>
  ({ x, y }) => ({ x: left + along(x, xRange) * (right - left), y: bottom - along(y, yRange) * (bottom - top) });

const MOST_STEPS = 5;

/** Round values that enclose the range. */
export function ticksAround({ low, high }: Range): number[] {
  const rough = Math.max(high - low, 1) / MOST_STEPS;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10);
  const first = Math.floor(low / step);
  const count = Math.max(Math.ceil(high / step) - first, 1) + 1;
  return Array.from({ length: count }, (_, index) => roundTo((first + index) * step, 1));
}

const TRIANGLE = 1.3;

/** Out-of-range marks differ in shape as well as colour: they point up or down. */
function outline(level: Level, x: number, y: number, radius: number): string {
  if (level === 'inRange' || level === 'unjudged')
    return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  const half = roundTo(radius * TRIANGLE, 1);
  const rise = level === 'low' ? -half : half;
  return `M${x} ${y - rise}l${half} ${2 * rise}h${-2 * half}z`;
}

/**
 * One SVG path for all the marks of a level, since an element each is too slow for thousands.
 * Marks are merged only where they fall on the same pixel, so none is hidden.
 */
export function marksPath(marks: readonly Mark[], level: Level, project: Projection, radius: number): string {
  const drawn = new Map<string, string>();
  for (const mark of marks) {
    if (mark.level !== level) continue;
    const at = project(mark);
    const [x, y] = [Math.round(at.x), Math.round(at.y)];
    if (!drawn.has(`${x} ${y}`)) drawn.set(`${x} ${y}`, outline(level, x, y, radius));
  }
  return [...drawn.values()].join('');
}

/** The bands' areas, and their edges at each limit. */
export function bandPaths(bands: readonly Band[], project: Projection): Record<'area' | 'low' | 'high', string> {
  const paths = { area: '', low: '', high: '' };
  for (const { from, to, low, high } of bands) {
    const [start, end] = [project({ x: from, y: low }), project({ x: to, y: high })];
    paths.area += `M${start.x} ${start.y}H${end.x}V${end.y}H${start.x}z`;
    paths.low += `M${start.x} ${start.y}H${end.x}`;
    paths.high += `M${start.x} ${end.y}H${end.x}`;
  }
  return paths;
}

/** A finger aims at a time more than at a height. */
const HEIGHT_WEIGHT = 0.4;

export function nearestMark(marks: readonly Mark[], touch: Point, project: Projection): Mark | undefined {
  let nearest: Mark | undefined;
  let least = Infinity;
  for (const mark of marks) {
    const { x, y } = project(mark);
    const distance = Math.hypot(x - touch.x, (y - touch.y) * HEIGHT_WEIGHT);
    if (distance < least) [nearest, least] = [mark, distance];
  }
  return nearest;
}
