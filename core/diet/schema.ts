import type { Instant } from '../time/instants';
import type { CalendarDate } from '../time/zones';

export const SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Slot = (typeof SLOTS)[number];

export const PLAN_PERIODS = ['daily', 'weekly'] as const;
export const EATEN_PERCENTAGES = [0, 25, 50, 75, 100] as const;

export interface PlannedMeal {
  /** 0 is Sunday; a daily plan uses day 0. */
  day: number;
  slot: Slot;
  items: string;
  carbsG: number;
}

export interface DietPlan {
  id: string;
  facilityId: string;
  name: string;
  period: (typeof PLAN_PERIODS)[number];
  meals: PlannedMeal[];
  removedAt: Instant | null;
}

export interface DietAssignment {
  id: string;
  planId: string;
  patientId: string;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  enteredAt: Instant;
}

/** How much of a meal was eaten, with the meal as served. Of several for one meal, the latest `at` holds. */
export interface MealRecord {
  id: string;
  patientId: string;
  date: CalendarDate;
  slot: Slot;
  items: string;
  carbsG: number;
  eatenPct: (typeof EATEN_PERCENTAGES)[number];
  at: Instant;
  byStaff: string;
}

/** The record that holds for each meal. */
export function standingMealRecords(records: readonly MealRecord[]): MealRecord[] {
  const byMeal = new Map<string, MealRecord>();
  for (const record of records) {
    const meal = `${record.patientId} ${record.date} ${record.slot}`;
    if (record.at >= (byMeal.get(meal)?.at ?? '')) byMeal.set(meal, record);
  }
  return [...byMeal.values()];
}
