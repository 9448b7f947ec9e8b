import type { MealRecord } from '../../core/diet/schema';
import type { InsightKind } from '../../core/insights/kinds';
import type { CareRecord } from '../../core/insights/observations';
import type { DoseMark } from '../../core/medicines/schema';
import { normalDraw, seededRandom } from '../../core/random';
import type { Reading, ReadingContext } from '../../core/vitals/schema';
import { careRecord, dateOn, doseMark, meal, NOW, on, order, reading } from './records';

export const PATTERNS = [
  'overnight_lows',
  'lows_at_time',
  'highs_at_time',
  'highs_in_context',
  'lows_after_poor_meals',
  'highs_after_missed_doses',
  'glucose_shift',
  'pressure_shift',
  'fall_near_low',
  'fall_near_low_pressure',
] as const satisfies readonly InsightKind[];
export type Pattern = (typeof PATTERNS)[number];

/** Glucose is log-normal around `median`. `daily` is the part of its spread that whole days share, and that carries over. */
export const TEMPERAMENTS = {
  steady: { median: [115, 150], spread: 0.14, daily: 0.06 },
  typical: { median: [125, 165], spread: 0.24, daily: 0.1 },
  noisy: { median: [110, 210], spread: 0.45, daily: 0.15 },
  erratic: { median: [115, 150], spread: 0.65, daily: 0 },
} as const;
export type Temperament = keyof typeof TEMPERAMENTS;

export interface Design {
  seed: number;
  temperament: Temperament;
  pattern?: Pattern;
  /** Half as many planted events, or half as large a shift. */
  faint?: boolean;
  days?: number;
}

type Round = [hour: number, context: ReadingContext];

const BEFORE_MEALS: Round[] = [
  [7.5, 'fasting'],
  [11.5, 'pre-meal'],
  [16.5, 'pre-meal'],
  [21, 'random'],
];
const AROUND_MEALS: Round[] = [
  [7.5, 'fasting'],
  [9.75, 'post-meal'],
  [16.5, 'pre-meal'],
  [19.5, 'post-meal'],
];
const TWICE_DAILY: Round[] = [
  [7.5, 'fasting'],
  [16.5, 'pre-meal'],
];
const MEALS = ['breakfast', 'lunch', 'dinner'] as const;
const CARRY_OVER = 0.5;

/**
 * A fictional resident. Everyone leaves some meals and misses some doses, and some have a change of medicine or a
 * fall, none of which touches their readings unless it is the planted pattern.
 */
