import { MAX_NAME } from '../api/fields';
import { distinct, lazily, substanceNamed } from '../drugs/catalogue';
import { allTerms, type Term } from '../drugs/lexicon';
import { resolve, type Resolution } from '../drugs/resolve';
import { completionsOf } from '../drugs/search';
import { phraseOf } from '../drugs/spelling';
import { capitalised } from './wording';

const MAX_SUGGESTIONS = 4;
const SHORTEST_SUGGESTED = 2;

export const identifyAllergen = (allergen: string, rxcui?: string | null): Resolution =>
  resolve({ name: allergen, rxcui }, 'allergen');

export function codeOfAllergen(allergen: string): string | null {
  const { ingredients, classes, complete } = identifyAllergen(allergen);
  const [only] = complete && ingredients.length === 1 && classes.length === 0 ? ingredients : [];
  return (only && substanceNamed(only)?.rxcui) || null;
}

/** Short names first, so that "pen" offers Penicillin before Penicillin G. */
const suggestible = lazily(() =>
  allTerms()
    .filter(({ term }) => term.ingredients.length + term.classes.length > 0)
    .sort((a, b) => tierOf(a.term) - tierOf(b.term) || a.phrase.length - b.phrase.length),
);

const tierOf = ({ classes, isBrand }: Term): number => (classes.length > 0 ? 0 : isBrand ? 2 : 1);
const meaningOf = ({ ingredients, classes }: Term): string => [...ingredients, ...classes].join();

/** Names that the check knows, for a text that is still being typed: one for each thing that it may mean. */
export function suggestAllergens(typed: string): string[] {
  const phrase = phraseOf(typed.slice(0, MAX_NAME));
  if (phrase.length < SHORTEST_SUGGESTED) return [];
  const terms = completionsOf(phrase, suggestible())
    .filter((completion) => completion.phrase !== phrase)
    .map(({ term }) => term);
  return distinct(terms.map(meaningOf))
    .slice(0, MAX_SUGGESTIONS)
    .flatMap((meaning) => terms.find((term) => meaningOf(term) === meaning) ?? [])
    .map(({ spelling }) => capitalised(spelling));
}
