import { breachesOf } from '../../vitals/limits';
import { meanOf } from '../../vitals/statistics';
import { formatReading } from '../../vitals/wording';
import { checksOf } from '../checks';
import { lowestOf, readingEvidence, todayIfCurrent, type Rule } from '../finding';
import { sayReading } from '../phrases';

const READINGS_FOR_AVERAGE = 3;
const REPEATED_LOWS = 2;

export const pressureAverage: Rule = ({ pressures, limits, now }) => {
  if (pressures.length < READINGS_FOR_AVERAGE) return null;
  const average = {
    metric: 'bp',
    value1: Math.round(meanOf(pressures.map(({ value1 }) => value1)) ?? 0),
    value2: Math.round(meanOf(pressures.map(({ value2 }) => value2 ?? 0)) ?? 0),
    beyondRange: null,
    takenAt: now,
  } as const;
  const breaches = breachesOf(average, limits);
  if (!breaches.length) return null;
  return {
    kind: 'pressure_average',
    urgency: 'review',
    evidence: readingEvidence(pressures),
    renewedBy: 'half',
    explain: (wording) =>
      wording.t('insights.evidence.pressureAverage', {
        readings: pressures.length,
        mean: formatReading(average, wording),
        low: `${limits.systolic.low}/${limits.diastolic.low}`,
        high: `${limits.systolic.high}/${limits.diastolic.high}`,
      }),
  };
};

export const pressureLows: Rule = ({ lowPressures, limits, timeZone, now }) => {
  const latest = lowPressures.at(-1);
  if (!latest || checksOf(lowPressures, limits, timeZone).length < REPEATED_LOWS) return null;
  return {
    kind: 'pressure_lows',
    urgency: todayIfCurrent(latest.takenAt, now),
    evidence: readingEvidence(lowPressures),
    explain: (wording) =>
      wording.t('insights.evidence.pressureLows', {
        lows: lowPressures.length,
        limit: `${limits.systolic.low}/${limits.diastolic.low}`,
        reading: sayReading(lowestOf(lowPressures), wording),
      }),
  };
};
