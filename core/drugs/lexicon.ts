import { CLASSES, distinct, INGREDIENTS, lazily, OTHER_ALLERGENS, PRODUCTS } from './catalogue';
import words from './data/words.json';
import type { Meaning } from './schema';
import { phraseOf, soundOf, typosBetween } from './spelling';

export interface Term extends Meaning {
  /** `symptom` words are harmless in an allergy, but can name another product: Tylenol Cold is not Tylenol. */
  kind: 'name' | 'filler' | 'symptom' | 'noAllergy';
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
export const allTerms = lazily((): { phrase: string; term: Term }[] =>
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
    ...[...words.salts, ...words.forms, ...words.directions, ...words.grammar].map((word) => term('filler', word)),
    ...words.symptoms.map((word) => term('symptom', word)),
  ].map((entry) => ({ phrase: phraseOf(entry.spelling), term: entry })),
);

const index = lazily(() => {
  const byPhrase = new Map<string, Term>();
  const bySound = new Map<string, Term>();
  const vocabulary = new Set<string>();
  for (const { phrase, term: entry } of allTerms()) {
    const sounds = phrase.split(' ').map(soundOf);
    if (!byPhrase.has(phrase)) byPhrase.set(phrase, entry);
    if (!bySound.has(sounds.join(' '))) bySound.set(sounds.join(' '), entry);
    for (const sound of sounds) vocabulary.add(sound);
  }
  const byInitial = new Map<string, string[]>();
  for (const sound of vocabulary) {
    const sameInitial = byInitial.get(sound.charAt(0));
    if (sameInitial) sameInitial.push(sound);
    else byInitial.set(sound.charAt(0), [sound]);
  }
  return { byPhrase, bySound, vocabulary, byInitial };
});

export const termSpelled = (phrase: string): Term | undefined => index().byPhrase.get(phrase);
export const termSounding = (sounds: string): Term | undefined => index().bySound.get(sounds);

export interface Reading {
  /** The known sounds that a word may stand for; none when it is unknown. */
  sounds: string[];
  /** False for a guess, which may warn but never clear. */
  sure: boolean;
}

const SHORTEST_CORRECTED = 5;
const SHORTEST_WITH_TWO_TYPOS = 8;
const SHORTEST_SURE = 6;
const LONGEST_CORRECTED = 30;

const meaningOf = (sound: string): string => {
  const entry = termSounding(sound);
  return entry ? [...entry.ingredients, ...entry.classes].join() : sound;
};

/** Reads a misspelt or cut-off word. A known word is never corrected, and neither is a first letter. */
export function readWord(word: string): Reading {
  const sound = soundOf(word);
  const { vocabulary, byInitial } = index();
  if (vocabulary.has(sound)) return { sounds: [sound], sure: true };
  if (word.length < SHORTEST_CORRECTED || word.length > LONGEST_CORRECTED) return { sounds: [], sure: false };

  const candidates = (byInitial.get(sound.charAt(0)) ?? []).filter((known) => known.length >= SHORTEST_CORRECTED);
  const within = (typos: number): string[] =>
    candidates.filter((known) => Math.abs(known.length - sound.length) <= typos && typosBetween(sound, known) <= typos);
  const agree = (sounds: string[]): boolean => distinct(sounds.map(meaningOf)).length === 1;

  const near = within(1);
  const completions = candidates.filter((known) => known.startsWith(sound));
  if (near.length) return { sounds: near, sure: agree([...near, ...completions]) && word.length >= SHORTEST_SURE };
  if (agree(completions)) return { sounds: completions, sure: word.length >= SHORTEST_SURE };
  return { sounds: word.length >= SHORTEST_WITH_TWO_TYPOS ? within(2) : [], sure: false };
}
