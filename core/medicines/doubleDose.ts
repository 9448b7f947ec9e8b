import { elapsed, HOUR } from '../time/instants';
import { limitsPassed } from './asNeeded';
import { timesGiven } from './doses';
import type { DoseMark, Medication } from './schema';

/** Two colleagues, one out of contact, may give the old order's dose and the changed order's. */
const ACROSS_A_CHANGE = HOUR;

/** Whether this mark repeats a dose, or passes an as-needed limit without a reason. */
export function isDoubleDose(mark: DoseMark, { asNeeded }: Medication, marks: readonly DoseMark[]): boolean {
  if (mark.status !== 'given' || mark.retractedAt) return false;
  const others = timesGiven(mark.seriesId, marks).filter(({ id }) => id !== mark.id);
  if (asNeeded) {
    const { gap, maximum } = limitsPassed(
      asNeeded,
      others.map(({ at }) => at),
      mark.at,
    );
    return (gap || maximum) && !mark.limitReason;
  }
  return others.some(
    (other) =>
      other.dueAt === mark.dueAt ||
      (other.medicationId !== mark.medicationId && Math.abs(elapsed(other.at, mark.at)) < ACROSS_A_CHANGE),
  );
}
