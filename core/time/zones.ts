import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { DAY, MINUTE, toInstant, type Instant, type Period } from './instants';

dayjs.extend(utc);

/** `YYYY-MM-DD` on the facility's calendar. */
export type CalendarDate = string;
/** `HH:mm` on the facility's clock. */
export type WallTime = string;

interface Zone {
  format: Intl.DateTimeFormat;
  offsetAtUtcMidnight: Map<number, number>;
}

// dayjs's timezone plugin builds a formatter per call, far too slow for a chart, and reads the phone's own zone.
const zones = new Map<string, Zone>();

function zoneNamed(timeZone: string): Zone {
  let zone = zones.get(timeZone);
  if (!zone) {
    const numeric = 'numeric';
    const parts = { year: numeric, month: numeric, day: numeric, hour: numeric, minute: numeric } as const;
    const format = new Intl.DateTimeFormat('en-US', { ...parts, timeZone, hourCycle: 'h23' });
    zones.set(timeZone, (zone = { format, offsetAtUtcMidnight: new Map() }));
  }
  return zone;
}

function measureOffset({ format }: Zone, epochMs: number): number {
  const [month = 1, day, year = 0, hour = 0, minute] = (format.format(epochMs).match(/\d+/g) ?? []).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(epochMs / MINUTE) * MINUTE;
}

function offsetAtMidnight(zone: Zone, day: number): number {
  let offset = zone.offsetAtUtcMidnight.get(day);
  if (offset === undefined) zone.offsetAtUtcMidnight.set(day, (offset = measureOffset(zone, day * DAY)));
  return offset;
}

/** How far the zone's clocks are ahead of UTC at that moment, in milliseconds. */
export function zoneOffset(epochMs: number, timeZone: string): number {
  const zone = zoneNamed(timeZone);
  const day = Math.floor(epochMs / DAY);
  const opening = offsetAtMidnight(zone, day);
  return opening === offsetAtMidnight(zone, day + 1) ? opening : measureOffset(zone, epochMs);
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
}

function wallMs(instant: Instant, timeZone: string): number {
  const epochMs = Date.parse(instant);
  return epochMs + zoneOffset(epochMs, timeZone);
}

/** The facility's clock face at that moment, for formatting only. */
export const wallClock = (instant: Instant, timeZone: string): Dayjs => dayjs.utc(wallMs(instant, timeZone));

export const dateIn = (instant: Instant, timeZone: string): CalendarDate =>
  toInstant(wallMs(instant, timeZone)).slice(0, 10);

export const timeIn = (instant: Instant, timeZone: string): WallTime =>
  toInstant(wallMs(instant, timeZone)).slice(11, 16);

export const minuteOfDay = (instant: Instant, timeZone: string): number =>
  Math.floor((((wallMs(instant, timeZone) % DAY) + DAY) % DAY) / MINUTE);

/** A time that the clocks skip gives the first valid minute; one that they repeat gives its first occurrence. */
export function instantAt(date: CalendarDate, time: WallTime, timeZone: string): Instant {
  const wall = Date.parse(`${date}T${time}Z`);
  const offsets = [zoneOffset(wall - DAY, timeZone), zoneOffset(wall + DAY, timeZone)];
  let epochMs = wall - Math.max(...offsets);
  while (epochMs + zoneOffset(epochMs, timeZone) < wall) epochMs += MINUTE;
  return toInstant(epochMs);
}

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  toInstant(Date.parse(date) + days * DAY).slice(0, 10);

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

/** 0 is Sunday. */
export const weekdayOf = (date: CalendarDate): number => new Date(date).getUTCDay();

export const periodOfDays = (first: CalendarDate, days: number, timeZone: string): Period => ({
  from: instantAt(first, '00:00', timeZone),
  to: instantAt(addDays(first, days), '00:00', timeZone),
});

/** Each calendar date that the period touches. */
export function datesIn({ from, to }: Period, timeZone: string): CalendarDate[] {
  const last = dateIn(toInstant(Date.parse(to) - 1), timeZone);
  const dates: CalendarDate[] = [];
  for (let date = dateIn(from, timeZone); date <= last; date = addDays(date, 1)) dates.push(date);
  return dates;
}
