import { expect, it } from 'vitest';
import { meanOf } from '../../core/vitals/statistics';
import { PATTERNS, TEMPERAMENTS } from './resident';
import { findingsFor, percentWith } from './trial';

const seed = 2_000_000;
const temperaments = Object.keys(TEMPERAMENTS);

it.each(temperaments)('reports a pattern for fewer than 1 in 20 %s residents who have none', (temperament) => {
  expect(percentWith(PATTERNS, findingsFor({ seed, temperament }, 300))).toBeLessThan(5);
});

const found = (pattern, among, residents) =>
  percentWith(
    [pattern],
    among.flatMap((temperament) => findingsFor({ seed, temperament, pattern }, residents)),
  );

it.each(PATTERNS)('finds at least 9 in 10 planted %s in steady and typical residents', (pattern) => {
  expect(found(pattern, ['steady', 'typical'], 30)).toBeGreaterThanOrEqual(90);
});

it('finds at least 9 in 10 planted patterns over all temperaments', () => {
  expect(meanOf(PATTERNS.map((pattern) => found(pattern, temperaments, 20)))).toBeGreaterThanOrEqual(90);
});
