import { MAX_NAME } from '../api/fields';
import { remembering } from '../remembering';
import { distinct, ingredientCoded, lineageOf, OTHER_ALLERGENS, substanceNamed } from './catalogue';
import { correct, recognise, UNKNOWN, type Reading } from './correction';
import cues from './data/words.json';
import { termSounding, termSpelled, type Term } from './lexicon';
import type { Meaning, Named } from './schema';
import { isNumber, wordsOf, type Word } from './spelling';

export interface Resolution extends Meaning {
  /** The names found, in the order of the text. */
  terms: Term[];
  unknownWords: string[];
  /** A misspelt or cut-off word was read as a known one. */
  corrected: boolean;
  /** Such a word may as well be a name that the catalogue lacks. */
  guessed: boolean;
  /** The text names something, or says "no allergies", and no part of it is unknown or a guess. */
  complete: boolean;
}

type Side = 'allergen' | 'medicine';
type ReadWord = Word & Reading & { corrected: boolean };

const LONGEST_PHRASE = 6;
/** Correcting is the slow step. Words past this many stay unknown, which is safe. */
const MAX_CORRECTIONS = 6;
const MAX_REMEMBERED = 4000;
const LATEST_CLOCK_NUMBER = 59;
const DESCRIBED_BY = new Map(cues.describing.flatMap(({ words, after }) => words.map((word) => [word, after])));
const JOINING = new Set(cues.joining);
const BEFORE_A_PURPOSE = new Set(cues.beforeAPurpose);
const AFTER_A_BRAND = new Set(cues.afterABrand);
/** Straight after a name these count nothing, and stand for a second ingredient: "losartan H". */
const UNIT_LETTERS = new Set(cues.unitLetters);
const WITHIN_A_BRAND = new Set(cues.withinABrand);
const AFTER_AN_AMOUNT = new Set(cues.afterAnAmount);
const AFTER_A_COUNT = new Set(cues.afterACount);

function readWords(text: string): ReadWord[] {
  let corrections = 0;
  return wordsOf(text).map((word) => {
    const known = isNumber(word.text) ? { sounds: [word.text], sure: true } : recognise(word.text);
    const reading = known ?? (corrections++ < MAX_CORRECTIONS ? correct(word.text) : UNKNOWN);
    return { ...word, ...reading, corrected: reading.sounds.length > 0 && !known?.sure };
  });
}

/** The longest known phrase that starts at a word. "Tylenol 3" is a product, but not in "Tylenol 3 times a day". */
function phraseAt(words: ReadWord[], start: number): { term?: Term; length: number } {
  for (let length = Math.min(LONGEST_PHRASE, words.length - start); length > 0; length--) {
    const span = words.slice(start, start + length);
    if (span.some((word, index) => index > 0 && word.after === 'comma')) continue;
    if (length === 2 && isNumber(span[1]?.text ?? '') && AFTER_A_COUNT.has(words[start + 2]?.text ?? '')) continue;
    const term =
      termSpelled(span.map(({ text }) => text).join(' ')) ??
      termSounding(span.map(({ sounds }) => sounds[0] ?? '?').join(' '));
    if (term) return { term, length };
  }
  return { length: 1 };
}

/**
 * Calcium is only a salt in "atorvastatin calcium", and PEN only a device in "Lantus pen" or an order.
 * After any other name each is the next item of a list, as in "codeine pen".
 */
function onlyDescribes(word: string, item: Term[], side: Side): boolean {
  if (side === 'medicine' && /^pens?$/.test(word)) return true;
  const described = DESCRIBED_BY.get(word);
  if (!described) return false;
  const previous = item
    .map(({ ingredients, classes }) => [...ingredients, ...classes])
    .findLast((ids) => ids.length > 0);
  return (previous ?? []).flatMap(lineageOf).some((id) => described.includes(id));
}

/** No order is for a food, so there "cod" is short for codeine. */
function asOrdered(term: Term): Term {
  const meant = OTHER_ALLERGENS.find(({ name }) => name === term.spelling)?.mayMean?.[0];
  return (meant && termSpelled(meant)) || term;
}

/** An item that is only a salt or a form, as in "PCN, eye drops", is an allergy to something unnamed. */
function unnamedItems(words: ReadWord[]): string[] {
  const items: ReadWord[][] = [[]];
  for (const word of words) {
    if (word.after === 'comma') items.push([]);
    items.at(-1)?.push(word);
  }
  return items
    .filter((item) => item.every((_, at) => phraseAt(item, at).term?.kind === 'form'))
    .flatMap((item) => item.map(({ text }) => text));
}

/** "PM" and "Plus" mark another product, unless one tells the time or the other leads to a further name. */
function isHarmless(words: ReadWord[], at: number): boolean {
  const { text } = words[at] as ReadWord;
  if (text === 'pm') return Number(words[at - 1]?.text) <= LATEST_CLOCK_NUMBER;
  if (text === 'plus') return phraseAt(words, at + 1).term?.kind === 'name';
  return isNumber(text);
}

