import type { MealRecord, Slot } from '../../diet/schema';
import { groupBy } from '../../groupBy';
import { DAY, HOUR, MINUTE } from '../../time/instants';
import { addDays, instantAt, minuteOfDay } from '../../time/zones';
import { compare, isTwiceAsCommon } from '../chance';
import { daysOf, readingsOf, type Check } from '../checks';
import { readingEvidence, todayIfCurrent, type Evidence, type Rule } from '../finding';
import { sayMedicines } from '../phrases';

const POOR_BELOW_PCT = 50;
const POOR_DAYS = 3;
const LOWS_AFTER_MEALS = { minDays: 2, falseFinding: 0.01 };

type MainMeal = Exclude<Slot, 'snack'>;

/** A meal is often charted hours after it was served, so the rules go by its usual time. */
const USUAL_HOUR: Record<MainMeal, number> = { breakfast: 8, lunch: 12, dinner: 17 };

const isPoor = ({ eatenPct }: MealRecord): boolean => eatenPct < POOR_BELOW_PCT;

const mealKey = (day: number, slot: Slot): string => `${day} ${slot}`;
const keyOf = ({ date, slot }: MealRecord): string => mealKey(Date.parse(date) / DAY, slot);

const mealEvidence = (meals: readonly MealRecord[], timeZone: string): Evidence[] =>
  meals.map((meal) => {
    const usualTime = `${String(USUAL_HOUR[meal.slot as MainMeal]).padStart(2, '0')}:00`;
    return { type: 'meal', key: keyOf(meal), at: instantAt(meal.date, usualTime, timeZone), meal };
  });

/** The last meal before a check. Meals run late, so one taken "before a meal" belongs to the earlier one for longer. */
function mealBefore({ wallMs, reading: { context } }: Check): { key: string; slot: MainMeal } {
  const slack = context === 'post-meal' ? 0 : context === 'fasting' || context === 'pre-meal' ? 150 : 60;
  const sinceBreakfast = wallMs - slack * MINUTE - USUAL_HOUR.breakfast * HOUR;
  const hour = (sinceBreakfast % DAY) / HOUR + USUAL_HOUR.breakfast;
  const slot = hour >= USUAL_HOUR.dinner ? 'dinner' : hour >= USUAL_HOUR.lunch ? 'lunch' : 'breakfast';
  return { key: mealKey(Math.floor(sinceBreakfast / DAY), slot), slot };
}

export const lowsAfterPoorMeals: Rule = ({ meals, checks, timeZone }) => {
  const poor = new Map(meals.filter(isPoor).map((meal) => [keyOf(meal), meal]));
  const lows = checks.filter((check) => check.low && poor.has(mealBefore(check).key));
  if (daysOf(lows) < LOWS_AFTER_MEALS.minDays) return null;

  const followed = new Map<string, { stratum: MainMeal; exposed: boolean; outcome: boolean }>();
  for (const check of checks) {
    const { key, slot } = mealBefore(check);
    followed.set(key, { stratum: slot, exposed: poor.has(key), outcome: check.low || !!followed.get(key)?.outcome });
  }
  const contrast = compare([...followed.values()]);
  if (contrast.chance > LOWS_AFTER_MEALS.falseFinding || !isTwiceAsCommon(contrast)) return null;
  const preceding = [...poor].filter(([key]) => followed.get(key)?.outcome).map(([, meal]) => meal);
  return {
    kind: 'lows_after_poor_meals',
    urgency: 'today',
    evidence: [...mealEvidence(preceding, timeZone), ...readingEvidence(readingsOf(lows))],
    explain: ({ t }) => t('insights.evidence.lowsAfterPoorMeals', { ...contrast }),
  };
};

export const poorMealToday: Rule = ({ meals, medicinesCausingLows, latestGlucose, away, now, today, timeZone }) => {
  if (away || !medicinesCausingLows.length) return null;
  // The night is when a poor dinner matters most, so it counts until breakfast.
  const lastNight = minuteOfDay(now, timeZone) < USUAL_HOUR.breakfast * 60 ? addDays(today, -1) : null;
  const poor = meals
    .filter(isPoor)
    .filter(({ date, slot }) => date === today || (date === lastNight && slot === 'dinner'));
  const latest = poor.at(-1);
  if (!latest) return null;
  return {
    kind: 'poor_meal_today',
    urgency: latestGlucose && latestGlucose.takenAt > latest.at ? 'today' : 'now',
    evidence: mealEvidence(poor, timeZone),
    explain: ({ t }) =>
      t('insights.evidence.poorMealToday', {
        meal: t(`diet.slot.${latest.slot}`),
        eaten: latest.eatenPct,
        medicines: sayMedicines(medicinesCausingLows),
      }),
  };
};

export const poorIntake: Rule = ({ meals, now, timeZone }) => {
  const days = groupBy(meals, ({ date }) => date);
  const poorDays = [...days.values()].filter(
    (day) => day.length > 1 && day.reduce((sum, { eatenPct }) => sum + eatenPct, 0) < POOR_BELOW_PCT * day.length,
  );
  if (poorDays.length < POOR_DAYS) return null;
  const evidence = mealEvidence(poorDays.flat(), timeZone);
  return {
    kind: 'poor_intake',
    urgency: todayIfCurrent(evidence.at(-1)?.at ?? now, now),
    evidence,
    explain: ({ t }) => t('insights.evidence.poorIntake', { poor: poorDays.length, days: days.size }),
  };
};
