import { canCauseLows } from '../../core/drugs/medicine';
import type { Wording } from '../../core/languages/wording';
import { limitsPassed, nextAllowedAt } from '../../core/medicines/asNeeded';
import { isCurrent, openConflicts } from '../../core/medicines/orders';
import type { DoseMark, Medication } from '../../core/medicines/schema';
import type { PatientRow } from '../../core/patients/schema';
import { elapsed, HOUR, type Instant } from '../../core/time/instants';
import { breachesOf } from '../../core/vitals/limits';
import { formatReading } from '../../core/vitals/wording';

/** An hour either side of the due time is the usual window for giving a dose. */
const EARLY = HOUR;

export interface Concern {
  tone: 'danger' | 'warning';
  message: string;
}

interface Situation {
  patient: PatientRow;
  order: Medication;
  dueAt?: Instant;
  /** When it was given, which is now unless another time was typed. */
  at: Instant;
  now: Instant;
}

/** Reasons to stop and think before giving. Each is shown on the sheet and asked about on "Given". */
export function concernsAbout({ patient, order, dueAt, at, now }: Situation, wording: Wording): Concern[] {
  const { t } = wording;
  const { latestGlucose: glucose, limits } = patient;
  const concerns: Concern[] = [];
  if (openConflicts(order).length > 0) concerns.push({ tone: 'danger', message: t('medicines.concerns.allergy') });
  if (glucose && canCauseLows(order) && breachesOf(glucose, limits).some(({ direction }) => direction === 'low')) {
    const values = { reading: formatReading(glucose, wording), age: wording.age(glucose.takenAt, now) };
    concerns.push({ tone: 'danger', message: t('medicines.concerns.lowGlucose', values) });
  }
  if (order.stoppedAt || (!dueAt && !isCurrent(order, now, wording.facility.timeZone))) {
    concerns.push({ tone: 'warning', message: t('medicines.concerns.stopped') });
  }
  if (dueAt && elapsed(at, dueAt) > EARLY) {
    concerns.push({ tone: 'warning', message: t('medicines.concerns.early', { moment: wording.moment(dueAt, now) }) });
  }
  return concerns;
}

/** In words, the limits of an as-needed order that a dose at `at` would pass; null when it passes none. */
export function describeLimitsPassed(
  { asNeeded }: Medication,
  given: readonly DoseMark[],
  at: Instant,
  wording: Wording,
): string | null {
  if (!asNeeded) return null;
  const { t } = wording;
  const times = given.map((mark) => mark.at);
  const { gap, maximum } = limitsPassed(asNeeded, times, at);
  const next = nextAllowedAt(asNeeded, times);
  if (!next || !(gap || maximum)) return null;
  return [
    gap && t('medicines.concerns.gap', { hours: wording.number(asNeeded.minGapHours) }),
    maximum && t('medicines.concerns.maximum', { maximum: asNeeded.maxPerDay }),
    t('medicines.concerns.nextAllowed', { moment: wording.moment(next, at) }),
  ]
    .filter(Boolean)
    .join(' ');
}
