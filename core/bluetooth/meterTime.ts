import { after, before, DAY, elapsed, HOUR, MINUTE, type Instant } from '../time/instants';
import { instantAt, zoneOffset } from '../time/zones';
import { localTimeMs, toLocalTime, type LocalTime } from './packet';
import type { MeterRecord } from './records';

const CLOCK_TOLERANCE = 10 * MINUTE;
/** An earlier year is a clock that was never set. */
const EARLIEST_CREDIBLE = '2000';
/** Drift and a missed change to or from summer time. A larger error may have arisen after a record was made. */
const SMALL_ERROR = 2 * HOUR;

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
  timeCorrected: boolean;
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

/** What a record's own date says of its time; null when that cannot be right. */
function ownTime(
  { localTime, timeFault }: MeterRecord,
  clock: MeterClock,
  clockDoubted: boolean,
  moment: SyncMoment,
): RecordTime | null {
  if (!localTime) return null;
  const { now, caughtUpAt } = moment;
  const atFace = atFaceValue(localTime, moment);
  const isMoved = clockDoubted && typeof clock === 'object';
  const takenAt = isMoved ? before(clock.at, msBetween(localTime, clock.shows)) : atFace;
  const isTooEarly = caughtUpAt !== null && takenAt < before(caughtUpAt, CLOCK_TOLERANCE);
  if (takenAt < EARLIEST_CREDIBLE || isFuture(takenAt, now) || (clockDoubted && !isMoved && isTooEarly)) return null;
  const isCredible = Math.abs(elapsed(takenAt, atFace)) <= SMALL_ERROR || (caughtUpAt !== null && !isTooEarly);
  return {
    takenAt,
    timeUncertain: clockDoubted || timeFault,
    timeCorrected: isMoved && isCredible && !timeFault,
  };
}

/**
 * When each record was made. None is later than the sync, and an older test must not pass for the latest:
 * one with no usable date, or from before the clock was set back, goes just ahead of the next.
 */
export function timeRecords(
  records: readonly MeterRecord[],
  clock: MeterClock,
  moment: SyncMoment,
): { clockDoubted: boolean; timed: (MeterRecord & RecordTime)[] } {
  const clockDoubted = !isClockRight(clock, records, moment);
  let next = after(moment.now, 1);
  const newestFirst = [...records].reverse().map((record) => {
    const own = ownTime(record, clock, clockDoubted, moment);
    const latest = before(next, 1);
    const overlap = own ? elapsed(next, own.takenAt) : 0;
    let time: RecordTime = own ?? { takenAt: latest, timeUncertain: true, timeCorrected: false };
    // Past a day, it is as likely the next record that is wrong, and it must not drag every earlier one back.
    if (overlap > 0 && overlap <= DAY) {
      time = {
        ...time,
        takenAt: latest,
        ...(overlap > CLOCK_TOLERANCE && { timeUncertain: true, timeCorrected: false }),
      };
    }
    next = time.takenAt;
    return { ...record, ...time };
  });
  return { clockDoubted, timed: newestFirst.reverse() };
}