export function simulateResident({ seed, temperament, pattern, faint, days = 28 }: Design): CareRecord {
  const random = seededRandom(seed);
  const between = (low: number, high: number): number => low + random() * (high - low);
  const whole = (low: number, high: number): number => Math.floor(between(low, high + 1));
  const normal = (): number => normalDraw(random);
  const someDays = (count: number): Set<number> => {
    const chosen = new Set<number>();
    while (chosen.size < (faint ? Math.floor(count / 2) : count)) chosen.add(whole(-13, -1));
    return chosen;
  };

  const { median: medians, spread, daily } = TEMPERAMENTS[temperament];
  const median = between(medians[0], medians[1]);
  const low = (): number => whole(48, 68);
  const high = (): number => Math.max(median, 130) + whole(70, 170);
  const usualRounds = [BEFORE_MEALS, AROUND_MEALS, TWICE_DAILY][whole(0, pattern ? 1 : 2)] ?? [];
  const rounds = pattern === 'highs_in_context' ? AROUND_MEALS : usualRounds;
  const chosenRound = whole(0, rounds.length - 1);
  const planted = someDays(pattern === 'highs_at_time' || pattern === 'highs_in_context' ? 11 : 6);
  const [poorMeals, missedDoses] = [between(0, 0.2), between(0, 0.12)];
  const changeDay = pattern?.endsWith('shift') ? whole(-10, -6) : random() < 0.4 ? whole(-13, -1) : null;
  const shift = (random() < 0.5 ? -1 : 1) * (faint ? 0.5 : 1);
  const fallDay = pattern?.startsWith('fall') || random() < 0.1 ? whole(-13, -1) : null;
  const fallHour = between(0, 24);

  const insulin = order('Insulin glargine', ['21:00']);
  const medications = [insulin, order('Metformin', ['08:00', '17:00']), order('Lisinopril', ['08:00'])];
  medications.push(order('Atorvastatin', ['21:00']));
  if (changeDay !== null) medications.push(order('Prednisone', ['08:00'], { startDate: dateOn(changeDay) }));

  const readings: Reading[] = [];
  const mealRecord: MealRecord[] = [];
  const marks: DoseMark[] = [];
  const measure = (day: number, hour: number, value: number, context: ReadingContext): void => {
    readings.push(reading(on(day, hour), Math.round(Math.min(600, Math.max(20, value))), { context }));
    if (value < 70 && random() < 0.7) readings.push(reading(on(day, hour + 0.3), whole(65, 110)));
  };
  const pressure = (day: number, hour: number, systolic: number): void => {
    const values = { metric: 'bp', value2: Math.round(systolic * 0.6) } as const;
    readings.push(reading(on(day, hour), Math.round(systolic), values));
  };

  let [drift, pressureDrift] = [normal(), normal()];
  for (let day = -days; day <= 0; day++) {
    const carry = (previous: number): number => CARRY_OVER * previous + Math.sqrt(1 - CARRY_OVER ** 2) * normal();
    [drift, pressureDrift] = [carry(drift), carry(pressureDrift)];
    const shifted = changeDay !== null && day > changeDay ? shift : 0;
    const usual = (): number =>
      median * Math.exp(daily * drift + spread * normal() + (pattern === 'glucose_shift' ? 0.45 * shifted : 0));
    const isPlanted = planted.has(day);
    const poorSlot = whole(0, 1);

    rounds.forEach(([hour, context], round) => {
      const planting: Partial<Record<Pattern, false | (() => number)>> = {
        lows_at_time: isPlanted && round === chosenRound && low,
        highs_at_time: isPlanted && round === chosenRound && high,
        highs_in_context: isPlanted && context === 'post-meal' && high,
        lows_after_poor_meals: isPlanted && round === poorSlot + 1 && low,
        highs_after_missed_doses: planted.has(day - 1) && round === 0 && high,
      };
      const plant = pattern && planting[pattern];
      if (plant || random() > 0.08) measure(day, hour + between(-0.5, 0.5), (plant || usual)(), context);
    });
    if (pattern === 'overnight_lows' && isPlanted) measure(day, between(1, 4), low(), 'random');
    else if (random() < 0.15) measure(day, between(0, 24), usual(), 'random');

    pressure(day, 9, 125 + 4 * pressureDrift + 9 * normal() + (pattern === 'pressure_shift' ? 28 * shifted : 0));
    if (day % 7 === 0) readings.push(reading(on(day, 10), Math.round(700 + 4 * normal()) / 10, { metric: 'weight' }));

    MEALS.forEach((slot, index) => {
      const poor = pattern === 'lows_after_poor_meals' ? isPlanted && index === poorSlot : false;
      const byChance = random() < (pattern === 'lows_after_poor_meals' ? poorMeals / 4 : poorMeals);
      mealRecord.push(meal(day, slot, poor || byChance ? 25 : random() < 0.5 ? 75 : 100));
    });
    for (const medication of medications) {
      for (const time of medication.times) {
        const isSubject = pattern === 'highs_after_missed_doses';
        const missed =
          (isSubject && medication === insulin && isPlanted) || random() < missedDoses / (isSubject ? 4 : 1);
        const dueAt = on(day, Number(time.slice(0, 2)));
        if (!missed && dueAt >= medication.dueFrom) marks.push(doseMark(medication, dueAt));
      }
    }
  }
  if (fallDay !== null && pattern === 'fall_near_low') measure(fallDay, fallHour + between(-1, 1), low(), 'random');
  if (fallDay !== null && pattern === 'fall_near_low_pressure') pressure(fallDay, fallHour + between(-1, 1), 84);

  return careRecord({
    medications,
    reading: readings.filter(({ takenAt }) => takenAt <= NOW),
    mealRecord: mealRecord.filter(({ at }) => at <= NOW),
    doseMark: marks.filter(({ at }) => at <= NOW),
    falls: fallDay === null ? [] : [on(fallDay, fallHour)],
  });
}
