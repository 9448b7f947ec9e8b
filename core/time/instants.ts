/** A moment as `Date.toISOString` writes it. All are in UTC and of one width, so they sort as text. */
export type Instant = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (epochMs: number): Instant => new Date(epochMs).toISOString();

export const after = (instant: Instant, ms: number): Instant => toInstant(Date.parse(instant) + ms);

export const before = (instant: Instant, ms: number): Instant => after(instant, -ms);

export const elapsed = (from: Instant, to: Instant): number => Date.parse(to) - Date.parse(from);

export const compareInstants = (a: Instant, b: Instant): number => (a < b ? -1 : a > b ? 1 : 0);

/** Includes its start and excludes its end. */
export interface Period {
  from: Instant;
  to: Instant;
}

export const isWithin = (instant: Instant, { from, to }: Period): boolean => instant >= from && instant < to;
