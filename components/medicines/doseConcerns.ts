import { capitalised } from '../../core/allergies/wording';
import { canCauseLows } from '../../core/drugs/medicine';
import type { Wording } from '../../core/languages/wording';
import { limitsPassed, nextAllowedAt } from '../../core/medicines/asNeeded';
import { closeDose, type PlannedDose } from '../../core/medicines/closeDose';
import type { DoseRecords } from '../../core/medicines/doses';
import { isCurrent, openConflicts } from '../../core/medicines/orders';
import type { DoseMark, Medication } from '../../core/medicines/schema';
import type { PatientRow } from '../../core/patients/schema';
import { elapsed, HOUR, type Instant } from '../../core/time/instants';
import { dateIn } from '../../core/time/zones';
import { breachesOf } from '../../core/vitals/limits';
import { isUntimed } from '../../core/vitals/schema';
import { formatAge, formatReading } from '../../core/vitals/wording';

/** An hour either side of the due time is the usual window for giving a dose. */
const EARLY = HOUR;

export interface Concern {
  tone: 'danger' | 'warning';
  message: string;
}

/** `at` is now, unless another time was typed. */
interface Situation extends PlannedDose {
  patient: PatientRow;
  records: DoseRecords;
  now: Instant;
}

/** Reasons to stop and think before giving. Each is shown on the sheet and asked about on "Given". */
export function concernsAbout({ patient, records, order, dueAt, at, now }: Situation, wording: Wording): Concern[] {
  const { t } = wording;
  const { latestGlucose: glucose, limits } = patient;
  const concerns: Concern[] = [];
  if (openConflicts(order).length > 0) concerns.push({ tone: 'danger', message: t('medicines.concerns.allergy') });
  if (glucose && canCauseLows(order) && breachesOf(glucose, limits).some(({ direction }) => direction === 'low')) {
    const values = { reading: formatReading(glucose, wording), age: formatAge(glucose, now, wording) };
    concerns.push({ tone: 'danger', message: t('medicines.concerns.lowGlucose', values) });
  } else if (glucose && canCauseLows(order) && isUntimed(glucose)) {
    concerns.push({ tone: 'warning', message: t('medicines.concerns.untimedGlucose') });
  }
  const close = closeDose({ order, dueAt, at }, records);
  if (close) {
    const values = { name: capitalised(close.order.name), moment: wording.moment(close.mark.at, now) };
    concerns.push({ tone: 'danger', message: t('medicines.concerns.close', values) });
  }
  if (!dueAt && order.startDate > dateIn(at, wording.facility.timeZone)) {
    concerns.push({
      tone: 'warning',
      message: t('medicines.concerns.notStarted', { date: wording.date(order.startDate) }),
    });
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
