import { DAY, elapsed, HOUR, type Instant } from '../time/instants';
import { breachesOf, type Breach, type Limits } from '../vitals/limits';
import { isUntimed, type Direction, type Reading } from '../vitals/schema';
import type { AlertDraft } from './schema';

const BACKLOG_AGE = DAY;
const ESCALATION_AGE = 4 * HOUR;

interface Finding {
  reading: Reading;
  breach: Breach;
}

function alertFor({ reading, breach }: Finding, now: Instant): AlertDraft {
  const { metric, value1, value2, beyondRange, takenAt, timeUncertain } = reading;
  return {
    kind: `vital_${breach.direction}`,
    urgent: breach.urgent,
    stale: !timeUncertain && elapsed(takenAt, now) > ESCALATION_AGE,
    sourceId: reading.id,
    facts: {
      about: 'reading',
      reading: { metric, value1, value2, beyondRange, takenAt },
      change: breach.change,
      timeUncertain,
    },
  };
}

function summaryOf(backlog: Finding[], direction: Direction, now: Instant): AlertDraft[] {
  const findings = backlog.filter(({ breach }) => breach.direction === direction);
  const times = findings.map(({ reading }) => reading.takenAt).sort();
  const [from, to] = [times[0], times.at(-1)];
  if (!from || !to) return [];
  // Only a record with an untrusted time can be both in the backlog and recent.
  const urgent = findings.some(({ reading, breach }) => breach.urgent && elapsed(reading.takenAt, now) <= BACKLOG_AGE);
  const facts = { about: 'backlog', count: findings.length, from, to } as const;
  return [{ kind: `vital_${direction}`, urgent, stale: true, sourceId: findings[0]?.reading.deviceId ?? null, facts }];
}

/**
 * The alerts for one patient's readings that arrive together, a meter's in the order it recorded them.
 * A meter's backlog gives one alert per kind. Of its records with an untrusted time, the last counts as fresh.
 */
export function alertsForReadings(
  readings: readonly Reading[],
  limits: Limits,
  weights: readonly Reading[],
  now: Instant,
): AlertDraft[] {
  const newestUncertain = readings.findLast(({ timeUncertain }) => timeUncertain);
  const inBacklog = ({ reading }: Finding): boolean =>
    reading.deviceId !== null &&
    reading !== newestUncertain &&
    (isUntimed(reading) || elapsed(reading.takenAt, now) > BACKLOG_AGE);

  const findings = readings.flatMap((reading) =>
    breachesOf(reading, limits, weights).map((breach) => ({ reading, breach })),
  );
  const backlog = findings.filter(inBacklog);
  return [
    ...summaryOf(backlog, 'low', now),
    ...summaryOf(backlog, 'high', now),
    ...findings.filter((finding) => !inBacklog(finding)).map((finding) => alertFor(finding, now)),
  ];
}
