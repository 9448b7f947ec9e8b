import { DAY, elapsed } from '../../time/instants';
import { breachesOf, referenceWeights } from '../../vitals/limits';
import { roundTo } from '../../vitals/units';
import { formatChange, formatReading } from '../../vitals/wording';
import { readingEvidence, type Rule } from '../finding';
import { sayDate } from '../phrases';

/** Each compares with the weight nearest to `days` earlier, among those `from` to `to` days earlier. */
const SIGNIFICANT_LOSSES = [
  { percent: 5, days: 30, from: 7, to: 45 },
  { percent: 10, days: 180, from: 45, to: 210 },
];

/** Many residents are weighed monthly, so a loss stands until their next weight is due. */
const LOSS_STANDS_FOR = 30 * DAY;

export const weightChange: Rule = ({ weights, limits, from }) => {
  for (const weight of weights.filter(({ takenAt }) => takenAt >= from).reverse()) {
    const [breach] = breachesOf(weight, limits, weights);
    if (!breach) continue;
    return {
      kind: 'weight_change',
      urgency: weight === weights.at(-1) ? 'today' : 'review',
      evidence: readingEvidence([...referenceWeights(weight, weights), weight]),
      explain: (wording) =>
        wording.t('insights.evidence.weightChange', {
          change: formatChange(breach.change ?? 0, 'weight', wording),
          weight: formatReading(weight, wording),
          date: sayDate(weight.takenAt, wording),
          limit: formatChange(limits.weight[breach.direction], 'weight', wording),
        }),
    };
  }
  return null;
};

export const weightLoss: Rule = ({ weights, now }) => {
  const latest = weights.at(-1);
  if (!latest || elapsed(latest.takenAt, now) > LOSS_STANDS_FOR) return null;
  const latestMs = Date.parse(latest.takenAt);
  const aged = weights.map((weight) => ({ weight, days: (latestMs - Date.parse(weight.takenAt)) / DAY }));
  for (const loss of SIGNIFICANT_LOSSES) {
    const [nearest] = aged
      .filter(({ days }) => days > loss.from && days <= loss.to)
      .sort((a, b) => Math.abs(a.days - loss.days) - Math.abs(b.days - loss.days));
    if (!nearest) continue;
    const { weight: earlier, days } = nearest;
    const percent = roundTo((100 * (earlier.value1 - latest.value1)) / earlier.value1, 2);
    if (percent < loss.percent) continue;
    return {
      kind: 'weight_loss',
      urgency: 'today',
      evidence: readingEvidence([earlier, latest]),
      explain: (wording) =>
        wording.t('insights.evidence.weightLoss', {
          percent: wording.number(percent, 1),
          days: Math.round(days),
          earlier: formatReading(earlier, wording),
          latest: formatReading(latest, wording),
        }),
    };
  }
  return null;
};
