import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countOnPlan, intakeOf, plannedMeals, servingsOn } from './meals';
import { EATEN_PERCENTAGES, SLOTS } from './schema';

const lunch = (day, items, carbsG = 40) => ({ day, slot: 'lunch', items, carbsG });
const plans: any[] = [
  { id: 'daily', period: 'daily', meals: [lunch(0, 'Soup')] },
  { id: 'weekly', period: 'weekly', meals: [lunch(0, 'Roast'), lunch(1, 'Stew')] },
];
const assigned = (planId, startDate, endDate = null): any => ({
  id: planId,
  planId,
  startDate,
  endDate,
  enteredAt: '',
});
const itemsOn = (date, ...assignments) => plannedMeals(assignments, plans, date).map((meal) => meal.items);

it('counts day 0 as Sunday, and serves a daily plan every day', () => {
  expect(itemsOn('2030-01-06', assigned('weekly', '2030-01-01'))).toEqual(['Roast']);
  expect(itemsOn('2030-01-07', assigned('weekly', '2030-01-01'))).toEqual(['Stew']);
  expect(itemsOn('2030-01-07', assigned('daily', '2030-01-01'))).toEqual(['Soup']);
});

it('applies the latest start, up to and including its last day', () => {
  const both = [assigned('weekly', '2030-01-06', '2030-01-07'), assigned('daily', '2030-01-01')];
  const dates = ['2029-12-31', '2030-01-05', '2030-01-07', '2030-01-08'];
  expect(dates.map((date) => itemsOn(date, ...both))).toEqual([[], ['Soup'], ['Stew'], ['Soup']]);
});

it('counts a patient on a plan until a later one takes over', () => {
  const assignments = [
    { ...assigned('daily', '2030-01-01'), patientId: 'stays' },
    { ...assigned('daily', '2030-01-01'), patientId: 'moves' },
    { ...assigned('weekly', '2030-01-06'), patientId: 'moves' },
  ];
  const countsOn = (date) => plans.map(({ id }) => countOnPlan(id, assignments, plans, date));
  expect(countsOn('2030-01-05')).toEqual([2, 1]);
  expect(countsOn('2030-01-06')).toEqual([1, 1]);
});

it('keeps a recorded meal as served, and takes the latest record of it', () => {
  const record = (eatenPct, at): any => ({
    date: '2030-01-07',
    slot: 'lunch',
    items: 'Stew',
    carbsG: 60,
    eatenPct,
    at,
  });
  const servings = servingsOn('2030-01-07', [lunch(1, 'Salad', 10)] as any, [record(50, '2'), record(100, '1')]);
  expect(servings.map(({ items }) => items)).toEqual(['', 'Stew', '']);
  expect(intakeOf(servings)).toEqual({ planned: 60, eaten: 30, unrecorded: 0 });
});

it('never counts more as eaten or unknown than was planned', () => {
  const meal = { slot: fc.constantFrom(...SLOTS), carbsG: fc.nat(500) };
  const record = fc.record({
    ...meal,
    date: fc.constant('d'),
    at: fc.string(),
    eatenPct: fc.constantFrom(...EATEN_PERCENTAGES),
  });
  fc.assert(
    fc.property(fc.array(fc.record(meal)), fc.array(record), (meals: any, records: any) => {
      const { planned, eaten, unrecorded } = intakeOf(servingsOn('d', meals, records));
      expect(eaten + unrecorded).toBeLessThanOrEqual(planned);
    }),
  );
});
