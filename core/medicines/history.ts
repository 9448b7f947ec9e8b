import type { Instant } from '../time/instants';
import { addDays, dateIn, periodOfDays, type CalendarDate } from '../time/zones';
import { listDoses, type Dose, type DoseRecords } from './doses';
import type { FacilityZones } from './dueTimes';
import type { DoseStatus } from './schema';

export const HISTORY_DAYS = 14;

export interface HistoryDay {
  date: CalendarDate;
  doses: Dose[];
  /** The status that most needs attention; null on a day with no dose. */
  status: DoseStatus | null;
}

const BY_CONCERN: DoseStatus[] = ['missed', 'refused', 'skipped', 'due', 'given'];

/** One medicine's last 14 days, across its changes, ending with the whole of today. */
export function historyOf(seriesId: string, records: DoseRecords, facility: FacilityZones, now: Instant): HistoryDay[] {
  const { timeZone } = facility;
  const first = addDays(dateIn(now, timeZone), 1 - HISTORY_DAYS);
  const orders = records.orders.filter((order) => order.seriesId === seriesId);
  const doses = listDoses({ ...records, orders }, periodOfDays(first, HISTORY_DAYS, timeZone), facility, now);
  const dates = doses.map((dose) => dateIn(dose.dueAt, timeZone));
  return Array.from({ length: HISTORY_DAYS }, (_, index) => {
    const date = addDays(first, index);
    const ofDay = doses.filter((_dose, position) => dates[position] === date);
    const status = BY_CONCERN.find((candidate) => ofDay.some((dose) => dose.status === candidate)) ?? null;
    return { date, doses: ofDay, status };
  });
}
