import { describe, expect, it } from 'vitest';
import { check, meal, on, order, reading, routine } from '../../../tests/support/insights';
import { lowsAfterPoorMeals, poorIntake, poorMealToday } from './meals';

describe('lows after poor meals', () => {
  const days = [-2, -6, -9];
  const lowAt = (atHour, onDays = days) =>
    routine((day, hour) => (hour === atHour && onDays.includes(day) ? 60 : undefined));
  const lunches = (eaten) => days.map((day) => meal(day, 'lunch', eaten));

  it('follow meals less than half eaten', () => {
    const found = check(lowsAfterPoorMeals, { reading: lowAt(16), mealRecord: lunches(25) });
    expect(found.sentence).toMatch(/^A low followed 3 of 3 meals less than half eaten, against 0 of/);
    expect(found.evidence.map(({ type }) => type).join()).toBe('meal,meal,meal,reading,reading,reading');
    expect(check(lowsAfterPoorMeals, { reading: lowAt(16), mealRecord: lunches(50) })).toBeNull();
  });

  it('reach the morning after a poor dinner', () => {
    const mealRecord = days.map((day) => meal(day - 1, 'dinner', 0));
    expect(check(lowsAfterPoorMeals, { reading: lowAt(7), mealRecord })).not.toBeNull();
  });

  it('are not lows before the meal, or lows that come as often after full meals', () => {
    expect(check(lowsAfterPoorMeals, { reading: lowAt(11), mealRecord: lunches(25) })).toBeNull();
    const mostDays = lowAt(16, [...days, -1, -3, -4, -7, -11]);
    expect(check(lowsAfterPoorMeals, { reading: mostDays, mealRecord: lunches(25) })).toBeNull();
  });
});

describe('a poor meal today', () => {
  const insulin = [order('Insulin glargine', ['21:00'])];
  const lunch = meal(0, 'lunch', 25);

  it('is under half of a main meal, on insulin or a sulfonylurea', () => {
    expect(check(poorMealToday, { medications: insulin, mealRecord: [lunch] })).toMatchObject({
      urgency: 'now',
      sentence: 'Lunch: 25% eaten, while on Insulin glargine.',
    });
    expect(
      check(poorMealToday, { medications: insulin, mealRecord: [meal(0, 'lunch', 50), meal(0, 'snack', 0)] }),
    ).toBeNull();
    expect(check(poorMealToday, { medications: [order('Metformin', ['08:00'])], mealRecord: [lunch] })).toBeNull();
  });

  it('eases once glucose is checked, and ends when the record is corrected', () => {
    const contents = { medications: insulin, mealRecord: [lunch] };
    expect(check(poorMealToday, { ...contents, reading: [reading(on(0, 13.5), 120)] }).urgency).toBe('today');
    const corrected = { ...meal(0, 'lunch', 75), at: on(0, 13.5) };
    expect(check(poorMealToday, { ...contents, mealRecord: [corrected, lunch] })).toBeNull();
  });

  it('includes last night’s dinner until breakfast', () => {
    const contents = { medications: insulin, mealRecord: [meal(-1, 'dinner', 0)] };
    expect(check(poorMealToday, { ...contents, now: on(0, 3) })).not.toBeNull();
    expect(check(poorMealToday, { ...contents, now: on(0, 8) })).toBeNull();
  });
});

it('finds three days on which less than half was eaten', () => {
  const eating = (days, dinner) => ({
    mealRecord: days.flatMap((day) => [meal(day, 'lunch', 25), meal(day, 'dinner', dinner)]),
  });
  expect(check(poorIntake, eating([-1, -3, -4], 50)).sentence).toContain('on 3 of 3 recorded days');
  expect(check(poorIntake, eating([-1, -3], 50))).toBeNull();
  expect(check(poorIntake, eating([-1, -3, -4], 75))).toBeNull();
});
