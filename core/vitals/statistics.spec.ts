import fc from 'fast-check';
import { expect, it } from 'vitest';
import { summariseGlucose } from './statistics';

it('gives the mean, the sample deviation and their ratio', () => {
  expect(summariseGlucose([80, 100, 120])).toMatchObject({ count: 3, mean: 100, sd: 20, cvPct: 20 });
});

it('gives nothing where there are too few readings', () => {
  expect(summariseGlucose([])).toMatchObject({ count: 0, mean: null, below70Pct: null });
  expect(summariseGlucose([100])).toMatchObject({ mean: 100, sd: null, cvPct: null });
});

it('counts a value on a threshold as not beyond it', () => {
  expect(summariseGlucose([54, 70, 180, 250])).toMatchObject({
    below54Pct: 0,
    below70Pct: 25,
    in70To180Pct: 50,
    above180Pct: 25,
    above250Pct: 0,
  });
});

it('has shares that add up, and a deviation that a shift leaves alone', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 20, max: 600 }), { minLength: 2 }), (values) => {
      const { below70Pct, in70To180Pct, above180Pct, sd } = summariseGlucose(values);
      expect(below70Pct! + in70To180Pct! + above180Pct!).toBeCloseTo(100);
      expect(summariseGlucose(values.map((value) => value + 50)).sd).toBeCloseTo(sd!);
    }),
  );
});
