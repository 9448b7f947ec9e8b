import { MAX_BATCH } from '../api/fields';
import { compareInstants } from '../time/instants';
import { dateIn } from '../time/zones';
import type { Evidence, Finding, Rule } from './finding';
import { ABSORBS, DAILY_KINDS, INSIGHT_KINDS, URGENCIES } from './kinds';
import { observe, type CareRecord, type Observations } from './observations';
import { dosesMissed, highsAfterMissedDoses } from './rules/doses';
import { fallNearLow, fallNearLowPressure } from './rules/falls';
import { highAverage, noRecentReading, sustainedHigh, variability, veryHigh } from './rules/glucose';
import { lateRechecks, lowNotRechecked, nearLows, repeatedLows, severeLow } from './rules/lows';
import { lowsAfterPoorMeals, poorIntake, poorMealToday } from './rules/meals';
import { pressureAverage, pressureLows } from './rules/pressure';
import { glucoseShift, pressureShift } from './rules/shifts';
import { highsAtOneTime, highsInOneContext, lowsAtOneTime } from './rules/timing';
import { weightChange, weightLoss } from './rules/weight';
import type { InsightMark } from './schema';

const RULES: Rule[] = [
  ...[lowNotRechecked, severeLow, repeatedLows, nearLows, lateRechecks],
  ...[noRecentReading, highAverage, sustainedHigh, veryHigh, variability],
  ...[lowsAtOneTime, highsAtOneTime, highsInOneContext],
  ...[poorMealToday, lowsAfterPoorMeals, poorIntake, dosesMissed, highsAfterMissedDoses],
  ...[glucoseShift, pressureShift, fallNearLow, fallNearLowPressure],
  ...[pressureAverage, pressureLows, weightChange, weightLoss],
];

export const CHECKS_FOR_PATTERNS = 10;

/** One step: a finding, with those of the same cause. */
export interface Insight extends Finding {
  merged: Finding[];
  done: InsightMark | null;
}

export interface Assessment {
  /** Most pressing first. */
  open: Insight[];
  /** Still true, but marked done and with no new evidence. */
  done: Insight[];
  glucoseReadings: number;
  /** Readings without their rechecks. */
  checks: number;
  lows: number;
}

const urgencyOrder = ({ urgency }: Finding): number => URGENCIES.indexOf(urgency);
const kindOrder = ({ kind }: Finding): number => INSIGHT_KINDS.indexOf(kind);
const byKind = (a: Finding, b: Finding): number => kindOrder(a) - kindOrder(b);
const byUrgency = (a: Finding, b: Finding): number => urgencyOrder(a) - urgencyOrder(b) || byKind(a, b);

export const partsOf = (insight: Insight): Finding[] => [insight, ...insight.merged];

/** Each record behind an insight once, newest first. */
export function evidenceOf(insight: Insight): Evidence[] {
  const records = partsOf(insight).flatMap(({ evidence }) => evidence);
  return [...new Map(records.map((record) => [record.key, record])).values()].sort((a, b) =>
    compareInstants(b.at, a.at),
  );
}

const renewing = ({ kind, evidence, renewedBy }: Finding): Evidence[] =>
  DAILY_KINDS.includes(kind)
    ? []
    : evidence.filter(({ type }) => renewedBy !== 'change' || type === 'change').slice(-MAX_BATCH);

/** What a mark must remember for the step to stay done. */
export const keysToRemember = (insight: Insight): string[] =>
  [
    ...new Set(
      partsOf(insight)
        .flatMap(renewing)
        .map(({ key }) => key),
    ),
  ].slice(0, MAX_BATCH);

/** Treating a low is first aid: the steps that had merged into it, such as telling the physician, are still owed. */
const covers = (mark: InsightMark, { kind }: Finding): boolean =>
  mark.kind === kind || (mark.kind !== 'low_not_rechecked' && mark.mergedKinds.includes(kind));

function markThatHolds(finding: Finding, { marks, today, timeZone }: Observations): InsightMark | null {
  const own = marks.filter((mark) => covers(mark, finding));
  const latest = own.at(-1);
  if (!latest) return null;
  if (DAILY_KINDS.includes(finding.kind)) return dateIn(latest.at, timeZone) >= today ? latest : null;
  const seen = new Set(own.flatMap((mark) => mark.seen));
  const evidence = renewing(finding);
  const unseen = evidence.filter(({ key }) => !seen.has(key)).length;
  return (finding.renewedBy === 'half' ? unseen < evidence.length / 2 : unseen === 0) ? latest : null;
}

function sharesEvidence(first: Finding, second: Finding): boolean {
  const keys = new Set(first.evidence.map(({ key }) => key));
  return second.evidence.some(({ key }) => keys.has(key));
}

function merge(insights: Insight[]): Insight[] {
  const leading: Insight[] = [];
  for (const insight of insights.sort(byKind)) {
    const lead = leading.find(
      (earlier) =>
        earlier.done === insight.done &&
        partsOf(earlier).some((part) => ABSORBS[part.kind]?.includes(insight.kind) && sharesEvidence(part, insight)),
    );
    if (!lead) leading.push(insight);
    else {
      lead.merged.push(insight);
      if (urgencyOrder(insight) < urgencyOrder(lead)) lead.urgency = insight.urgency;
    }
  }
  return leading.sort(byUrgency);
}

export function assess(record: CareRecord): Assessment {
  const observed = observe(record);
  const insights = merge(
    RULES.flatMap((rule) => rule(observed) ?? []).map((finding) => ({
      ...finding,
      merged: [],
      done: markThatHolds(finding, observed),
    })),
  );
  return {
    open: insights.filter(({ done }) => !done),
    done: insights.filter(({ done }) => done),
    glucoseReadings: observed.glucose.length,
    checks: observed.checks.length,
    lows: observed.lows.length,
  };
}
