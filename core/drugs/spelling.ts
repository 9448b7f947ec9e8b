import { distance } from 'fastest-levenshtein';
import { fold } from '../text/fold';

export interface Word {
  text: string;
  /** The mark between this word and the one before: a comma ends a name, and a link such as "/" joins two. */
  after: 'space' | 'link' | 'comma';
}

const WORD_WITH_GAP = /([^\p{L}\d]*)(\d+(?:\.\d+)?|\p{L}+|$)/gu;

const DOTTED_ABBREVIATION = /\b[a-z](?:\.[a-z]\b)+/g;

/** "A.S.A." is one word, and "#3" reads as "no 3". */
const spelledOut = (text: string): string =>
  fold(text)
    .replace(DOTTED_ABBREVIATION, (letters) => letters.replaceAll('.', ''))
    .replaceAll('#', ' no ');

export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  for (const [, gap = '', word] of spelledOut(text).matchAll(WORD_WITH_GAP)) {
    if (word) words.push({ text: word, after: /[,;]/.test(gap) ? 'comma' : /[-/+&(]/.test(gap) ? 'link' : 'space' });
  }
  return words;
}

/** Most names are one plain word, which takes the short way while the index is built. */
export const phraseOf = (text: string): string =>
  /^[A-Za-z]+$/.test(text)
    ? text.toLowerCase()
    : wordsOf(text)
        .map((word) => word.text)
        .join(' ');

export const isNumber = (word: string): boolean => /^\d/.test(word);

/**
 * One spelling for a name's American, British and Spanish forms and their plurals: cephalexin, cefalexin and
 * cefalexina. Short words keep their letters, since each one tells abbreviations apart.
 */
export function soundOf(word: string): string {
  if (isNumber(word) || word.length < 4) return word;
  const singular = word.replace(/s$/, '').replace(/ph/g, 'f');
  if (singular.length < 6) return singular;
  return singular
    .replace(/^es(?=[cpt].{7})/, 's')
    .replace(/th/g, 't')
    .replace(/ch|k/g, 'c')
    .replace(/y/g, 'i')
    .replace(/(.)\1+/g, '$1')
    .replace(/[aeo]$/, '');
}

/** What stays the same when a name is spelt by ear: Demoral and Demerol. */
export const consonantsOf = (sound: string): string => sound.replace(/[aeiouy]/g, '.');

/** Edits between two words, where swapping two neighbouring letters counts as one. */
export function typosBetween(typed: string, known: string): number {
  const edits = distance(typed, known);
  if (edits !== 2 || typed.length !== known.length) return edits;
  const at = [...typed].findIndex((letter, index) => letter !== known[index]);
  const swapped = typed[at] === known[at + 1] && typed[at + 1] === known[at];
  return swapped && typed.slice(at + 2) === known.slice(at + 2) ? 1 : edits;
}
