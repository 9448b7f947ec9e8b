import type { Direction } from '../../vitals/schema';
import { compare, isTwiceAsCommon, type Contrast } from '../chance';
import { daysOf, readingsOf, type Check } from '../checks';
import { readingEvidence, type Finding, type Rule } from '../finding';
import type { Observations } from '../observations';
import { sayGlucose } from '../phrases';

const MIN_DAYS = 3;
/** The chance of a false finding that each rule accepts, shared among the groups that it tries. */
const FALSE_FINDING = { low: 0.08, high: 0.03 };

const hoursFrom = (first: number, length: number): number[] =>
  Array.from({ length }, (_, index) => (first + index) % 24);

const NIGHT = hoursFrom(22, 8);
const WINDOWS = hoursFrom(0, 24).map((first) => hoursFrom(first, 3));
const MEAL_CONTEXTS = ['fasting', 'pre-meal', 'post-meal'] as const;

interface Gathering<Group> {
  group: Group;
  hits: Check[];
  contrast: Contrast & { chance: number };
}

/**
 * The group of checks in which lows or highs gather most, if chance does not explain it. Comparing with the
 * patient's other checks allows both for how often they are out of range and for when they are tested.
 */
function gathering<Group>(
  { checks, markedHigh }: Observations,
  direction: Direction,
  groups: readonly Group[],
  includes: (group: Group, check: Check) => boolean,
): Gathering<Group> | null {
  const isOut = ({ low, reading }: Check): boolean => (direction === 'low' ? low : reading.value1 > markedHigh);
  const outOfRange = checks.filter(isOut);
  let best: Gathering<Group> | null = null;
  for (const group of groups) {
    const hits = outOfRange.filter((check) => includes(group, check));
    if (daysOf(hits) < MIN_DAYS) continue;
    const contrast = compare(
      checks.map((check) => ({ stratum: 0, exposed: includes(group, check), outcome: isOut(check) })),
    );
    if (isTwiceAsCommon(contrast) && contrast.chance < (best?.contrast.chance ?? 1)) best = { group, hits, contrast };
  }
  return best && best.contrast.chance * groups.length <= FALSE_FINDING[direction] ? best : null;
}

/** The night, and each three hours in which this patient is tested. Every window tried weakens the test, so none lies within another. */
function testedWindows(checks: readonly Check[]): number[][] {
  const tested = new Set(checks.map(({ hour }) => hour));
  const whenTested = (hours: number[]): number[] => hours.filter((hour) => tested.has(hour));
  const kept: number[][] = [];
  const addsHours = (hours: number[]): boolean => !kept.some((other) => hours.every((hour) => other.includes(hour)));
  for (const hours of [...WINDOWS.map(whenTested).sort((a, b) => b.length - a.length), whenTested(NIGHT)]) {
    if (addsHours(hours)) kept.push(hours);
  }
  return kept;
}

const onTheHour = (hour: number): string => `${String(hour % 24).padStart(2, '0')}:00`;

function atOneTime(observed: Observations, direction: Direction): Finding | null {
  const found = gathering(observed, direction, testedWindows(observed.checks), (hours, { hour }) =>
    hours.includes(hour),
  );
  if (!found) return null;
  const { group: hours, hits, contrast } = found;
  const overnight = hits.every(({ hour }) => NIGHT.includes(hour));
  return {
    kind: direction === 'high' ? 'highs_at_time' : overnight ? 'overnight_lows' : 'lows_at_time',
    urgency: direction === 'low' ? 'today' : 'review',
    evidence: readingEvidence(readingsOf(hits)),
    renewedBy: direction === 'high' ? 'half' : undefined,
    explain: (wording) =>
      wording.t(`insights.evidence.atTime.${direction}`, {
        ...contrast,
        threshold: sayGlucose(observed.markedHigh, wording),
        from: onTheHour(hours[0] ?? 0),
        to: onTheHour((hours.at(-1) ?? 0) + 1),
      }),
  };
}

export const lowsAtOneTime: Rule = (observed) => atOneTime(observed, 'low');

export const highsAtOneTime: Rule = (observed) => atOneTime(observed, 'high');

export const highsInOneContext: Rule = (observed) => {
  const found = gathering(observed, 'high', MEAL_CONTEXTS, (context, { reading }) => reading.context === context);
  if (!found) return null;
  return {
    kind: 'highs_in_context',
    urgency: 'review',
    evidence: readingEvidence(readingsOf(found.hits)),
    renewedBy: 'half',
    explain: (wording) =>
      wording.t('insights.evidence.inContext', {
        ...found.contrast,
        threshold: sayGlucose(observed.markedHigh, wording),
        setting: wording.t(`insights.contexts.${found.group}`),
      }),
  };
};
