import { note } from '../../core/api/fields';
import { accept, Refusal } from '../../core/api/refusal';
import { carbsG } from '../../core/diet/calls';
import { SLOTS, type DietPlan, type PlannedMeal, type Slot } from '../../core/diet/schema';
import { readTypedNumber } from '../../core/text/typedNumber';

/** One day's meals as typed. */
export type DayDraft = Record<Slot, { items: string; carbs: string }>;

export interface PlanDraft {
  name: string;
  period: DietPlan['period'];
  /** Always seven, from Sunday. A daily plan uses the first. */
  days: DayDraft[];
}

export function draftOf(plan?: DietPlan): PlanDraft {
  const typed = (day: number, slot: Slot): DayDraft[Slot] => {
    const meal = plan?.meals.find((it) => it.day === day && it.slot === slot);
    return { items: meal?.items ?? '', carbs: meal ? `${meal.carbsG}` : '' };
  };
  const days = Array.from(
    { length: 7 },
    (_, day) => Object.fromEntries(SLOTS.map((slot) => [slot, typed(day, slot)])) as DayDraft,
  );
  return { name: plan?.name ?? '', period: plan?.period ?? 'daily', days };
}

const isBlank = ({ items, carbs }: DayDraft[Slot]): boolean => !items.trim() && !carbs.trim();

export const hasMeals = (day: DayDraft): boolean => !Object.values(day).every(isBlank);

const readCarbs = (typed: string, field: string): number => accept(carbsG, readTypedNumber(typed, field), field);

/** Refuses with the path of the draft's field. */
export function mealsOf({ period, days }: PlanDraft): PlannedMeal[] {
  const meals = days.slice(0, period === 'daily' ? 1 : 7).flatMap((draft, day) =>
    SLOTS.filter((slot) => !isBlank(draft[slot])).map((slot) => ({
      day,
      slot,
      items: accept(note, draft[slot].items, `days.${day}.${slot}.items`),
      carbsG: readCarbs(draft[slot].carbs, `days.${day}.${slot}.carbs`),
    })),
  );
  if (!meals.length) throw new Refusal('plan_has_no_meals');
  return meals;
}

/** Of what can be read so far; saving reports the rest. */
export const typedTotal = (day: DayDraft): number =>
  SLOTS.reduce(
    (sum, slot) => sum + (/^\s*\d+([.,]0?)?\s*$/.test(day[slot].carbs) ? readTypedNumber(day[slot].carbs, slot) : 0),
    0,
  );
