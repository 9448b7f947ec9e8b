import { after, before, DAY, HOUR, MINUTE, type Instant } from '../time/instants';
import { instantAt, zoneOffset } from '../time/zones';
import { localTimeMs, toLocalTime, type LocalTime } from './packet';
import type { MeterRecord } from './records';

const CLOCK_TOLERANCE = 10 * MINUTE;
/** An earlier year is a clock that was never set. */
const EARLIEST_CREDIBLE = '2000';

/** What the meter's clock showed and when. `absent` is a meter that has no way to tell. */
export type MeterClock = { shows: LocalTime; at: Instant } | 'unreadable' | 'absent';

export interface SyncMoment {
  now: Instant;
  timeZone: string;
  /** When the meter was last read to its end. Every newer record was made since. */
  caughtUpAt: Instant | null;
}

export interface RecordTime {
  takenAt: Instant;
  timeUncertain: boolean;
}

export const localTimeAt = (instant: Instant, timeZone: string): LocalTime =>
  toLocalTime(Date.parse(instant) + zoneOffset(Date.parse(instant), timeZone));

const msBetween = (from: LocalTime, to: LocalTime): number => localTimeMs(to) - localTimeMs(from);

export const isRightTime = (time: LocalTime, at: Instant, timeZone: string): boolean =>
  Math.abs(msBetween(time, localTimeAt(at, timeZone))) <= CLOCK_TOLERANCE;

function atFaceValue(time: LocalTime, { now, timeZone }: SyncMoment): Instant {
  // In the hour that the clocks repeat, a test just taken belongs to the occurrence that is under way.
  const age = msBetween(time, localTimeAt(now, timeZone));
  const wholeSecond = `${now.slice(0, 19)}.000Z`;
  return age < HOUR ? before(wholeSecond, age) : instantAt(time.slice(0, 10), time.slice(11), timeZone);
}

const isFuture = (instant: Instant, now: Instant): boolean =>
  Date.parse(instant) > Date.parse(after(now, CLOCK_TOLERANCE));

/** A meter that cannot tell its clock is believed when its newest record falls where a new record should. */
function isClockRight(clock: MeterClock, records: readonly MeterRecord[], moment: SyncMoment): boolean {
  if (clock === 'unreadable') return false;
  if (clock !== 'absent') return isRightTime(clock.shows, clock.at, moment.timeZone);
  const newest = records.at(-1)?.localTime;
  if (!newest) return records.length === 0;
  const takenAt = atFaceValue(newest, moment);
  const earliest = before(moment.caughtUpAt ?? before(moment.now, DAY), CLOCK_TOLERANCE);
  return takenAt >= earliest && !isFuture(takenAt, moment.now);
}

/** When each record was made. None is later than the sync, and those capped there keep their order. */
export function timeRecords(
  records: readonly MeterRecord[],
  clock: MeterClock,
  moment: SyncMoment,
): { clockDoubted: boolean; timed: (MeterRecord & RecordTime)[] } {
  const clockDoubted = !isClockRight(clock, records, moment);
  const estimate = (time: LocalTime): Instant =>
    clockDoubted && typeof clock === 'object'
      ? before(clock.at, msBetween(time, clock.shows))
      : atFaceValue(time, moment);

  const timed = records.map((record, index) => {
    const cap = before(moment.now, records.length - 1 - index);
    const estimated = record.localTime && estimate(record.localTime);
    if (!estimated || estimated < EARLIEST_CREDIBLE || isFuture(estimated, moment.now)) {
      return { ...record, takenAt: cap, timeUncertain: true };
    }
    return { ...record, takenAt: estimated < cap ? estimated : cap, timeUncertain: clockDoubted || record.timeFault };
  });
  return { clockDoubted, timed };
}
