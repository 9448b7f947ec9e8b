import { expect, it } from 'vitest';
import { PATTERNS, TEMPERAMENTS } from './resident';
import { findingsFor, percentWith } from './trial';

const seed = 2_000_000;
const temperaments = Object.keys(TEMPERAMENTS);

it.each(temperaments)('reports a pattern for fewer than 1 in 20 %s residents who have none', (temperament) => {
  expect(percentWith(PATTERNS, findingsFor({ seed, temperament }, 300))).toBeLessThan(5);
});

it('finds at least 90% of planted patterns', () => {
  const found = PATTERNS.map((pattern) =>
    percentWith(
      [pattern],
      temperaments.flatMap((temperament) => findingsFor({ seed, temperament, pattern }, 20)),
    ),
  );
  expect(found.reduce((sum, percent) => sum + percent) / found.length).toBeGreaterThanOrEqual(90);
  expect(Math.min(...found)).toBeGreaterThanOrEqual(80);
});
