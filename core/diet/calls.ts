import { z } from 'zod';
import { answers, defineCall, defineChange, defineCreate, defineList, type Page } from '../api/call';
import * as field from '../api/fields';
import { Refusal, reporting } from '../api/refusal';
import { dateIn } from '../time/zones';
import { EATEN_PERCENTAGES, PLAN_PERIODS, SLOTS, type DietPlan, type PlannedMeal } from './schema';

const MAX_CARBS_G = 500;
export const carbsG = z.number().min(0).max(MAX_CARBS_G).refine(Number.isInteger, reporting('whole_grams'));

const meals = z
  .array(z.object({ day: z.int().min(0).max(6), slot: z.enum(SLOTS), items: field.note, carbsG }))
  .max(7 * SLOTS.length)
  .refine((all) => new Set(all.map(({ day, slot }) => day + slot)).size === all.length, reporting('meal_listed_twice'));

const plan = z.object({ name: field.name, period: z.enum(PLAN_PERIODS), meals });

function refuseUnreachableMeals({ period, meals }: Pick<DietPlan, 'period' | 'meals'>): void {
  if (period === 'daily' && meals.some(({ day }) => day !== 0)) throw new Refusal('daily_plan_day', { field: 'meals' });
}

export const dietCalls = {
  listDietPlans: defineList('dietPlan', '/diet-plans', "The facility's plan library"),
  addDietPlan: defineCreate({
    creates: 'dietPlan',
    path: '/diet-plans',
    summary: 'Add a plan',
    body: plan.extend({ id: field.id }),
    build(input, { facility }) {
      refuseUnreachableMeals(input);
      return { ...input, facilityId: facility.id, removedAt: null };
    },
  }),
  editDietPlan: defineChange({
    subject: 'dietPlan',
    method: 'PATCH',
    path: '/diet-plans/:id',
    summary: 'Change a plan, for everyone who is on it',
    body: plan.partial(),
    apply(fields, current) {
      refuseUnreachableMeals({ ...current, ...fields });
      return fields;
    },
  }),
  removeDietPlan: defineChange({
    subject: 'dietPlan',
    method: 'DELETE',
    path: '/diet-plans/:id',
    summary: 'Take a plan out of the library and end its assignments',
    body: field.noBody,
    apply: (_, { removedAt }, { at }) => ({ removedAt: removedAt ?? at }),
  }),
  listDietAssignments: defineList('dietAssignment', '/diet-assignments', "The plans assigned to the caller's patients"),
  assignDietPlan: defineCreate({
    creates: 'dietAssignment',
    path: '/diet-assignments',
    summary: 'Put a patient on a plan from a date',
    body: z.object({ id: field.id, planId: field.id, patientId: field.id, startDate: field.calendarDate }),
    build(input, { at, linked }) {
      if (linked('dietPlan', input.planId).removedAt) throw new Refusal('plan_removed', { status: 409 });
      return { ...input, endDate: null, enteredAt: at };
    },
  }),
  endDietAssignment: defineChange({
    subject: 'dietAssignment',
    method: 'PATCH',
    path: '/diet-assignments/:id',
    summary: "Set an assignment's last day; one before its start cancels it",
    body: z.object({ endDate: field.calendarDate }),
    apply: (fields) => fields,
  }),
  listMeals: defineCall({
    method: 'GET',
    path: '/patients/:id/meals',
    summary: "A patient's planned meals on a date",
    access: 'staff',
    subject: 'patient',
    query: z.object({ date: field.calendarDate }),
    answer: answers<Page<PlannedMeal>>(),
  }),
  recordMeal: defineCreate({
    creates: 'mealRecord',
    path: '/meal-records',
    summary: 'Record how much of a meal was eaten, with the meal as served',
    acceptedLate: true,
    body: z.object({
      id: field.id,
      patientId: field.id,
      date: field.calendarDate,
      slot: z.enum(SLOTS),
      items: field.noteOrBlank,
      carbsG,
      eatenPct: z.literal(EATEN_PERCENTAGES),
    }),
    build(input, { at, now, staffId, facility }) {
      if (input.date > dateIn(now, facility.timeZone)) throw new Refusal('in_the_future', { field: 'date' });
      return { ...input, at, byStaff: staffId };
    },
  }),
};
