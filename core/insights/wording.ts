import type { Wording } from '../languages/wording';
import { keysToRemember, partsOf, type Insight } from './assess';
import type { WordedInsight } from './calls';

export function describeInsight(insight: Insight, wording: Wording): WordedInsight {
  const { kind, urgency, merged } = insight;
  return {
    kind,
    urgency,
    title: wording.t(`insights.kinds.${kind}.title`),
    step: wording.t(`insights.kinds.${kind}.step`),
    evidence: partsOf(insight).map(({ explain }) => explain(wording)),
    mergedKinds: merged.map((part) => part.kind),
    evidenceKeys: keysToRemember(insight),
  };
}
