import type { Language } from '../languages';
import { fold } from '../text/fold';
import { classWithId, distinct, lineageOf, PRECAUTIONS, substanceNamed } from './catalogue';
import { resolve, type Resolution } from './resolve';
import type { Meaning, Named } from './schema';
import { labelOf } from './wording';

export const identifyMedicine = (medicine: Named): Resolution => resolve(medicine, 'medicine');

const lineagesOf = ({ ingredients, classes }: Meaning): string[] =>
  distinct([...ingredients, ...classes].flatMap(lineageOf));

/** `classId` is an id in `data/classes.json`. */
function isInClass(medicine: Named, classId: string): boolean {
  const { ingredients, classes } = identifyMedicine(medicine);
  return [...ingredients, ...classes].some((id) => lineageOf(id).includes(classId));
}

export const isInsulin = (medicine: Named): boolean => isInClass(medicine, 'insulins');

/** Insulin, and the tablets that make the body release it: sulfonylureas and glinides. */
export const canCauseLows = (medicine: Named): boolean => isInClass(medicine, 'causesLows');

export const lowersGlucose = (medicine: Named): boolean => isInClass(medicine, 'diabetesMedicines');

export function sharedIngredients(first: Named, second: Named): string[] {
  const { ingredients } = identifyMedicine(second);
  return identifyMedicine(first).ingredients.filter((ingredient) => ingredients.includes(ingredient));
}

/** Also true of a name that the catalogue lacks, when it is typed alike. */
export const isSameMedicine = (first: Named, second: Named): boolean =>
  sharedIngredients(first, second).length > 0 || fold(first.name) === fold(second.name);

export function precautionsOf(meaning: Meaning, language: Language): string[] {
  const keys = [...lineagesOf(meaning), ...meaning.contains].flatMap(
    (id) => (substanceNamed(id) ?? classWithId(id))?.precautions ?? [],
  );
  return distinct(keys).flatMap((key) => PRECAUTIONS[key]?.[language] ?? []);
}

/** One sentence each; none for a medicine that the catalogue lacks, or can only guess at. */
export function precautionsFor(medicine: Named, language: Language): string[] {
  const identified = identifyMedicine(medicine);
  return identified.guessed ? [] : precautionsOf(identified, language);
}

/** What the catalogue says of a medicine besides its precautions. A combination has no brands or code of its own. */
export function factsAbout(
  medicine: Named,
  language: Language,
): Record<'contains' | 'classes' | 'brands' | 'code', string[]> {
  const { ingredients, contains } = identifyMedicine(medicine);
  const entries = ingredients.flatMap((ingredient) => substanceNamed(ingredient) ?? []);
  const [only] = entries.length === 1 ? entries : [];
  return {
    contains: [...ingredients, ...contains],
    classes: distinct(entries.flatMap(({ classes = [] }) => classes.slice(0, 1))).map((id) => labelOf(id, language)),
    brands: only?.brands ?? [],
    code: only?.rxcui ? [only.rxcui] : [],
  };
}
