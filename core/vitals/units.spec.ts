import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MEASURABLE } from './schema';
import { fromStored, shownBounds, toStored } from './units';

it('converts mmol/L by 18.0 to whole mg/dL', () => {
  expect([3.9, 5.5, 10].map((value) => toStored(value, 'mmol/L'))).toEqual([70, 99, 180]);
  expect([69, 70, 180, 181].map((value) => fromStored(value, 'mmol/L'))).toEqual([3.8, 3.9, 10, 10.1]);
});

it('converts pounds to kilograms', () => {
  expect(toStored(154.3, 'lb')).toBe(69.99);
  expect(fromStored(100, 'lb')).toBe(220.5);
});

it.each(['mmol/L', 'lb', 'kg'] as const)('shows every tenth typed in %s as it was typed', (unit) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 7000 }), (tenths) => {
      expect(fromStored(toStored(tenths / 10, unit), unit)).toBe(tenths / 10);
    }),
  );
});

it('names only bounds that would be accepted', () => {
  expect(shownBounds(MEASURABLE.glucose, 'mmol/L')).toEqual({ min: 1.1, max: 33.3 });
  expect(shownBounds(MEASURABLE.weight, 'lb')).toEqual({ min: 44.1, max: 661.3 });
});
