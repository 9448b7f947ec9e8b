import { lineageOf } from '../drugs/catalogue';
import rules from '../drugs/data/crossReactions.json';
import type { Texts } from '../languages/en';

export type Level = 'block' | 'caution';
export type Why = keyof Texts['allergies']['why'];

/** Why one substance is a danger to someone who reacts to another. */
export interface Link {
  level: Level;
  why: Why;
  /** The substance or class on the allergy's side. */
  allergen: string;
  /** The substance or class on the medicine's side. */
  ingredient: string;
  /** The class or substance through which the medicine's side matched. */
  group: string;
}

/** `within` lists classes whose members react with one another; the other form runs one way, allergen to medicine. */
export interface Rule {
  within?: string[];
  allergens?: string[];
  medicines?: string[];
  level: Level;
  why: Why;
}

/** Blocks come first, and a narrow rule before a wide one: the first that applies is the answer. */
export const RULES = rules as Rule[];

export function linkBetween(allergen: string, ingredient: string): Link | undefined {
  const pair = { allergen, ingredient, group: allergen };
  if (allergen === ingredient) return { ...pair, level: 'block', why: 'sameIngredient' };
  const ofMedicine = lineageOf(ingredient);
  if (ofMedicine.includes(allergen)) return { ...pair, level: 'block', why: 'classMember' };

  const ofAllergen = lineageOf(allergen);
  for (const { within, allergens, medicines, level, why } of RULES) {
    const reached = allergens?.some((id) => ofAllergen.includes(id)) ? medicines : undefined;
    const group = ofMedicine.find((id) => reached?.includes(id) || (within?.includes(id) && ofAllergen.includes(id)));
    if (group) return { ...pair, group, level, why };
  }
  return undefined;
}
