import type { Wording } from '../languages/wording';
import { formatReading } from '../vitals/wording';
import { CHECKS_FOR_PATTERNS, keysToRemember, partsOf, type Assessment, type Insight } from './assess';
import type { WordedInsight } from './calls';
import type { Evidence, Finding } from './finding';

/** Highs at 07:00 and highs while fasting are usually the same readings, and one sentence is enough. */
export function tellingParts(insight: Insight): Finding[] {
  const told = new Set(insight.evidence.map(({ key }) => key));
  return partsOf(insight).filter(
    (part) => part === insight || part.kind !== 'highs_in_context' || part.evidence.some(({ key }) => !told.has(key)),
  );
}

export function describeInsight(insight: Insight, wording: Wording): WordedInsight {
  const { kind, urgency, merged } = insight;
  return {
    kind,
    urgency,
    title: wording.t(`insights.kinds.${kind}.title`),
    step: wording.t(`insights.kinds.${kind}.step`),
    evidence: tellingParts(insight).map(({ explain }) => explain(wording)),
    mergedKinds: merged.map((part) => part.kind),
    evidenceKeys: keysToRemember(insight),
  };
}

/** What to say beside the steps, or in their place: that there is too little to go on, or that nothing is wrong. */
export function describeState(
  { open, done, checks, glucoseReadings }: Assessment,
  { t }: Wording,
): { clear: boolean; title: string; detail: string } | null {
  if (checks < CHECKS_FOR_PATTERNS) {
    const detail = t('insights.tooLittle.detail', { needed: CHECKS_FOR_PATTERNS, checks });
    return { clear: false, title: t('insights.tooLittle.title'), detail };
  }
  if (open.length || done.length) return null;
  const detail = t('insights.allClear.detail', { readings: glucoseReadings });
  return { clear: true, title: t('insights.allClear.title'), detail };
}

export function describeEvidence(record: Evidence, wording: Wording): string {
  const { t } = wording;
  switch (record.type) {
    case 'reading':
      return formatReading(record.reading, wording);
    case 'meal':
      return t('insights.records.eaten', { meal: t(`diet.slot.${record.meal.slot}`), eaten: record.meal.eatenPct });
    case 'dose':
      return t(`insights.records.${record.status}`, { medicine: record.medication.name });
    case 'change':
      return t(`insights.changes.${record.change}`, { medicine: record.medication.name });
    case 'fall':
      return t('insights.records.fall');
  }
}
