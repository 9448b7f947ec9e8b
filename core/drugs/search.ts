import { MAX_NAME } from '../api/fields';
import type { Language } from '../languages';
import { INGREDIENTS, lazily, membersOf, PRODUCTS, substanceNamed } from './catalogue';
import { allTerms, type Term } from './lexicon';
import { identifyMedicine, precautionsOf } from './medicine';
import type { Resolution } from './resolve';
import type { Drug } from './schema';
import { phraseOf, typosBetween } from './spelling';

export const MAX_RESULTS = 20;
const SHORTEST_FORGIVEN = 4;

interface Entry {
  name: string;
  ingredients: string[];
}

const generic = (ingredients: string[]): Entry => ({ name: ingredients.join(' / '), ingredients });

/** A name that says more than its ingredients do is kept, since the order is checked by its name. */
const entryOf = (term: Term): Entry =>
  term.isBrand || term.contains.length > 0
    ? { name: term.spelling, ingredients: term.ingredients }
    : generic(term.ingredients);

const medicines = lazily(() => new Set(INGREDIENTS.map(({ name }) => name)));
const isMedicine = ({ ingredients }: Entry): boolean =>
  ingredients.length > 0 && ingredients.every((name) => medicines().has(name));

/** Ingredients under their own names come first, then brands, then other names. */
const tierOf = ({ spelling, ingredients, isBrand }: Term): number =>
  spelling === ingredients[0] ? 0 : isBrand ? 1 : 2;

const searchable = lazily(() => {
  const names = allTerms()
    .map(({ phrase, term }) => ({ phrase, entry: entryOf(term), tier: tierOf(term) }))
    .filter(({ entry }) => isMedicine(entry))
    .sort((a, b) => a.tier - b.tier);
  const combinations = PRODUCTS.map(({ ingredients }) => generic(ingredients)).filter(isMedicine);
  return [...names, ...combinations.map((entry) => ({ phrase: phraseOf(entry.name), entry }))];
});

/** Candidates that start with what was typed, then those with a later word that does, then those one typo away. */
export function completionsOf<Candidate extends { phrase: string }>(
  phrase: string,
  candidates: Candidate[],
): Candidate[] {
  const found = [
    ...candidates.filter((candidate) => candidate.phrase.startsWith(phrase)),
    ...candidates.filter((candidate) => candidate.phrase.includes(` ${phrase}`)),
  ];
  if (found.length > 0 || phrase.length < SHORTEST_FORGIVEN) return found;
  return candidates.filter(
    (candidate) =>
      candidate.phrase[0] === phrase[0] &&
      [0, 1, -1].some((extra) => typosBetween(phrase, candidate.phrase.slice(0, phrase.length + extra)) <= 1),
  );
}

function entriesNamed({ terms, ingredients, classes }: Resolution): Entry[] {
  const hidden = terms.filter((term) => term.ingredients.length === 0 && term.contains.length > 0);
  const covering = terms.find((term) => term.ingredients.length === ingredients.length);
  const { name } = covering ? entryOf(covering) : generic(ingredients);
  return [
    { name: [name, ...hidden.map(({ spelling }) => spelling)].join(' '), ingredients },
    ...classes.flatMap(membersOf).map((member) => generic([member])),
  ].filter(isMedicine);
}

function describe({ name, ingredients }: Entry, language: Language): Drug {
  return {
    rxcui: substanceNamed(name)?.rxcui ?? null,
    name,
    ingredients,
    precautions: precautionsOf(identifyMedicine({ name }), language).join(' '),
  };
}

/** Best match first. Takes the start of a name, a misspelt one, or a whole label: "Metformin HCl ER 500 mg". */
export function searchDrugs(query: string, language: Language): Drug[] {
  const phrase = phraseOf(query.slice(0, MAX_NAME));
  if (!phrase) return [];
  const resolution = identifyMedicine({ name: query });
  const named = entriesNamed(resolution);
  const completions = completionsOf(phrase, searchable());
  const begun = completions.filter((completion) => completion.phrase.startsWith(phrase)).map(({ entry }) => entry);
  const others = completions.map(({ entry }) => entry);
  // "Iron" names a class: its members that go by that name lead, in the catalogue's order.
  const namedSo = named.filter(({ name }) => begun.some((entry) => entry.name === name));
  const isExact = resolution.complete && !resolution.corrected;
  const leading = !isExact ? begun : resolution.ingredients.length > 0 ? named : [...namedSo, ...begun];
  const entries = [...leading, ...named, ...others];

  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  return [...byName.values()].slice(0, MAX_RESULTS).map((entry) => describe(entry, language));
}
