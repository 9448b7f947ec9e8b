import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readTypedNumber } from './typedNumber';

it.each([
  ['12abc', 'not_a_number'],
  ['1 20', 'not_a_number'],
  ['1e2', 'not_a_number'],
  ['1,200', 'ambiguous_number'],
  ['1.200', 'ambiguous_number'],
  ['  ', 'required'],
])('refuses "%s" as %s', (typed, code) => {
  expect(() => readTypedNumber(typed, 'value1')).toThrow(expect.objectContaining({ code, field: 'value1' }));
});

it('reads a comma, a point and surrounding spaces alike', () => {
  fc.assert(
    fc.property(fc.nat(6000), fc.constantFrom(',', '.'), fc.constantFrom('', ' ', '\u00a0'), (tenths, mark, space) => {
      const typed = space + (tenths / 10).toFixed(1).replace('.', mark) + space;
      expect(readTypedNumber(typed, 'value1')).toBe(tenths / 10);
    }),
  );
});
