import { DAY, HOUR } from '../time/instants';
import { zoneOffset } from '../time/zones';
import { breachesOf, type Breach, type Limits } from '../vitals/limits';
import { isUntimed, type Direction, type Reading } from '../vitals/schema';

/** One occasion of measuring, on the facility's clock. */
export interface Check extends Record<Direction, boolean> {
  reading: Reading;
  epochMs: number;
  wallMs: number;
  /** Days since 1970. */
  day: number;
  hour: number;
}

const ONE_OCCASION = HOUR;

const leads = (direction: Direction, breaches: readonly Breach[]): boolean =>
  breaches.some((breach) => breach.direction === direction);

export const isPast = (direction: Direction, reading: Reading, limits: Limits): boolean =>
  leads(direction, breachesOf(reading, limits));

/**
 * Readings in time order, reduced to one per occasion, so that a low and its rechecks count once: the first low
 * if there is one, else the first reading. Those with no usable time are left out.
 */
export function checksOf(readings: readonly Reading[], limits: Limits, timeZone: string): Check[] {
  const checks: Check[] = [];
  for (const reading of readings) {
    if (isUntimed(reading)) continue;
    const epochMs = Date.parse(reading.takenAt);
    const breaches = breachesOf(reading, limits);
    const low = leads('low', breaches);
    const previous = checks.at(-1);
    if (previous && epochMs - previous.epochMs < ONE_OCCASION) {
      if (previous.low || !low) continue;
      checks.pop();
    }
    const wallMs = epochMs + zoneOffset(epochMs, timeZone);
    const day = Math.floor(wallMs / DAY);
    const hour = Math.floor((wallMs - day * DAY) / HOUR);
    checks.push({ reading, epochMs, wallMs, day, hour, low, high: leads('high', breaches) });
  }
  return checks;
}

const TOP_SHARE = 0.4;
const ROUND_FIGURE = 10;

/**
 * The glucose above which a check stands out for this patient: their limit, or where most checks are above that,
 * the level that only the top 40% pass. Otherwise no pattern could show in someone who is always high.
 */
export function standingOutAbove(checks: readonly Check[], limits: Limits): number {
  if (checks.filter(({ high }) => high).length <= checks.length / 2) return limits.glucose.high;
  const values = checks.map(({ reading }) => reading.value1).sort((a, b) => b - a);
  const usual = values[Math.floor(values.length * TOP_SHARE)] ?? 0;
  return Math.max(limits.glucose.high, Math.ceil(usual / ROUND_FIGURE) * ROUND_FIGURE);
}

const PART_OF_DAY_HOURS = 5;

/** 1 is the morning from 05:00, 2 midday, 3 the afternoon, and 0 the night from 20:00. */
export const partOfDay = ({ hour }: Check): number => Math.floor(hour / PART_OF_DAY_HOURS) % 4;

export const daysOf = (checks: readonly Check[]): number => new Set(checks.map(({ day }) => day)).size;

export const readingsOf = (checks: readonly Check[]): Reading[] => checks.map(({ reading }) => reading);
