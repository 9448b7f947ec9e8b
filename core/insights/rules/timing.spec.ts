import { describe, expect, it } from 'vitest';
import { check, on, range, reading, routine } from '../../../tests/support/insights';
import { highsAtOneTime, highsInOneContext, lowsAtOneTime } from './timing';

const at = (atHour, value, days) => routine((day, hour) => (hour === atHour && day >= -days ? value : undefined));

describe('lows at one time of day', () => {
  it('are found once chance no longer explains them', () => {
    expect(check(lowsAtOneTime, { reading: at(11, 62, 3) })).toBeNull();
    expect(check(lowsAtOneTime, { reading: at(11, 62, 4) })).toMatchObject({
      kind: 'lows_at_time',
      sentence: 'From 11:00 to 12:00, 4 of 13 checks were low, against 0 of 39 at other times.',
    });
  });

  it('are no pattern in someone as often low at other times, or tested at no other', () => {
    expect(check(lowsAtOneTime, { reading: routine((day) => (day >= -5 ? 62 : undefined)) })).toBeNull();
    expect(check(lowsAtOneTime, { reading: range(-9, -1).map((day) => reading(on(day, 7), 62)) })).toBeNull();
  });

  it('count a low and its rechecks once', () => {
    const episodes = [-1, -2].flatMap((day) => [2, 2.25, 2.5, 2.75].map((hour) => reading(on(day, hour), 60)));
    expect(check(lowsAtOneTime, { reading: [...routine(), ...episodes] })).toBeNull();
  });

  const nights = (fields?) => [
    ...routine(),
    ...[on(-9, 23), on(-5, 2), on(-2, 4)].map((at) => reading(at, 60, fields)),
  ];

  it("are overnight across midnight, on the facility's clock", () => {
    expect(check(lowsAtOneTime, { reading: nights() }).kind).toBe('overnight_lows');
    expect(check(lowsAtOneTime, { reading: nights(), facility: { timeZone: 'Asia/Tokyo' } })).toBeNull();
  });

  it('are not read from a meter whose clock is wrong', () => {
    expect(check(lowsAtOneTime, { reading: nights({ timeUncertain: true }) })).toBeNull();
  });

  it('are read from a meter whose clock’s error was corrected', () => {
    expect(check(lowsAtOneTime, { reading: nights({ timeUncertain: true, timeCorrected: true }) })).not.toBeNull();
  });
});

describe('highs', () => {
  it('gather at one time of day', () => {
    expect(check(highsAtOneTime, { reading: at(21, 181, 3) })).toBeNull();
    expect(check(highsAtOneTime, { reading: at(21, 180, 8) })).toBeNull();
    expect(check(highsAtOneTime, { reading: at(21, 181, 4) }).sentence).toContain('4 of 13 checks were above 180');
  });

  it('stand out against the usual level of someone who is always high', () => {
    const always = routine((_, hour) => (hour === 7 ? 320 : 230));
    expect(check(highsAtOneTime, { reading: always }).sentence).toContain('13 of 13 checks were above 230 mg/dL');
  });

  it('go by the limit while no more than half of the checks are above it', () => {
    const twiceDaily = range(-10, -1).flatMap((day) => [
      reading(on(day, 7), 190 - 10 * day),
      reading(on(day, 17), 120),
    ]);
    expect(check(highsAtOneTime, { reading: twiceDaily }).sentence).toContain('10 of 10 checks were above 180');
    const mostly = [...twiceDaily, reading(on(0, 7), 300)];
    expect(check(highsAtOneTime, { reading: mostly }).sentence).toContain('8 of 11 checks were above 220');
  });

  it('gather in one context, at whatever time', () => {
    const afterMeals = (count) => ({
      reading: routine().map((one, index) =>
        index % 5 === 0 ? { ...one, context: 'post-meal', value1: index < 5 * count ? 230 : 150 } : one,
      ),
    });
    expect(check(highsInOneContext, afterMeals(2))).toBeNull();
    expect(check(highsInOneContext, afterMeals(6)).sentence).toContain('6 of 11 checks after a meal');
  });
});
