import { MAX_NAME } from '../api/fields';
import { distinct, ingredientCoded, lineageOf, substanceNamed } from './catalogue';
import vocabulary from './data/words.json';
import { readWord, termSounding, termSpelled, type Reading, type Term } from './lexicon';
import type { Meaning, Named } from './schema';
import { isNumber, soundOf, wordsOf, type Word } from './spelling';

export interface Resolution extends Meaning {
  /** The names found, in the order of the text. */
  terms: Term[];
  unknownWords: string[];
  /** A misspelt or cut-off word was read as a known one. */
  corrected: boolean;
  /** The text names something, or says "no allergies", and no part of it is unknown or a guess. */
  complete: boolean;
}

type ReadWord = Word & Reading;

const LONGEST_PHRASE = 6;
const SALT_OR_NAME = new Set(vocabulary.saltOrName);
const JOINING = new Set(vocabulary.joining);
const BEFORE_A_PURPOSE = new Set(vocabulary.beforeAPurpose);
const AFTER_A_COUNT = new Set(vocabulary.afterACount);

/** The longest known phrase that starts at a word. "Tylenol 3" is a product, but not in "Tylenol 3 times a day". */
function phraseAt(words: ReadWord[], start: number): { term: Term; length: number } | undefined {
  for (let length = Math.min(LONGEST_PHRASE, words.length - start); length > 0; length--) {
    const span = words.slice(start, start + length);
    if (span.some((word, index) => index > 0 && word.after === 'comma')) continue;
    if (isNumber(span.at(-1)?.text ?? '') && AFTER_A_COUNT.has(words[start + length]?.text ?? '')) continue;
    const term =
      termSpelled(span.map(({ text }) => text).join(' ')) ??
      termSounding(span.map(({ sounds }) => sounds[0] ?? '?').join(' '));
    if (term) return { term, length };
  }
  return undefined;
}

const holds = (classId: string, terms: Term[]): boolean =>
  terms.some(({ ingredients }) => ingredients.some((name) => lineageOf(name).includes(classId)));

function readText(text: string, side: 'allergen' | 'medicine') {
  const words = wordsOf(text).map((word): ReadWord => ({ ...word, ...readWord(word.text) }));
  const items: Term[][] = [[]];
  const unknownWords: string[] = [];
  let saysNoAllergy = false;
  let symptomsExpected = side === 'allergen';

  for (let at = 0; at < words.length;) {
    const word = words[at] as ReadWord;
    if (word.after !== 'space' || JOINING.has(word.text)) items.push([]);
    const item = items.at(-1) as Term[];
    const { term, length = 1 } = phraseAt(words, at) ?? {};
    symptomsExpected ||= BEFORE_A_PURPOSE.has(word.text);
    saysNoAllergy ||= term?.kind === 'noAllergy';

    const isClockTime = word.text === 'pm' && isNumber(words[at - 1]?.text ?? '') && Number(words[at - 1]?.text) <= 30;
    const isUnknown = term ? term.kind === 'symptom' && !symptomsExpected : !isNumber(word.text) && !isClockTime;
    if (isUnknown) unknownWords.push(word.text);

    // Calcium is a medicine by itself, and only a salt in "atorvastatin calcium".
    const isSalt = length === 1 && item.length > 0 && SALT_OR_NAME.has(word.text);
    const otherReadings = word.sounds.slice(1).flatMap((sound) => termSounding(sound) ?? []);
    if (!isSalt) item.push(...[term ?? [], otherReadings].flat().filter(({ kind }) => kind === 'name'));
    at += length;
  }

  // A class beside one of its members only describes it: "Lantus insulin". In a list of allergens it stands alone.
  const terms = (side === 'allergen' ? items : [items.flat()]).flatMap((item) =>
    item.filter(({ classes }) => !classes.some((classId) => holds(classId, item))),
  );
  return {
    terms: distinct(terms),
    unknownWords,
    saysNoAllergy: saysNoAllergy && side === 'allergen',
    guessed: words.some(({ sounds, sure }) => sounds.length > 0 && !sure),
    corrected: words.some((word) => word.sounds.length > 0 && word.sounds[0] !== soundOf(word.text)),
  };
}

/** Resolves a text, and its code if it has one, to ingredients and classes. Text past a name's limit counts as unknown. */
export function resolve({ name, rxcui }: Named, side: 'allergen' | 'medicine'): Resolution {
  const { terms, unknownWords, saysNoAllergy, guessed, corrected } = readText(name.slice(0, MAX_NAME), side);
  const coded = rxcui ? ingredientCoded(rxcui) : undefined;
  const ingredients = distinct([...terms.flatMap((term) => term.ingredients), ...(coded ? [coded.name] : [])]);
  const classes = distinct(terms.flatMap((term) => term.classes));
  const contains = distinct([
    ...terms.flatMap((term) => term.contains),
    ...ingredients.flatMap((ingredient) => substanceNamed(ingredient)?.contains ?? []),
  ]);
  const namesSomething = ingredients.length + classes.length > 0 || saysNoAllergy;
  const complete = namesSomething && unknownWords.length === 0 && !guessed && name.length <= MAX_NAME;
  return { ingredients, classes, contains, terms, unknownWords, corrected, complete };
}
