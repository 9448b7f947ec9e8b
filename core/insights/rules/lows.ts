import { DAY, elapsed, HOUR } from '../../time/instants';
import { SEVERE_LOW_GLUCOSE } from '../../vitals/limits';
import { isUntimed, type Reading } from '../../vitals/schema';
import { lowestOf, readingEvidence, todayIfCurrent, type Rule } from '../finding';
import { sayGlucose, sayMedicines, sayReading } from '../phrases';

const REPEATED_LOWS = 3;
const NEAR_LOW = { from: 70, to: 100, atLeast: 4, share: 0.25 };
const RECHECK_WITHIN = HOUR;

/** A patient's own limit can be 100, and a reading just under it needs no treatment. */
const needsTreating = (low: Reading): boolean => low.value1 < NEAR_LOW.from;

export const severeLow: Rule = ({ lows, now }) => {
  const severe = lows.filter(({ value1 }) => value1 < SEVERE_LOW_GLUCOSE);
  const latest = severe.at(-1);
  if (!latest) return null;
  return {
    kind: 'severe_low',
    urgency: elapsed(latest.takenAt, now) <= DAY ? 'now' : 'today',
    evidence: readingEvidence(severe),
    explain: (wording) =>
      wording.t('insights.evidence.severeLow', {
        count: severe.length,
        threshold: sayGlucose(SEVERE_LOW_GLUCOSE, wording),
        reading: sayReading(latest, wording),
      }),
  };
};

export const repeatedLows: Rule = ({ lows, limits }) => {
  if (lows.length < REPEATED_LOWS) return null;
  return {
    kind: 'repeated_lows',
    urgency: 'today',
    evidence: readingEvidence(lows),
    explain: (wording) =>
      wording.t('insights.evidence.repeatedLows', {
        lows: lows.length,
        limit: sayGlucose(Math.max(limits.glucose.low, SEVERE_LOW_GLUCOSE), wording),
        reading: sayReading(lowestOf(lows), wording),
      }),
  };
};

export const lowNotRechecked: Rule = ({ lows, latestGlucose, away, now }) => {
  const low = lows.at(-1);
  if (away || !low || low !== latestGlucose || !needsTreating(low) || elapsed(low.takenAt, now) > DAY) return null;
  return {
    kind: 'low_not_rechecked',
    urgency: 'now',
    evidence: readingEvidence([low]),
    explain: (wording) => wording.t('insights.evidence.lowNotRechecked', { reading: sayReading(low, wording) }),
  };
};

export const lateRechecks: Rule = ({ glucose, lows, now }) => {
  const unchecked = lows.filter((low) => {
    if (isUntimed(low) || !needsTreating(low)) return false;
    const next = glucose[glucose.indexOf(low) + 1];
    // For its first day, a low with nothing after it belongs to `lowNotRechecked`.
    return next ? elapsed(low.takenAt, next.takenAt) > RECHECK_WITHIN : elapsed(low.takenAt, now) > DAY;
  });
  const latest = unchecked.at(-1);
  if (!latest) return null;
  const longPast = todayIfCurrent(latest.takenAt, now) === 'review';
  if (unchecked.length === 1 && longPast && latest.value1 >= SEVERE_LOW_GLUCOSE) return null;
  return {
    kind: 'late_rechecks',
    urgency: 'review',
    evidence: readingEvidence(unchecked),
    explain: (wording) =>
      wording.t('insights.evidence.lateRechecks', { count: unchecked.length, reading: sayReading(latest, wording) }),
  };
};

export const nearLows: Rule = ({ checks, medicinesCausingLows }) => {
  const near = checks
    .filter(({ low }) => !low)
    .map(({ reading }) => reading)
    .filter(({ value1 }) => value1 >= NEAR_LOW.from && value1 <= NEAR_LOW.to);
  const often = near.length >= NEAR_LOW.atLeast && near.length >= NEAR_LOW.share * checks.length;
  if (!often || !medicinesCausingLows.length) return null;
  return {
    kind: 'near_lows',
    urgency: 'today',
    evidence: readingEvidence(near),
    renewedBy: 'half',
    explain: (wording) =>
      wording.t('insights.evidence.nearLows', {
        near: near.length,
        checks: checks.length,
        from: sayGlucose(NEAR_LOW.from, wording),
        to: sayGlucose(NEAR_LOW.to, wording),
        medicines: sayMedicines(medicinesCausingLows),
      }),
  };
};
