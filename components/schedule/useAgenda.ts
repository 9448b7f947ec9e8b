import { useMemo } from 'react';
import { occurrencesIn } from '../../core/events/occurrences';
import { listDoses, MISSED_AFTER } from '../../core/medicines/doses';
import { byRoom, searchPatients } from '../../core/patients/roster';
import { fold } from '../../core/text/fold';
import { before, isWithin, type Instant } from '../../core/time/instants';
import { periodOfDays, type CalendarDate } from '../../core/time/zones';
import { useRecords } from '../../lib/cache';
import { useFacility } from '../../lib/session';
import type { AllCare } from '../medicines/useAllCare';
import { agendaOf, type AgendaInput, type AgendaItem } from './agenda';

export const DAYS_IN = { day: 1, week: 7 };
/** Just after midnight, last night's unmarked doses are still this shift's business. */
const CARRIED_OVER = 2 * MISSED_AFTER;

export interface AgendaView extends Pick<AgendaInput, 'span' | 'toggled'> {
  first: CalendarDate;
  search: string;
}

export function useAgenda({ records, unknownIds }: AllCare, view: AgendaView, now: Instant): AgendaItem[] {
  const facility = useFacility();
  const events = useRecords('event').data;
  const { first, span, search, toggled } = view;
  const { timeZone } = facility;

  const listed = useMemo(() => {
    const period = periodOfDays(first, DAYS_IN[span], timeZone);
    const isToday = span === 'day' && isWithin(now, period);
    const carriedFrom = before(now, CARRIED_OVER);
    const from = isToday && carriedFrom < period.from ? carriedFrom : period.from;
    const doses = listDoses(records, { from, to: period.to }, facility, now).filter(
      ({ dueAt, mark, status, order }) =>
        (dueAt >= period.from || !mark) && !(status === 'missed' && unknownIds.has(order.patientId)),
    );
    return { doses, occurrences: occurrencesIn(events, period, timeZone), from: period.from, isToday };
  }, [records, unknownIds, events, facility, timeZone, first, span, now]);

  return useMemo(() => {
    const { patients, orders } = records;
    const { doses, occurrences, from, isToday } = listed;
    const frame = { patients: [...patients].sort(byRoom), from, timeZone, span, toggled };
    const sought = fold(search);
    if (!sought) return agendaOf({ ...frame, doses, occurrences, now: isToday ? now : undefined });

    const matches = (text: string): boolean => fold(text).includes(sought);
    const patientIds = new Set(searchPatients(patients, search).map(({ id }) => id));
    const orderIds = new Set(
      orders.filter(({ name, patientId }) => patientIds.has(patientId) || matches(name)).map(({ id }) => id),
    );
    return agendaOf({
      ...frame,
      doses: doses.filter(({ order }) => orderIds.has(order.id)),
      occurrences: occurrences.filter(
        ({ event }) => matches(event.title) || event.patientIds.some((id) => patientIds.has(id)),
      ),
    });
  }, [records, listed, timeZone, span, toggled, search, now]);
}
