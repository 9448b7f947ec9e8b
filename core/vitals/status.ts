import type { PatientRow } from '../patients/schema';
import { after, DAY, elapsed, MINUTE, type Instant } from '../time/instants';
import { breachesOf, referenceWeights, type Limits, type Measurement } from './limits';
import { counts, type Reading } from './schema';
import { roundTo, type Metric } from './units';

/** `mixed` is a pressure with one number above its limit and the other below; `unjudged`, a weight with none to compare. */
export type Level = 'low' | 'inRange' | 'high' | 'mixed' | 'unjudged';

export interface Status {
  level: Level;
  urgent: boolean;
}

/** Only weights need `history`. */
export function statusOf(measurement: Measurement, limits: Limits, history: readonly Reading[] = []): Status {
  const breaches = breachesOf(measurement, limits, history);
  const urgent = breaches.some((breach) => breach.urgent);
  const [first, second] = breaches;
  if (first) return { level: second ? 'mixed' : first.direction, urgent };
  const isUnjudged = measurement.metric === 'weight' && referenceWeights(measurement, history).length === 0;
  return { level: isUnjudged ? 'unjudged' : 'inRange', urgent };
}

const STALE_AFTER: Record<Metric, number> = { glucose: DAY, bp: 7 * DAY, weight: 31 * DAY };

/** Too old to say how the patient is now. */
export const isStale = ({ metric, takenAt }: Measurement, now: Instant): boolean =>
  elapsed(takenAt, now) > STALE_AFTER[metric];

export function latestOf(readings: readonly Reading[], metric: Metric): Reading | null {
  let latest: Reading | null = null;
  for (const reading of readings) {
    if (reading.metric === metric && counts(reading) && reading.takenAt > (latest?.takenAt ?? '')) latest = reading;
  }
  return latest;
}

export const RECHECK_AFTER = 15 * MINUTE;

/**
 * When glucose should be taken again, for as long as the latest one is low. Going away ends that, but a low
 * taken while marked away counts, since a patient can be back before anyone has said so.
 */
export function recheckDueAt({ latestGlucose, limits, away, absences }: PatientRow): Instant | null {
  if (!latestGlucose || statusOf(latestGlucose, limits).level !== 'low') return null;
  const hasLeftSince = away && absences.some(({ from }) => from > latestGlucose.takenAt);
  return hasLeftSince ? null : after(latestGlucose.takenAt, RECHECK_AFTER);
}

const LIKELY_SLIP_KG = 5;

/** The earlier weight from which this one is so far that a slip of the finger is likelier than the change. */
export function likelySlip(measurement: Measurement, history: readonly Reading[]): Reading | null {
  if (measurement.metric !== 'weight') return null;
  const earlier = history.filter(({ takenAt }) => takenAt <= measurement.takenAt);
  const last = latestOf(earlier, 'weight');
  return last && Math.abs(roundTo(measurement.value1 - last.value1, 2)) > LIKELY_SLIP_KG ? last : null;
}
