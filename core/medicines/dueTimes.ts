import { remembering } from '../remembering';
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

/** The dates that a period touches and, for each time of day, its instant on each of them if within the period. */
interface Calendar {
  dates: CalendarDate[];
  columns: Map<WallTime, (Instant | null)[]>;
}

const CALENDARS_KEPT = 20;

// Ranking and the sweep ask about one period for each patient in turn, and orders share most times.
const calendars = remembering<Calendar>(CALENDARS_KEPT);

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

const runsOn = ({ startDate, endDate, weekdays }: Timetable, date: CalendarDate): boolean =>
  date >= startDate && (endDate === null || date <= endDate) && (weekdays?.includes(weekdayOf(date)) ?? true);

/** Gives the instants in the period that a timetable names, in order. */
export function timesWithin(period: Period, zones: FacilityZones): (timetable: Timetable) => Instant[] {
  const { from, to } = period;
  const { timeZone, formerZones = [] } = zones;
  const { dates, columns } = calendars(JSON.stringify([from, to, timeZone, formerZones]), () => {
    const reach = formerZones.length ? 2 * DAY : HOUR;
    return { dates: datesIn({ from: before(from, reach), to: after(to, reach) }, timeZone), columns: new Map() };
  });
  function columnOf(time: WallTime): (Instant | null)[] {
    const column =
      columns.get(time) ??
      dates.map((date) => dueInstant(date, time, zones)).map((dueAt) => (isWithin(dueAt, period) ? dueAt : null));
    columns.set(time, column);
    return column;
  }
  return (timetable) => {
    const own = timetable.times.map(columnOf);
    const found: Instant[] = [];
    dates.forEach((date, day) => {
      if (!runsOn(timetable, date)) return;
      for (const column of own) {
        const dueAt = column[day];
        if (dueAt) found.push(dueAt);
      }
    });
    return found.sort().filter((dueAt, index) => dueAt !== found[index - 1]);
  };
}

/** Whether the order names this time, in any zone that a phone out of contact may still believe in. */
export function namesTime(order: Medication, dueAt: Instant, zones: FacilityZones): boolean {
  const believed = [zones, { timeZone: zones.timeZone }, ...(zones.formerZones ?? [])];
  const instant = { from: dueAt, to: after(dueAt, 1) };
  return dueAt === order.owedAt || believed.some((zone) => timesWithin(instant, zone)(order).length > 0);
}
