import { describe, expect, it } from 'vitest';
import { check, on, order, reading, routine } from '../../../tests/support/insights';
import { DEFAULT_LIMITS } from '../../vitals/limits';
import { lateRechecks, lowNotRechecked, nearLows, repeatedLows, severeLow } from './lows';

const frail = { limits: { ...DEFAULT_LIMITS, glucose: { low: 100, high: 200 } } };

describe('a very low glucose', () => {
  it('is under 54, and not 54', () => {
    expect(check(severeLow, { reading: [reading(on(0, 8), 54)] })).toBeNull();
    expect(check(severeLow, { reading: [reading(on(0, 8), 53)] })).toMatchObject({
      urgency: 'now',
      sentence: 'One reading under 54 mg/dL: 53 mg/dL on 1 Mar at 08:00.',
    });
  });

  it('includes LO, and is for today once it is a day old', () => {
    const found = check(severeLow, { reading: [reading(on(-2), 20, { beyondRange: 'low' })] });
    expect(found).toMatchObject({ urgency: 'today', sentence: expect.stringContaining('LO on 27 Feb') });
  });
});

describe('repeated lows', () => {
  const lows = (value, ...days) => days.map((day) => reading(on(day, 15), value));

  it('need three within 14 days', () => {
    expect(check(repeatedLows, { reading: lows(69, -1, -5, -14) })).not.toBeNull();
    expect(check(repeatedLows, { reading: lows(69, -1, -5, -15) })).toBeNull();
    expect(check(repeatedLows, { reading: lows(70, -1, -5, -6) })).toBeNull();
  });

  it("go by the patient's own limit", () => {
    expect(check(repeatedLows, { reading: lows(95, -1, -2, -3), patient: frail }).sentence).toContain('under 100');
  });
});

describe('a low with no recheck', () => {
  const low = reading(on(0, 13), 62);

  it('stands until any later glucose reading', () => {
    expect(check(lowNotRechecked, { reading: [low] }).urgency).toBe('now');
    expect(check(lowNotRechecked, { reading: [low, reading(on(0, 13.3), 90)] })).toBeNull();
  });

  it('rests while the patient is away, and for a low that needs no treatment', () => {
    expect(check(lowNotRechecked, { reading: [low], patient: { away: true } })).toBeNull();
    expect(check(lowNotRechecked, { reading: [reading(on(0, 13), 70)], patient: frail })).toBeNull();
  });

  it('becomes a matter for review after a day', () => {
    const contents = { reading: [reading(on(-1, 13), 62)] };
    expect(check(lowNotRechecked, contents)).toBeNull();
    expect(check(lateRechecks, contents).urgency).toBe('review');
  });

  it('counts a recheck up to an hour later', () => {
    const recheckedAfter = (hours) => ({ reading: [reading(on(0, 8), 62), reading(on(0, 8 + hours), 100)] });
    expect(check(lateRechecks, recheckedAfter(1))).toBeNull();
    expect(check(lateRechecks, recheckedAfter(1.1))).not.toBeNull();
  });

  it('lets a single mild low of last week pass', () => {
    expect(check(lateRechecks, { reading: [reading(on(-6), 66)] })).toBeNull();
    expect(check(lateRechecks, { reading: [reading(on(-6), 66), reading(on(-5), 66)] })).not.toBeNull();
  });
});

describe('readings close to low', () => {
  const mornings = (value, days) => routine((day, hour) => (hour === 7 && day >= -days ? value : undefined));
  const taking = (name) => [order(name, ['08:00'])];

  it('need a quarter of the checks at 70 to 100', () => {
    expect(check(nearLows, { reading: mornings(100, 13), medications: taking('Glipizide') }).sentence).toBe(
      '13 of 52 checks were from 70 mg/dL to 100 mg/dL, on Glipizide.',
    );
    expect(check(nearLows, { reading: mornings(100, 12), medications: taking('Glipizide') })).toBeNull();
    expect(check(nearLows, { reading: mornings(101, 13), medications: taking('Glipizide') })).toBeNull();
  });

  it('matter only on a current medicine that causes lows', () => {
    const stopped = order('Lantus', ['21:00'], { stoppedAt: on(-1) });
    expect(check(nearLows, { reading: mornings(85, 13), medications: [...taking('Metformin'), stopped] })).toBeNull();
  });
});
