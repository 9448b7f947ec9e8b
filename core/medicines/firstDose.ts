import { after, DAY, elapsed, HOUR, type Instant } from '../time/instants';
import { dateIn, periodOfDays } from '../time/zones';
import { timesGiven } from './doses';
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

/** The latest of today's times that has passed, unless the former order's mark already answers for it. */
export function passedToday(
  timetable: Timetable,
  facility: FacilityZones,
  now: Instant,
  former?: FormerOrder,
): Instant | null {
  const { from } = periodOfDays(dateIn(now, facility.timeZone), 1, facility.timeZone);
  const latest = timesWithin({ from, to: now }, facility)(timetable).at(-1);
  return latest && !isMarked(latest, former) ? latest : null;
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
