import { DAY, elapsed, HOUR, MINUTE } from '../../time/instants';
import { addDays, dateIn } from '../../time/zones';
import { isUntimed, type Reading } from '../../vitals/schema';
import { meanOf, READINGS_FOR_VARIABILITY, summariseGlucose } from '../../vitals/statistics';
import { highestOf, lowestOf, readingEvidence, todayIfCurrent, type Rule } from '../finding';
import { formatReading } from '../../vitals/wording';
import { sayDate, sayGlucose, sayReading } from '../phrases';

const LONGEST_GAP = 48 * HOUR;
const SUSTAINED_HIGH = 250;
const VERY_HIGH = 300;
/** A retest sooner than this only confirms the first reading. */
const RETEST = 30 * MINUTE;
const STEADY_CV_PCT = 36;

const valuesOf = (readings: readonly Reading[]): number[] => readings.map(({ value1 }) => value1);

export const noRecentReading: Rule = ({ latestGlucose, away, now }) => {
  if (away || (latestGlucose && elapsed(latestGlucose.takenAt, now) < LONGEST_GAP)) return null;
  return {
    kind: 'no_recent_reading',
    urgency: 'today',
    evidence: readingEvidence(latestGlucose ? [latestGlucose] : []),
    explain: (wording) =>
      latestGlucose
        ? wording.t('insights.evidence.noRecentReading', {
            days: Math.floor(elapsed(latestGlucose.takenAt, now) / DAY),
            reading: sayReading(latestGlucose, wording),
          })
        : wording.t('insights.evidence.noReadingYet'),
  };
};

export const highAverage: Rule = ({ glucose, limits }) => {
  const mean = meanOf(valuesOf(glucose));
  if (mean === null || mean <= limits.glucose.high) return null;
  return {
    kind: 'high_average',
    urgency: 'review',
    evidence: readingEvidence(glucose),
    explain: (wording) =>
      wording.t('insights.evidence.highAverage', {
        count: glucose.length,
        mean: sayGlucose(mean, wording),
        limit: sayGlucose(limits.glucose.high, wording),
      }),
  };
};

export const sustainedHigh: Rule = ({ highs, now }) => {
  const above = highs.filter((high) => high.value1 > SUSTAINED_HIGH && !isUntimed(high));
  const times = above.map(({ takenAt }) => Date.parse(takenAt));
  const hasPartner = (index: number, direction: 1 | -1): boolean => {
    const gapTo = (other: number): number => Math.abs((times[other] ?? Infinity) - (times[index] ?? 0));
    let other = index + direction;
    while (gapTo(other) < RETEST) other += direction;
    return gapTo(other) <= DAY;
  };
  const paired = above.filter((_, index) => hasPartner(index, -1) || hasPartner(index, 1));
  const latest = paired.at(-1);
  if (!latest) return null;
  return {
    kind: 'sustained_high',
    urgency: todayIfCurrent(latest.takenAt, now),
    evidence: readingEvidence(paired),
    explain: (wording) =>
      wording.t('insights.evidence.sustainedHigh', {
        threshold: sayGlucose(SUSTAINED_HIGH, wording),
        reading: sayReading(latest, wording),
      }),
  };
};

export const veryHigh: Rule = ({ highs, timeZone, now }) => {
  const above = highs
    .filter((high) => high.value1 > VERY_HIGH && !isUntimed(high))
    .map((reading) => ({ reading, date: dateIn(reading.takenAt, timeZone) }));
  const dates = new Set(above.map(({ date }) => date));
  const running = above
    .filter(({ date }) => dates.has(addDays(date, -1)) || dates.has(addDays(date, 1)))
    .map(({ reading }) => reading);
  const latest = running.at(-1);
  if (!latest) return null;
  return {
    kind: 'very_high',
    urgency: todayIfCurrent(latest.takenAt, now),
    evidence: readingEvidence(running),
    explain: (wording) =>
      wording.t('insights.evidence.veryHigh', {
        threshold: sayGlucose(VERY_HIGH, wording),
        date: sayDate(latest.takenAt, wording),
        highest: formatReading(highestOf(running), wording),
      }),
  };
};

export const variability: Rule = ({ glucose }) => {
  if (glucose.length < READINGS_FOR_VARIABILITY) return null;
  const { cvPct } = summariseGlucose(valuesOf(glucose));
  if (cvPct === null || cvPct <= STEADY_CV_PCT) return null;
  return {
    kind: 'variability',
    urgency: 'review',
    evidence: readingEvidence(glucose),
    renewedBy: 'half',
    explain: (wording) =>
      wording.t('insights.evidence.variability', {
        readings: glucose.length,
        lowest: formatReading(lowestOf(glucose), wording),
        highest: formatReading(highestOf(glucose), wording),
        variation: wording.number(cvPct, 1),
        goal: STEADY_CV_PCT,
      }),
  };
};
