import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { METRIC_UNITS, OTHER_UNITS, stored, wordingIn } from '../../tests/support/vitals';
import { DAY } from '../time/instants';
import { breachesOf, DEFAULT_LIMITS, limitsEdit } from './limits';
import { readTypedLimits, readTypedValues, splitPressure } from './typed';
import { toStored } from './units';
import { limitsAsTyped } from './wording';

const refusal = (code, field) => expect.objectContaining({ code, field });

describe('a typed reading', () => {
  const glucose = (value1, units: any = METRIC_UNITS) => readTypedValues('glucose', { value1, value2: '' }, units);

  it('takes a decimal comma and spaces', () => {
    expect(glucose('5,5', OTHER_UNITS)).toMatchObject({ value1: 5.5, unit: 'mmol/L' });
    expect(glucose(' 120 ')).toMatchObject({ value1: 120, unit: 'mg/dL' });
  });

  it('takes HI and LO in any case, for glucose only', () => {
    expect([glucose('HI'), glucose(' lo ')].map(({ beyondRange }) => beyondRange)).toEqual(['high', 'low']);
    expect(() => readTypedValues('weight', { value1: 'HI', value2: '' }, METRIC_UNITS)).toThrow('not_a_number');
  });

  it.each([
    ['', 'required'],
    ['12abc', 'not_a_number'],
    ['constructor', 'not_a_number'],
    ['1,200', 'ambiguous_number'],
    ['25,5', 'not_a_whole_number'],
  ])('refuses "%s" as %s', (typed, code) => expect(() => glucose(typed)).toThrow(refusal(code, 'value1')));

  it('splits a pressure at its one slash', () => {
    expect(['120/80', ' 120 / 80', '120/', '120', '120/80/60'].map(splitPressure)).toEqual([
      { value1: '120', value2: '80' },
      { value1: '120', value2: '80' },
      { value1: '120', value2: '' },
      null,
      null,
    ]);
  });
});

describe('typed limits', () => {
  const retype = (changes, units: any = METRIC_UNITS, current = DEFAULT_LIMITS) =>
    readTypedLimits({ ...limitsAsTyped(current, wordingIn(units)), ...changes }, current, units);

  it('never drift when saved untouched, in any unit or language', () => {
    const anyLimits = fc.record({
      low: fc.integer({ min: 20, max: 300 }),
      span: fc.integer({ min: 1, max: 300 }),
      loss: fc.integer({ min: 0, max: 5000 }),
      gain: fc.integer({ min: 1, max: 5000 }),
    });
    fc.assert(
      fc.property(
        anyLimits,
        fc.constantFrom(METRIC_UNITS, OTHER_UNITS),
        fc.constantFrom('en', 'es'),
        (drawn, units, language) => {
          const glucose = { low: drawn.low, high: drawn.low + drawn.span };
          const limits = { ...DEFAULT_LIMITS, glucose, weight: { low: -drawn.loss / 100, high: drawn.gain / 100 } };
          expect(readTypedLimits(limitsAsTyped(limits, wordingIn(units, language)), limits, units)).toEqual({});
        },
      ),
    );
  });

  it('keep the untouched end of a changed limit', () => {
    const current = { ...DEFAULT_LIMITS, glucose: { low: 71, high: 181 } };
    expect(retype({ glucose: { low: '3.9', high: '12' } }, OTHER_UNITS, current)).toEqual({
      glucose: { low: 71, high: 216 },
    });
  });

  it('take a weight loss with or without its minus, and to two decimals', () => {
    expect(retype({ weight: { low: '-1,5', high: '2.04' } })).toEqual({ weight: { low: -1.5, high: 2.04 } });
    expect(retype({ weight: { low: '1.5', high: '2' } })).toEqual({ weight: { low: -1.5, high: 2 } });
  });

  it('are refused beside their field, in the unit that was typed', () => {
    expect(() => retype({ glucose: { low: '180', high: '180' } })).toThrow(
      refusal('low_not_below_high', 'limits.glucose.low'),
    );
    expect(() => retype({ glucose: { low: '4', high: '180' } }, OTHER_UNITS)).toThrow(
      expect.objectContaining({ field: 'limits.glucose.high', values: { min: 1.1, max: 33.3, unit: 'mmol/L' } }),
    );
  });

  it('leave a change of exactly the limit in range, in pounds too', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2000, max: 4000 }), fc.integer({ min: 1, max: 1102 }), (base, limit) => {
        const changed = retype({ weight: { low: `${limit / 10}`, high: `${limit / 10}` } }, OTHER_UNITS);
        const limits = { ...DEFAULT_LIMITS, ...limitsEdit.parse(changed) };
        const weight = (tenths, offset) => stored('weight', toStored(tenths / 10, 'lb'), offset);
        const alerts = (change) => breachesOf(weight(base + change, DAY), limits, [weight(base, 0)]).length;
        expect([-limit - 1, -limit, limit, limit + 1].map(alerts)).toEqual([1, 0, 0, 1]);
      }),
      { numRuns: 500 },
    );
  });
});
