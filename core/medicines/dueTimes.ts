import { after, before, DAY, HOUR, isWithin, type Instant, type Period } from '../time/instants';
import { datesIn, instantAt, weekdayOf, type CalendarDate, type WallTime } from '../time/zones';
import type { Medication } from './schema';

/** A facility's zone and those it had before, oldest first. */
export interface FacilityZones {
  timeZone: string;
  formerZones?: readonly { timeZone: string; until: Instant }[];
}

export type Timetable = Pick<Medication, 'times' | 'weekdays' | 'startDate' | 'endDate'>;

/** A dose this close to a change of zone may already have been given, so it keeps its time. */
export const ZONE_CHANGE_NOTICE = 2 * HOUR;

/** Each date and time falls due once, in the zone then in force. One that a change of zone jumps over follows it. */
function dueInstant(date: CalendarDate, time: WallTime, { timeZone, formerZones = [] }: FacilityZones): Instant {
  let earliest = '';
  const dueIn = (zone: string): Instant => {
    const dueAt = instantAt(date, time, zone);
    return dueAt > earliest ? dueAt : earliest;
  };
  for (const former of formerZones) {
    const dueAt = dueIn(former.timeZone);
    earliest = after(former.until, ZONE_CHANGE_NOTICE);
    if (dueAt < earliest) return dueAt;
  }
  return dueIn(timeZone);
}

export const runsOn = ({ startDate, endDate, weekdays }: Timetable, date: CalendarDate): boolean =>
  date >= startDate && (endDate === null || date <= endDate) && (weekdays?.includes(weekdayOf(date)) ?? true);

/** Gives the instants in the period that a timetable names. Orders share most times, so each is worked out once. */
export function timesWithin(period: Period, zones: FacilityZones): (timetable: Timetable) => Instant[] {
  const reach = zones.formerZones?.length ? 2 * DAY : HOUR;
  const days = datesIn({ from: before(period.from, reach), to: after(period.to, reach) }, zones.timeZone).map(
    (date) => ({ date, instants: new Map<WallTime, Instant>() }),
  );
  return (timetable) => {
    const found = new Set<Instant>();
    for (const { date, instants } of days) {
      if (!runsOn(timetable, date)) continue;
      for (const time of timetable.times) {
        let dueAt = instants.get(time);
        if (!dueAt) instants.set(time, (dueAt = dueInstant(date, time, zones)));
        if (isWithin(dueAt, period)) found.add(dueAt);
      }
    }
    return [...found].sort();
  };
}

/** Whether the order names this time, in any zone that a phone out of contact may still believe in. */
export function namesTime(order: Medication, dueAt: Instant, zones: FacilityZones): boolean {
  const believed = [zones, { timeZone: zones.timeZone }, ...(zones.formerZones ?? [])];
  const instant = { from: dueAt, to: after(dueAt, 1) };
  return dueAt === order.owedAt || believed.some((zone) => timesWithin(instant, zone)(order).length > 0);
}
