import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { inMay } from '../../tests/support/medicines';
import { after, before, HOUR, MINUTE } from '../time/instants';
import { limitsPassed, nextAllowedAt } from './asNeeded';

const limits = { minGapHours: 4, maxPerDay: 3 };
const NEITHER = { gap: false, maximum: false };

describe('an as-needed dose', () => {
  it('may follow after exactly the gap, and no sooner', () => {
    expect(limitsPassed(limits, [inMay(6, '08:00')], inMay(6, '12:00'))).toEqual(NEITHER);
    expect(limitsPassed(limits, [inMay(6, '08:00')], inMay(6, '11:59')).gap).toBe(true);
  });

  it('counts the maximum over 24 hours, so midnight does not reset it', () => {
    const given = [inMay(6, '10:00'), inMay(6, '15:00'), inMay(6, '20:00')];
    expect(limitsPassed(limits, given, inMay(7, '01:00'))).toEqual({ gap: false, maximum: true });
    expect(limitsPassed(limits, given, inMay(7, '10:00'))).toEqual(NEITHER);
  });

  it('counts later doses that arrived first', () => {
    const given = [inMay(6, '10:00'), inMay(6, '15:00'), inMay(6, '20:00')];
    expect(limitsPassed(limits, given, inMay(6, '08:00'))).toEqual({ gap: true, maximum: true });
  });

  it('is allowed from the moment announced, and not a minute before', () => {
    const order = fc.record({
      minGapHours: fc.integer({ min: 1, max: 12 }),
      maxPerDay: fc.integer({ min: 1, max: 6 }),
    });
    fc.assert(
      fc.property(order, fc.array(fc.nat(10), { minLength: 1, maxLength: 12 }), (asNeeded, waits) => {
        const given = [inMay(1, '00:00')];
        for (const wait of waits) {
          const next = nextAllowedAt(asNeeded, given)!;
          expect(limitsPassed(asNeeded, given, next)).toEqual(NEITHER);
          expect(limitsPassed(asNeeded, given, before(next, MINUTE))).not.toEqual(NEITHER);
          given.push(after(next, wait * HOUR));
        }
      }),
    );
  });
});
