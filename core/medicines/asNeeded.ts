import { after, DAY, elapsed, HOUR, type Instant } from '../time/instants';
import type { AsNeeded } from './schema';

export interface LimitsPassed {
  gap: boolean;
  maximum: boolean;
}

/** The limits that one more dose at `at` would pass. Marks arrive out of order, so later doses count too. */
export function limitsPassed(
  { minGapHours, maxPerDay }: AsNeeded,
  given: readonly Instant[],
  at: Instant,
): LimitsPassed {
  const offsets = [0, ...given.map((other) => elapsed(at, other))];
  const windowStarts = offsets.filter((offset) => offset <= 0 && offset > -DAY);
  const countFrom = (start: number): number =>
    offsets.filter((offset) => offset >= start && offset < start + DAY).length;
  return {
    gap: offsets.slice(1).some((offset) => Math.abs(offset) < minGapHours * HOUR),
    maximum: windowStarts.some((start) => countFrom(start) > maxPerDay),
  };
}

/** The first moment at which another dose passes neither limit; null when none was ever given. */
export function nextAllowedAt({ minGapHours, maxPerDay }: AsNeeded, given: readonly Instant[]): Instant | null {
  const latestFirst = [...given].sort().reverse();
  const [latest] = latestFirst;
  if (!latest) return null;
  const gapEnds = after(latest, minGapHours * HOUR);
  const oldestCounted = latestFirst[maxPerDay - 1];
  const windowEnds = oldestCounted ? after(oldestCounted, DAY) : gapEnds;
  return windowEnds > gapEnds ? windowEnds : gapEnds;
}
