import { CLASSES, distinct, INGREDIENTS, lazily, OTHER_ALLERGENS, PRODUCTS } from './catalogue';
import words from './data/words.json';
import type { Meaning } from './schema';
import { phraseOf, soundOf } from './spelling';

export interface Term extends Meaning {
  /** `symptom` words are harmless in an allergy, but can name another product: Tylenol Cold is not Tylenol. */
  kind: 'name' | 'form' | 'filler' | 'symptom' | 'noAllergy';
  /** As the catalogue spells it. */
  spelling: string;
  isBrand: boolean;
}

const term = (kind: Term['kind'], spelling: string, meaning: Partial<Meaning> = {}, isBrand = false): Term => ({
  kind,
  spelling,
  isBrand,
  ingredients: meaning.ingredients ?? [],
  classes: meaning.classes ?? [],
  contains: meaning.contains ?? [],
});

function named(names: string[], brands: string[], meaning: Partial<Meaning>): Term[] {
  return [
    ...names.map((name) => term('name', name, meaning)),
    ...brands.map((brand) => term('name', brand, meaning, true)),
  ];
}

/** Every name and word that the catalogue knows, with its phrase as `phraseOf` writes it. */
export const allTerms = lazily((): { phrase: string; sounds: string[]; term: Term }[] =>
  [
    ...[...INGREDIENTS, ...OTHER_ALLERGENS].flatMap(({ name, names = [], brands = [] }) =>
      named([name, ...names], brands, { ingredients: [name] }),
    ),
    ...PRODUCTS.flatMap(({ names = [], brands = [], ingredients, contains }) =>
      named(names, brands, { ingredients, contains }),
    ),
    ...CLASSES.flatMap(({ id, label, names = [] }) =>
      named(distinct([label.en, label.es, ...names]), [], { classes: [id] }),
    ),
    ...words.noAllergy.map((word) => term('noAllergy', word)),
    ...[...words.directions, ...words.grammar].map((word) => term('filler', word)),
    ...[...words.salts, ...words.forms].map((word) => term('form', word)),
    ...words.symptoms.map((word) => term('symptom', word)),
  ].map((entry) => {
    const phrase = phraseOf(entry.spelling);
    return { phrase, sounds: phrase.split(' ').map(soundOf), term: entry };
  }),
);

const index = lazily(() => {
  const byPhrase = new Map<string, Term>();
  const bySound = new Map<string, Term>();
  // In reverse, so that where two sound alike the earlier one stays: a medicine before a class or a filler.
  for (const { phrase, sounds, term: entry } of [...allTerms()].reverse()) {
    byPhrase.set(phrase, entry);
    bySound.set(sounds.join(' '), entry);
  }
  return { byPhrase, bySound };
});

export const termSpelled = (phrase: string): Term | undefined => index().byPhrase.get(phrase);
export const termSounding = (sounds: string): Term | undefined => index().bySound.get(sounds);
