import { groupBy } from '../groupBy';
import { wasAbsent, type Patient } from '../patients/schema';
import { after, before, compareInstants, isWithin, MINUTE, type Instant, type Period } from '../time/instants';
import { timesWithin, type FacilityZones } from './dueTimes';
import { withChangesApplied } from './orders';
import type { DoseMark, DoseStatus, Medication } from './schema';

export const MISSED_AFTER = 60 * MINUTE;

/** Doses are never stored: they follow from orders and marks, and are identified by their order and due time. */
export interface Dose {
  order: Medication;
  dueAt: Instant;
  /** `due` also while its time is still to come. */
  status: DoseStatus;
  /** The mark that decides the status: the first "given", or else the latest. */
  mark: DoseMark | null;
}

/** Of one patient or of many. Orders of a patient who is not among `patients` are left out. */
export interface DoseRecords {
  patients: readonly Pick<Patient, 'id' | 'absences'>[];
  orders: readonly Medication[];
  marks: readonly DoseMark[];
}

export const doseKey = (medicationId: string, dueAt: Instant): string => `${medicationId}@${dueAt}`;

/** An owed dose is due from its entry, which a screen's clock may not have reached yet. */
export const isUpcoming = ({ order, dueAt, status }: Dose, now: Instant): boolean =>
  status === 'due' && dueAt > now && dueAt !== order.owedAt;

function outranks(mark: DoseMark, other: DoseMark): boolean {
  if ((mark.status === 'given') !== (other.status === 'given')) return mark.status === 'given';
  const earlier = (compareInstants(mark.at, other.at) || (mark.id < other.id ? -1 : 1)) < 0;
  return earlier === (mark.status === 'given');
}

function decidingMarks(marks: readonly DoseMark[]): Map<string, Map<Instant, DoseMark>> {
  const byOrder = new Map<string, Map<Instant, DoseMark>>();
  for (const mark of marks) {
    const byTime = byOrder.get(mark.medicationId) ?? new Map<Instant, DoseMark>();
    const other = byTime.get(mark.dueAt);
    if (!other || outranks(mark, other)) byOrder.set(mark.medicationId, byTime.set(mark.dueAt, mark));
  }
  return byOrder;
}

/**
 * Every dose of the period, by due time. A marked dose is always listed, whatever happened to its order since,
 * and it stands for the same time of a changed order. Stopping an order withdraws a dose that was still waiting.
 */
export function listDoses(records: DoseRecords, period: Period, facility: FacilityZones, now: Instant): Dose[] {
  const patients = new Map(records.patients.map((patient) => [patient.id, patient]));
  const marks = records.marks.filter((mark) => !mark.retractedAt && isWithin(mark.dueAt, period));
  const marksByOrder = decidingMarks(marks);
  const marksBySeries = groupBy(marks, ({ seriesId }) => seriesId);
  const timesOf = timesWithin(period, facility);
  const missedUpTo = before(now, MISSED_AFTER);
  const doses: Dose[] = [];

  for (const order of withChangesApplied(records.orders)) {
    const patient = patients.get(order.patientId);
    if (!patient) continue;
    const own = marksByOrder.get(order.id);
    own?.forEach((mark, dueAt) => doses.push({ order, dueAt, status: mark.status, mark }));

    const { owedAt, dueFrom, stoppedAt, seriesId } = order;
    const lastDueAt = stoppedAt && before(stoppedAt, MISSED_AFTER);
    const dueTimes = timesOf(order).filter((dueAt) => !own?.has(dueAt) && dueAt >= dueFrom && dueAt !== owedAt);
    if (owedAt && isWithin(owedAt, period)) dueTimes.push(owedAt);
    let markedInSeries: Set<Instant> | undefined;
    for (const dueAt of dueTimes) {
      if (lastDueAt && dueAt > lastDueAt) continue;
      markedInSeries ??= new Set(marksBySeries.get(seriesId)?.map((mark) => mark.dueAt));
      if (markedInSeries.has(dueAt) || wasAbsent(patient, dueAt)) continue;
      doses.push({ order, dueAt, status: dueAt <= missedUpTo ? 'missed' : 'due', mark: null });
    }
  }
  return doses.sort((a, b) => compareInstants(a.dueAt, b.dueAt));
}

/** That medicine's dose at that time, under whichever of its orders. */
export function doseAt(
  { seriesId }: Medication,
  dueAt: Instant,
  records: DoseRecords,
  facility: FacilityZones,
  now: Instant,
): Dose | undefined {
  const doses = listDoses(records, { from: dueAt, to: after(dueAt, 1) }, facility, now);
  return doses.find(({ order }) => order.seriesId === seriesId);
}

export interface ShareGiven extends Record<Exclude<DoseStatus, 'due'>, number> {
  total: number;
  /** Whole, and never rounded up to 100; null with nothing to count. */
  percent: number | null;
}

/** Counts scheduled doses whose outcome is known, so neither those still due nor as-needed ones. */
export function shareGiven(doses: readonly Dose[]): ShareGiven {
  const counts = { given: 0, skipped: 0, refused: 0, missed: 0, total: 0 };
  for (const { status, order } of doses) {
    if (status === 'due' || order.asNeeded) continue;
    counts[status] += 1;
    counts.total += 1;
  }
  const { given, total } = counts;
  const percent = total ? Math.min(Math.round((100 * given) / total), given < total ? 99 : 100) : null;
  return { ...counts, percent };
}

/** When each dose of this medicine was given, under this order or a former one, latest first. */
export const timesGiven = (seriesId: string, marks: readonly DoseMark[]): DoseMark[] =>
  marks
    .filter((mark) => mark.seriesId === seriesId && mark.status === 'given' && !mark.retractedAt)
    .sort((a, b) => compareInstants(b.at, a.at));
