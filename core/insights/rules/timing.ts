import { groupBy } from '../../groupBy';
import type { Direction } from '../../vitals/schema';
import { chanceOfAtLeast, isTwiceAsCommon, type Contrast } from '../chance';
import { daysOf, readingsOf, type Check } from '../checks';
import { readingEvidence, type Finding, type Rule } from '../finding';
import type { Observations } from '../observations';
import { sayGlucose } from '../phrases';

const MIN_DAYS = 3;
/** The chance of a false finding that each rule accepts. A missed pattern of lows does the most harm. */
const FALSE_FINDING = { low: 0.03, high: 0.012, context: 0.012 };

const hoursFrom = (first: number, length: number): number[] =>
  Array.from({ length }, (_, index) => (first + index) % 24);

const HOURS = hoursFrom(0, 24);
const NIGHT = hoursFrom(22, 8);
const WINDOWS = [...[2, 3].flatMap((length) => HOURS.map((first) => hoursFrom(first, length))), NIGHT];
const MEAL_CONTEXTS = [['fasting'], ['pre-meal'], ['post-meal']] as const;

interface Gathering<Group> extends Contrast {
  group: Group;
  gathered: Check[];
  chance: number;
}

const countIn = <Key>(byKey: Map<Key, Check[]>, keys: readonly Key[]): number =>
  keys.reduce((count, key) => count + (byKey.get(key)?.length ?? 0), 0);

const hourOf = ({ hour }: Check): number => hour;

/**
 * The group of checks in which lows or highs gather most, and how likely that is by chance. Comparing with the
 * patient's other checks allows both for how often they are out of range and for when they are tested.
 */
function gathering<Key, Group extends readonly Key[]>(
  { checks, markedHigh }: Observations,
  direction: Direction,
  groups: readonly Group[],
  keyOf: (check: Check) => Key,
): Gathering<Group> | null {
  const out = checks.filter(({ low, reading }) => (direction === 'low' ? low : reading.value1 > markedHigh));
  if (out.length < MIN_DAYS) return null;
  const [outByKey, allByKey] = [groupBy(out, keyOf), groupBy(checks, keyOf)];
  let best: Gathering<Group> | null = null;
  for (const group of groups) {
    const hits = countIn(outByKey, group);
    if (hits < MIN_DAYS) continue;
    const exposed = countIn(allByKey, group);
    const contrast = { hits, exposed, otherHits: out.length - hits, others: checks.length - exposed };
    if (!isTwiceAsCommon(contrast)) continue;
    const gathered = out.filter((check) => group.includes(keyOf(check)));
    if (daysOf(gathered) < MIN_DAYS) continue;
    const chance = chanceOfAtLeast(hits, [{ trials: checks.length, exposed, outcomes: out.length }]);
    if (chance < (best?.chance ?? 1)) best = { ...contrast, group, gathered, chance };
  }
  return best;
}

/** How many separate times of day are tested often enough to show a pattern. Each is one more try for chance. */
function testingTimes(checks: readonly Check[]): number {
  const byHour = groupBy(checks, hourOf);
  let times = 0;
  for (let first = 0; first < HOURS.length; first++) {
    if (countIn(byHour, [first, first + 1]) < MIN_DAYS) continue;
    times++;
    first += 2;
  }
  return Math.max(times, 1);
}

const onTheHour = (hour: number): string => `${String(hour % 24).padStart(2, '0')}:00`;

function atOneTime(observed: Observations, direction: Direction): Finding | null {
  const { checks, markedHigh } = observed;
  const found = gathering(observed, direction, WINDOWS, hourOf);
  if (!found || found.chance * testingTimes(checks) > FALSE_FINDING[direction]) return null;
  const { group, gathered, ...contrast } = found;
  const tested = group.filter((hour) => checks.some((check) => check.hour === hour));
  const overnight = gathered.every(({ hour }) => NIGHT.includes(hour));
  return {
    kind: direction === 'high' ? 'highs_at_time' : overnight ? 'overnight_lows' : 'lows_at_time',
    urgency: direction === 'low' ? 'today' : 'review',
    evidence: readingEvidence(readingsOf(gathered)),
    renewedBy: direction === 'high' ? 'half' : undefined,
    explain: (wording) =>
      wording.t(`insights.evidence.atTime.${direction}`, {
        ...contrast,
        threshold: sayGlucose(markedHigh, wording),
        from: onTheHour(tested[0] ?? 0),
        to: onTheHour((tested.at(-1) ?? 0) + 1),
      }),
  };
}

export const lowsAtOneTime: Rule = (observed) => atOneTime(observed, 'low');

export const highsAtOneTime: Rule = (observed) => atOneTime(observed, 'high');

export const highsInOneContext: Rule = (observed) => {
  const found = gathering(observed, 'high', MEAL_CONTEXTS, ({ reading }) => reading.context);
  if (!found || found.chance * MEAL_CONTEXTS.length > FALSE_FINDING.context) return null;
  const { group, gathered, ...contrast } = found;
  return {
    kind: 'highs_in_context',
    urgency: 'review',
    evidence: readingEvidence(readingsOf(gathered)),
    renewedBy: 'half',
    explain: (wording) =>
      wording.t('insights.evidence.inContext', {
        ...contrast,
        threshold: sayGlucose(observed.markedHigh, wording),
        setting: wording.t(`insights.contexts.${group[0]}`),
      }),
  };
};
