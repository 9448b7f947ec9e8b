import { labelOf } from '../drugs/wording';
import type { Wording } from '../languages/wording';
import type { Conflict } from './check';
import type { Allergy } from './schema';

type Words = Pick<Wording, 't' | 'language'>;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Why the medicine conflicts, in a sentence or two. */
export function explainConflict(
  { why, allergen, ingredient, group, guessed }: Conflict,
  { t, language }: Words,
): string {
  const replace = {
    allergen: labelOf(allergen, language),
    ingredient: labelOf(ingredient, language),
    group: labelOf(group, language),
  };
  const reason = capitalised(t(`allergies.why.${why}`, { replace }));
  return guessed ? `${t('allergies.check.guessed')} ${reason}` : reason;
}

/** "Penicillin (severe: hives)". */
export function describeAllergy(
  { allergen, reaction, severity }: Pick<Allergy, 'allergen' | 'reaction' | 'severity'>,
  { t }: Words,
): string {
  const grade = t(`allergies.severity.${severity}`).toLowerCase();
  return `${allergen} (${reaction ? `${grade}: ${reaction}` : grade})`;
}
