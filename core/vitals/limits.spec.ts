import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { START, stored } from '../../tests/support/vitals';
import { DAY } from '../time/instants';
import { breachesOf, DEFAULT_LIMITS, limitsEdit } from './limits';

const breaches = (reading, history: any[] = [], limits = DEFAULT_LIMITS) =>
  breachesOf(reading, limits, history).map(({ direction, urgent }) => (urgent ? `urgent ${direction}` : direction));

describe('glucose', () => {
  it.each([
    [53, ['urgent low']],
    [54, ['low']],
    [69, ['low']],
    [70, []],
    [180, []],
    [181, ['high']],
    [600, ['high']],
  ])('judges %i', (value, expected) => expect(breaches(stored('glucose', value))).toEqual(expected));

  it('treats HI, LO and under 54 as urgent whatever the limits', () => {
    const widest = { ...DEFAULT_LIMITS, glucose: { low: 20, high: 600 } };
    expect(breaches(stored('glucose', 53), [], widest)).toEqual(['urgent low']);
    expect(breaches(stored('glucose', 600, 0, { beyondRange: 'high' }), [], widest)).toEqual(['urgent high']);
    expect(breaches(stored('glucose', 20, 0, { beyondRange: 'low' }), [], widest)).toEqual(['urgent low']);
  });
});

it.each([
  [140, 90, []],
  [90, 60, []],
  [141, 80, ['high']],
  [120, 91, ['high']],
  [120, 59, ['low']],
  [150, 55, ['high', 'low']],
  [210, 115, ['high']],
  [211, 80, ['urgent high']],
  [160, 116, ['urgent high']],
  [89, 60, ['urgent low']],
])('judges a pressure of %i/%i', (systolic, value2, expected) => {
  expect(breaches(stored('bp', systolic, 0, { value2 }))).toEqual(expected);
});

describe('weight', () => {
  it('allows a change of exactly the limit, from any weight', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2300, max: 29000 }), (base) => {
        const after = (change) =>
          breaches(stored('weight', (base + change) / 100, DAY), [stored('weight', base / 100)]);
        expect([-201, -200, 200, 201].map(after)).toEqual([['low'], [], [], ['high']]);
      }),
    );
  });

  it('compares with each valid weight of the seven days before, and no other', () => {
    const weight = stored('weight', 73);
    expect(breaches(weight, [stored('weight', 70, -7 * DAY), stored('weight', 72, -DAY)])).toEqual(['high']);
    expect(breaches(weight, [stored('weight', 70, -7 * DAY - 1), stored('weight', 70, DAY)])).toEqual([]);
    expect(breaches(weight, [stored('weight', 70, -DAY, { retractedAt: START }), stored('glucose', 70, -DAY)])).toEqual(
      [],
    );
  });
});

it('needs each low limit below its high one', () => {
  const accepts = (low, high) => limitsEdit.safeParse({ glucose: { low, high } }).success;
  expect([accepts(99, 100), accepts(100, 100), accepts(101, 100)]).toEqual([true, false, false]);
});