/** "Extra Strength", "max 4 a day" and "10 night" say how much and when. */
function isAboutDosing(words: ReadWord[], at: number): boolean {
  const [previous = '', text = '', next = ''] = [at - 1, at, at + 1].map((index) => words[index]?.text);
  if (text === 'night' && (isNumber(previous) || previous === 'mg')) return true;
  if (text.startsWith('max') && (isNumber(next) || next === 'daily')) return true;
  return text !== 'forte' && AFTER_AN_AMOUNT.has(next);
}

/** Makers reuse a brand for other formulas, as in Niferex Forte. */
const marksAVariant = (words: ReadWord[], at: number): boolean =>
  AFTER_A_BRAND.has(words[at]?.text ?? '') && words[at]?.after !== 'comma' && !isAboutDosing(words, at);

const isPlural = ({ text }: Word): boolean => text.endsWith('s');

const holds = (classId: string, terms: Term[]): boolean =>
  terms.some(({ ingredients }) => ingredients.some((name) => lineageOf(name).includes(classId)));

function findNames(words: ReadWord[], side: Side): { terms: Term[]; unknownWords: string[]; saysNoAllergy: boolean } {
  const items: Term[][] = [[]];
  const unknownWords = side === 'allergen' ? unnamedItems(words) : [];
  const plurals: Term[] = [];
  let saysNoAllergy = false;
  let followsABrand = false;
  let followsAName = false;
  let symptomsExpected = side === 'allergen';

  for (let at = 0; at < words.length;) {
    const word = words[at] as ReadWord;
    if (word.after !== 'space' || JOINING.has(word.text)) items.push([]);
    const item = items.at(-1) as Term[];
    const { term, length } = phraseAt(words, at);
    symptomsExpected ||= BEFORE_A_PURPOSE.has(word.text);
    saysNoAllergy ||= term?.kind === 'noAllergy' && side === 'allergen';
    const isUnknown = term ? term.kind === 'symptom' && !symptomsExpected : !isHarmless(words, at);
    const isLoneLetter = followsAName && length === 1 && UNIT_LETTERS.has(word.text);
    if (isUnknown || isLoneLetter || (followsABrand && marksAVariant(words, at))) unknownWords.push(word.text);
    followsAName = term?.kind === 'name';
    followsABrand = term?.isBrand || (followsABrand && (isNumber(word.text) || WITHIN_A_BRAND.has(word.text)));

    if (length > 1 || !onlyDescribes(word.text, item, side)) {
      const otherReadings = word.sounds.slice(1).flatMap((sound) => termSounding(sound) ?? []);
      const names = [term ?? [], otherReadings].flat().filter(({ kind }) => kind === 'name');
      item.push(...(side === 'medicine' ? names.map(asOrdered) : names));
      if (side === 'allergen' && words.slice(at, at + length).some(isPlural)) plurals.push(...names);
    }
    at += length;
  }

  // A class beside one of its members only describes it: "Lantus insulin".
  // As an allergen it stands alone in a list, and in the plural: "opioids such as codeine".
  const terms = (side === 'allergen' ? items : [items.flat()]).flatMap((item) =>
    item.filter((term) => plurals.includes(term) || !term.classes.some((classId) => holds(classId, item))),
  );
  return { terms: distinct(terms), unknownWords, saysNoAllergy };
}

function resolveAfresh({ name, rxcui }: Named, side: Side): Resolution {
  const words = readWords(name.slice(0, MAX_NAME));
  const { terms, unknownWords, saysNoAllergy } = findNames(words, side);
  const coded = rxcui ? ingredientCoded(rxcui) : undefined;
  const ingredients = distinct([...terms.flatMap((term) => term.ingredients), ...(coded ? [coded.name] : [])]);
  const classes = distinct(terms.flatMap((term) => term.classes));
  const contains = distinct([
    ...terms.flatMap((term) => term.contains),
    ...ingredients.flatMap((ingredient) => substanceNamed(ingredient)?.contains ?? []),
  ]);
  const namesSomething = ingredients.length + classes.length > 0 || saysNoAllergy;
  const guessed = words.some(({ corrected, sure }) => corrected && !sure);
  const complete = namesSomething && unknownWords.length === 0 && !guessed && name.length <= MAX_NAME;
  const corrected = words.some((word) => word.corrected);
  return { ingredients, classes, contains, terms, unknownWords, corrected, guessed, complete };
}

// Schedules and insights ask about the same few hundred names many times over.
const remembered = remembering<Resolution>(MAX_REMEMBERED);

/** Resolves a text, and its code if it has one. Text past a name's limit counts as unknown. The result is shared. */
export const resolve = (named: Named, side: Side): Resolution =>
  remembered(`${side} ${named.rxcui} ${named.name.slice(0, MAX_NAME + 1)}`, () => resolveAfresh(named, side));
