import { isSameMedicine } from '../drugs/medicine';
import { DAY, elapsed, HOUR, type Instant } from '../time/instants';
import type { DoseRecords } from './doses';
import type { DoseMark, Medication } from './schema';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const WEEK = 7 * DAY;
/** Two running orders of one medicine, such as a morning and an evening dose, keep timetables of their own. */
const BESIDE_ANOTHER_ORDER = HOUR;

/** The usual time between two doses of an order: that between their due times, within what its timetable has. */
function usualGap({ times, weekdays }: Medication, betweenDueTimes: number): number {
  const slots = (weekdays ?? EVERY_DAY).flatMap((day) =>
    times.map((time) => day * DAY + Date.parse(`1970-01-01T${time}Z`)),
  );
  const gaps = slots.map((slot, index) => (slots[index + 1] ?? (slots[0] ?? 0) + WEEK) - slot);
  return Math.max(Math.min(...gaps), Math.min(betweenDueTimes, Math.max(...gaps)));
}

export interface PlannedDose {
  order: Medication;
  /** Left out for a new as-needed dose. */
  dueAt?: Instant;
  at: Instant;
}

/**
 * Another dose of the same medicine that was given too near this one: a late one, one under an order since
 * stopped, or one under a second order. An as-needed order's own doses answer to its limits instead.
 */
export function closeDose(
  { order, at, dueAt = at }: PlannedDose,
  { orders, marks }: Pick<DoseRecords, 'orders' | 'marks'>,
): { mark: DoseMark; order: Medication } | null {
  const related = orders.filter((other) => other.seriesId === order.seriesId || isSameMedicine(other, order));
  const distanceOf = (mark: DoseMark): number => Math.abs(elapsed(mark.at, at));

  function tooCloseWithin(mark: DoseMark): number {
    const isOwn = mark.seriesId === order.seriesId;
    if (isOwn && (order.asNeeded || mark.dueAt === dueAt)) return 0;
    const runsBeside = !isOwn && related.some(({ seriesId, stoppedAt }) => seriesId === mark.seriesId && !stoppedAt);
    if (runsBeside) return BESIDE_ANOTHER_ORDER;
    return order.asNeeded
      ? order.asNeeded.minGapHours * HOUR
      : usualGap(order, Math.abs(elapsed(mark.dueAt, dueAt))) / 2;
  }

  const [nearest] = related
    .flatMap((other) => marks.filter((mark) => mark.medicationId === other.id).map((mark) => ({ mark, order: other })))
    .filter(({ mark }) => mark.status === 'given' && !mark.retractedAt && distanceOf(mark) < tooCloseWithin(mark))
    .sort((a, b) => distanceOf(a.mark) - distanceOf(b.mark));
  return nearest ?? null;
}
