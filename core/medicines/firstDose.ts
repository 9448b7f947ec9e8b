import { after, before, DAY, elapsed, HOUR, isWithin, type Instant } from '../time/instants';
import { dateIn, periodOfDays } from '../time/zones';
import { MISSED_AFTER, timesGiven } from './doses';
import { timesWithin, type FacilityZones, type Timetable } from './dueTimes';
import type { DoseMark, Medication } from './schema';

/** Reaches the next dose of a weekly medicine. */
const LOOK_AHEAD = 8 * DAY;
/** Moving a daily dose by an hour or two needs no question; halving the gap does. */
const SHARE_OF_USUAL_GAP = 0.75;

/** The order being changed, and the patient's marks. */
export interface FormerOrder {
  order: Medication;
  marks: readonly DoseMark[];
}

const isMarked = (dueAt: Instant, former?: FormerOrder): boolean =>
  former?.marks.some((mark) => mark.seriesId === former.order.seriesId && mark.dueAt === dueAt && !mark.retractedAt) ??
  false;

/** The dose of the former order that a change at `now` would withdraw, since it is due and not yet missed. */
function waitingDose(facility: FacilityZones, now: Instant, former: FormerOrder): Instant | undefined {
  const { order } = former;
  const period = { from: before(now, MISSED_AFTER - 1), to: now };
  const dueTimes = timesWithin(period, facility)(order).filter((dueAt) => dueAt >= order.dueFrom);
  if (order.owedAt && isWithin(order.owedAt, period)) dueTimes.push(order.owedAt);
  return dueTimes.sort().findLast((dueAt) => !isMarked(dueAt, former));
}

/**
 * The dose that may still be owed: the former order's waiting one, or else the latest of today's times that has
 * passed. A mark for that time, or a dose given since, already answers for it.
 */
export function doseMaybeOwed(
  timetable: Timetable,
  facility: FacilityZones,
  now: Instant,
  former?: FormerOrder,
): Instant | null {
  const today = dateIn(now, facility.timeZone);
  const goesOnAtOnce = timetable.times.length > 0 && timetable.startDate <= today;
  const waiting = former && goesOnAtOnce ? waitingDose(facility, now, former) : undefined;
  if (waiting) return waiting;
  const { from } = periodOfDays(today, 1, facility.timeZone);
  const latest = timesWithin({ from, to: now }, facility)(timetable).at(-1);
  if (!latest || isMarked(latest, former)) return null;
  const given = former ? timesGiven(former.order.seriesId, former.marks) : [];
  return given.some(({ dueAt }) => isWithin(dueAt, { from: latest, to: now })) ? null : latest;
}

/** The changed order's first dose, when it follows the last one given much sooner than the former order allowed. */
export function hastenedDose(
  timetable: Timetable,
  facility: FacilityZones,
  now: Instant,
  former: FormerOrder,
): Instant | null {
  const [last] = timesGiven(former.order.seriesId, former.marks);
  if (!last) return null;
  const upcoming = (from: Instant, table: Timetable): Instant[] =>
    timesWithin({ from, to: after(from, LOOK_AHEAD) }, facility)(table);
  const first = upcoming(now, timetable).find((dueAt) => !isMarked(dueAt, former));
  const formerNext = upcoming(after(last.dueAt, 1), { ...former.order, endDate: null }).find(
    (dueAt) => dueAt >= former.order.dueFrom,
  );
  if (!first || first === formerNext) return null;
  const usualGap = formerNext ? elapsed(last.dueAt, formerNext) : (former.order.asNeeded?.minGapHours ?? 0) * HOUR;
  return elapsed(last.at, first) < usualGap * SHARE_OF_USUAL_GAP ? first : null;
}
