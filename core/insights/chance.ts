import { meanOf } from '../vitals/statistics';

/** Comparable trials, of which some were exposed to something and some had the outcome. */
export interface Stratum {
  trials: number;
  exposed: number;
  outcomes: number;
}

const logFactorials = [0];

function logFactorial(n: number): number {
  for (let next = logFactorials.length; next <= n; next++) {
    logFactorials.push((logFactorials[next - 1] ?? 0) + Math.log(next));
  }
  return logFactorials[n] ?? 0;
}

const logChoose = (n: number, k: number): number =>
  k < 0 || k > n ? -Infinity : logFactorial(n) - logFactorial(k) - logFactorial(n - k);

/** The chance of 0, 1, 2… exposed outcomes when the outcomes fall on the trials at random. */
const overlapChances = ({ trials, exposed, outcomes }: Stratum): number[] =>
  Array.from({ length: Math.min(exposed, outcomes) + 1 }, (_, overlap) =>
    Math.exp(
      logChoose(exposed, overlap) + logChoose(trials - exposed, outcomes - overlap) - logChoose(trials, outcomes),
    ),
  );

function convolve(left: readonly number[], right: readonly number[]): number[] {
  const sums = new Array<number>(left.length + right.length - 1).fill(0);
  left.forEach((a, i) => right.forEach((b, j) => (sums[i + j] = (sums[i + j] ?? 0) + a * b)));
  return sums;
}

/** The chance of at least that many exposed outcomes: Fisher's exact test, one-sided, summed over the strata. */
export const chanceOfAtLeast = (overlap: number, strata: readonly Stratum[]): number =>
  strata
    .map(overlapChances)
    .reduce(convolve, [1])
    .slice(overlap)
    .reduce((sum, chance) => sum + chance, 0);

export interface Trial {
  /** Only trials of one stratum are compared with each other. */
  stratum: string | number;
  exposed: boolean;
  outcome: boolean;
}

/** The counts that a sentence quotes: `hits` of `exposed`, against `otherHits` of `others`. */
export type Contrast = Record<'hits' | 'exposed' | 'otherHits' | 'others', number>;

export function compare(trials: readonly Trial[]): Contrast & { chance: number } {
  const strata = new Map<Trial['stratum'], Stratum>();
  const contrast = { hits: 0, exposed: 0, otherHits: 0, others: 0 };
  for (const { stratum, exposed, outcome } of trials) {
    const counted = strata.get(stratum) ?? { trials: 0, exposed: 0, outcomes: 0 };
    strata.set(stratum, counted);
    counted.trials++;
    counted.exposed += Number(exposed);
    counted.outcomes += Number(outcome);
    contrast[exposed ? 'exposed' : 'others']++;
    contrast[exposed ? 'hits' : 'otherHits'] += Number(outcome);
  }
  return { ...contrast, chance: chanceOfAtLeast(contrast.hits, [...strata.values()]) };
}

export const isTwiceAsCommon = ({ hits, exposed, otherHits, others }: Contrast): boolean =>
  others > 0 && hits * others >= 2 * otherHits * exposed;

/** Student's t: the difference of two means in standard errors. */
export function separation(first: readonly number[], second: readonly number[]): number {
  const [firstMean, secondMean] = [meanOf(first) ?? 0, meanOf(second) ?? 0];
  const squares = (values: readonly number[], mean: number): number =>
    values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  const variance = (squares(first, firstMean) + squares(second, secondMean)) / (first.length + second.length - 2);
  return Math.abs(secondMean - firstMean) / Math.sqrt(variance * (1 / first.length + 1 / second.length)) || 0;
}
