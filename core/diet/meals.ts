import { groupBy } from '../groupBy';
import { compareInstants } from '../time/instants';
import { weekdayOf, type CalendarDate } from '../time/zones';
import {
  SLOTS,
  standingMealRecords,
  type DietAssignment,
  type DietPlan,
  type MealRecord,
  type PlannedMeal,
  type Slot,
} from './schema';

/** Running on that date, or still to start. */
export const isOngoing = ({ startDate, endDate }: DietAssignment, date: CalendarDate): boolean =>
  endDate === null || (endDate >= date && endDate >= startDate);

/** The latest start first; of equal starts, the last entered. */
export const byPrecedence = (a: DietAssignment, b: DietAssignment): number =>
  compareInstants(b.startDate + b.enteredAt + b.id, a.startDate + a.enteredAt + a.id);

/** Which of one patient's assignments applies on the date. */
export function assignmentOn(
  assignments: readonly DietAssignment[],
  plans: readonly DietPlan[],
  date: CalendarDate,
): DietAssignment | undefined {
  return assignments
    .filter((it) => it.startDate <= date && isOngoing(it, date) && plans.some(({ id }) => id === it.planId))
    .sort(byPrecedence)
    .at(0);
}

/** The patients who are on the plan or are due to start it. One who has moved to a later plan is not among them. */
export function countOnPlan(
  planId: string,
  assignments: readonly DietAssignment[],
  plans: readonly DietPlan[],
  date: CalendarDate,
): number {
  const isOnPlan = (own: DietAssignment[]): boolean =>
    assignmentOn(own, plans, date)?.planId === planId ||
    own.some((it) => it.planId === planId && it.startDate > date && isOngoing(it, date));
  return [...groupBy(assignments, ({ patientId }) => patientId).values()].filter(isOnPlan).length;
}

export function plannedMeals(
  assignments: readonly DietAssignment[],
  plans: readonly DietPlan[],
  date: CalendarDate,
): PlannedMeal[] {
  const planId = assignmentOn(assignments, plans, date)?.planId;
  const plan = plans.find(({ id }) => id === planId);
  const day = plan?.period === 'weekly' ? weekdayOf(date) : 0;
  return SLOTS.flatMap((slot) => plan?.meals.find((meal) => meal.day === day && meal.slot === slot) ?? []);
}

export const totalCarbs = (meals: readonly { carbsG: number }[]): number =>
  meals.reduce((sum, meal) => sum + meal.carbsG, 0);

export interface Serving {
  slot: Slot;
  items: string;
  carbsG: number;
  record?: MealRecord;
}

/** A recorded meal stays as it was served, whatever the plan says now. The three main meals can be recorded with no plan. */
export function servingsOn(
  date: CalendarDate,
  planned: readonly PlannedMeal[],
  records: readonly MealRecord[],
): Serving[] {
  const recorded = standingMealRecords(records.filter((record) => record.date === date));
  return SLOTS.flatMap((slot) => {
    const record = recorded.find((it) => it.slot === slot);
    const meal = record ?? planned.find((it) => it.slot === slot);
    if (!meal && slot === 'snack') return [];
    return { slot, items: meal?.items ?? '', carbsG: meal?.carbsG ?? 0, record };
  });
}

/** Grams of carbohydrate. A meal with no record is unknown, which differs from uneaten. */
export interface Intake {
  planned: number;
  eaten: number;
  unrecorded: number;
}

export const intakeOf = (servings: readonly Serving[]): Intake => ({
  planned: totalCarbs(servings),
  eaten: Math.round(servings.reduce((sum, { carbsG, record }) => sum + (carbsG * (record?.eatenPct ?? 0)) / 100, 0)),
  unrecorded: totalCarbs(servings.filter(({ record }) => !record)),
});
