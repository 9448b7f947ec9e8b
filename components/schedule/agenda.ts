import type { Occurrence } from '../../core/events/occurrences';
import { groupBy } from '../../core/groupBy';
import { MISSED_AFTER, type Dose } from '../../core/medicines/doses';
import type { Patient } from '../../core/patients/schema';
import { fold } from '../../core/text/fold';
import { before, compareInstants, type Instant } from '../../core/time/instants';
import { dateIn, type CalendarDate } from '../../core/time/zones';

export const EARLIER = 'earlier';
/** More than this would push the present off the screen, so they then stay under the "Earlier" row's count. */
const MISSED_KEPT_IN_VIEW = 4;

export interface Tally {
  doses: number;
  marked: number;
  missed: number;
}

export type AgendaItem = { key: string } & (
  | { kind: 'earlier'; tally: Tally; events: number; open: boolean }
  | { kind: 'day'; date: CalendarDate }
  | { kind: 'slot'; dueAt: Instant; tally: Tally; open: boolean }
  | { kind: 'doses'; patient: Patient; doses: Dose[] }
  | { kind: 'event'; at: Instant; occurrence: Occurrence }
);

export interface AgendaInput {
  /** By due time. */
  doses: readonly Dose[];
  occurrences: readonly Occurrence[];
  /** In the order of a round. */
  patients: readonly Patient[];
  /** Where the agenda starts; an event that began before is listed there. */
  from: Instant;
  timeZone: string;
  /** A week lists its days, with each time slot closed. */
  span: 'day' | 'week';
  /** Given for today, whose past is then folded away. */
  now?: Instant;
  /** The keys of the rows that were opened or closed by hand. */
  toggled: readonly string[];
}

const tallyOf = (doses: readonly Dose[]): Tally => ({
  doses: doses.length,
  marked: doses.filter(({ mark }) => mark).length,
  missed: doses.filter(({ status }) => status === 'missed').length,
});

/** The rows of the Schedule tab: by time, and within a time by room, as a round is walked. */
export function agendaOf({
  doses,
  occurrences,
  patients,
  from,
  timeZone,
  span,
  now,
  toggled,
}: AgendaInput): AgendaItem[] {
  const cardsOf = (dueAt: Instant, shown: Dose[]): AgendaItem[] => {
    const byPatient = groupBy(shown, (dose) => dose.order.patientId);
    return patients.flatMap((patient) => {
      const own = byPatient.get(patient.id)?.sort((a, b) => (fold(a.order.name) < fold(b.order.name) ? -1 : 1));
      return own ? [{ kind: 'doses', key: `${dueAt} ${patient.id}`, patient, doses: own }] : [];
    });
  };

  const pastUpTo = now ? before(now, MISSED_AFTER) : '';
  const past = tallyOf(doses.filter(({ dueAt }) => dueAt <= pastUpTo));
  const pastEvents = occurrences.filter(({ end }) => end <= pastUpTo);
  const folded = !toggled.includes(EARLIER);
  const staysInView = ({ status }: Dose): boolean => status === 'missed' && past.missed <= MISSED_KEPT_IN_VIEW;

  const blocks: { at: Instant; items: AgendaItem[] }[] = [];
  for (const occurrence of occurrences) {
    if (folded && pastEvents.includes(occurrence)) continue;
    const { event, start } = occurrence;
    const at = start > from ? start : from;
    blocks.push({ at, items: [{ kind: 'event', key: `${start} ${event.id}`, at, occurrence }] });
  }
  for (const [dueAt, all] of groupBy(doses, (dose) =>
    dose.order.asNeeded ? `${dose.dueAt.slice(0, 16)}:00.000Z` : dose.dueAt,
  )) {
    const shown = folded && dueAt <= pastUpTo ? all.filter(staysInView) : all;
    if (!shown.length) continue;
    const open = (span === 'day') !== toggled.includes(dueAt);
    const slot: AgendaItem = { kind: 'slot', key: dueAt, dueAt, tally: tallyOf(all), open };
    blocks.push({ at: dueAt, items: open ? [slot, ...cardsOf(dueAt, shown)] : [slot] });
  }

  const items: AgendaItem[] = [];
  if (past.doses + pastEvents.length > 0) {
    items.push({ kind: 'earlier', key: EARLIER, tally: past, events: pastEvents.length, open: !folded });
  }
  let day = span === 'day' ? dateIn(from, timeZone) : '';
  for (const block of blocks.sort((a, b) => compareInstants(a.at, b.at))) {
    const date = dateIn(block.at, timeZone);
    if (date !== day) items.push({ kind: 'day', key: (day = date), date });
    items.push(...block.items);
  }
  return items;
}
