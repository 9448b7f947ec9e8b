import fc from 'fast-check';
import { expect, it } from 'vitest';
import { chanceOfAtLeast, separation } from './chance';

it("gives the exact chances of Fisher's tea tasting", () => {
  const cups = [{ trials: 8, exposed: 4, outcomes: 4 }];
  expect(chanceOfAtLeast(4, cups)).toBeCloseTo(1 / 70, 12);
  expect(chanceOfAtLeast(3, cups)).toBeCloseTo(17 / 70, 12);
  expect(chanceOfAtLeast(8, [...cups, ...cups])).toBeCloseTo(1 / 4900, 12);
});

it('spreads a total chance of one over any strata', () => {
  const stratum = fc
    .nat(300)
    .chain((trials) => fc.record({ trials: fc.constant(trials), exposed: fc.nat(trials), outcomes: fc.nat(trials) }));
  fc.assert(
    fc.property(fc.array(stratum, { maxLength: 4 }), (strata) => Math.abs(chanceOfAtLeast(0, strata) - 1) < 1e-9),
  );
});

it("measures separation as Student's t", () => {
  expect(separation([1, 2, 3], [4, 5, 6])).toBeCloseTo(3 / Math.sqrt(2 / 3));
  expect(separation([5, 5], [5, 5])).toBe(0);
});
