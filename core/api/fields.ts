import { z } from 'zod';
import { before, SECOND, type Instant } from '../time/instants';
import { isTimeZone } from '../time/zones';
import { Refusal, reporting } from './refusal';

export const MAX_REQUEST_BYTES = 1024 * 1024;
export const MAX_BATCH = 1000;
export const MAX_NAME = 200;
export const MAX_NOTE = 2000;
const CLOCK_TOLERANCE = 60 * SECOND;

// PostgreSQL cannot store NUL.
const text = (max: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(max, { abort: true })
    .normalize()
    .refine((value) => !value.includes('\0'), reporting('invalid_character'));

const inUsableYears = (value: string): boolean => value >= '1900' && value < '3000';

export const id = z.guid().toLowerCase();
export const name = text(MAX_NAME).min(1);
export const nameOrBlank = text(MAX_NAME);
export const note = text(MAX_NOTE).min(1);
export const noteOrBlank = text(MAX_NOTE);
export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const calendarDate = z.iso.date().refine(inUsableYears, reporting('invalid_date'));
export const wallTime = z.iso.time({ precision: -1 });
export const timeZone = name.refine(isTimeZone, reporting('invalid_time_zone'));

export const instant = z
  .string()
  // ISO 8601 allows leaving out the seconds, and zod does not.
  .overwrite((value) => value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .check(z.iso.datetime({ offset: true, abort: true }))
  .refine(inUsableYears, reporting('invalid_instant'))
  .overwrite((value) => new Date(value).toISOString());

export const period = z
  .object({ from: instant, to: instant })
  .refine(({ from, to }) => from <= to, reporting('ends_before_start', 'to'));

export const cursor = text(MAX_NAME).optional();

export const noBody = z.object({});

export function refuseFuture(time: Instant, now: Instant, field: string): void {
  if (time > now && before(time, CLOCK_TOLERANCE) > now) throw new Refusal('in_the_future', { field });
}
