import { elapsed, HOUR, MINUTE } from '../../time/instants';
import { isUntimed, type Reading } from '../../vitals/schema';
import { formatReading } from '../../vitals/wording';
import { readingEvidence, type Evidence, type Finding, type Rule } from '../finding';
import type { Observations } from '../observations';
import { sayWhen } from '../phrases';

const NEAR = 2 * HOUR;

function fallNear(kind: Finding['kind'], lows: readonly Reading[], { falls }: Observations): Finding | null {
  const pairs = falls.flatMap((at) =>
    lows.filter((low) => !isUntimed(low) && Math.abs(elapsed(low.takenAt, at)) <= NEAR).map((low) => ({ at, low })),
  );
  const latest = pairs.at(-1);
  if (!latest) return null;
  const times = [...new Set(pairs.map(({ at }) => at))];
  return {
    kind,
    urgency: 'today',
    evidence: [
      ...times.map((at): Evidence => ({ type: 'fall', key: `fall ${at}`, at })),
      ...readingEvidence([...new Set(pairs.map(({ low }) => low))]),
    ],
    explain: (wording) =>
      wording.t('insights.evidence.fallNear', {
        when: sayWhen(latest.at, wording),
        minutes: Math.max(1, Math.ceil(Math.abs(elapsed(latest.low.takenAt, latest.at)) / MINUTE)),
        value: formatReading(latest.low, wording),
      }),
  };
}

export const fallNearLow: Rule = (observed) => fallNear('fall_near_low', observed.lows, observed);

export const fallNearLowPressure: Rule = (observed) =>
  fallNear('fall_near_low_pressure', observed.lowPressures, observed);
