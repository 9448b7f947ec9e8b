import { distinct, lazily } from './catalogue';
import { allTerms, termSounding } from './lexicon';
import { soundOf, typosBetween } from './spelling';

export interface Reading {
  /** The known sounds that a word may stand for; none when it is unknown. */
  sounds: string[];
  /** False for a guess, which may warn but never clear. */
  sure: boolean;
}

export const UNKNOWN: Reading = { sounds: [], sure: false };

const SHORTEST_CORRECTED = 5;
const SHORTEST_SURE = 8;
const SHORTEST_WITH_TWO_TYPOS = 8;

const vocabulary = lazily(() => {
  const spellings = new Set<string>();
  const sounds = new Set<string>();
  const genericSounds = new Set<string>();
  for (const { phrase, sounds: ofPhrase, term } of allTerms()) {
    for (const word of phrase.split(' ')) spellings.add(word);
    for (const sound of ofPhrase) {
      sounds.add(sound);
      if (!term.isBrand) genericSounds.add(sound);
    }
  }
  const byInitial = new Map<string, string[]>();
  for (const sound of [...sounds].filter(({ length }) => length >= SHORTEST_CORRECTED)) {
    if (!byInitial.get(sound.charAt(0))?.push(sound)) byInitial.set(sound.charAt(0), [sound]);
  }
  return { spellings, sounds, genericSounds, byInitial };
});

/** A word as the catalogue spells it, or as another language does. Brands have no other spellings. */
export function recognise(word: string): Reading | undefined {
  const { spellings, sounds, genericSounds } = vocabulary();
  const sound = soundOf(word);
  return sounds.has(sound) ? { sounds: [sound], sure: spellings.has(word) || genericSounds.has(sound) } : undefined;
}

function meaningOf(sound: string): string {
  const term = termSounding(sound);
  return term ? [...term.ingredients, ...term.classes].join() : sound;
}

const agree = (sounds: string[]): boolean => distinct(sounds.map(meaningOf)).length === 1;

/**
 * Reads a misspelt or cut-off word, keeping its first letter: iodine is not Lodine. Only a long generic name is
 * corrected with confidence, since a short word or a brand is often one letter from a real, unlisted medicine.
 */
export function correct(word: string): Reading {
  if (word.length < SHORTEST_CORRECTED) return UNKNOWN;
  const sound = soundOf(word);
  const { sounds, genericSounds, byInitial } = vocabulary();
  const isGeneric = (known: string): boolean => genericSounds.has(known);
  const candidates = byInitial.get(sound.charAt(0)) ?? [];
  const within = (typos: number, among = candidates): string[] =>
    among.filter((known) => Math.abs(known.length - sound.length) <= typos && typosBetween(sound, known) <= typos);

  const near = within(1);
  const completions = candidates.filter((known) => known.startsWith(sound) && isGeneric(known));
  const readings = near.length === 0 && agree(completions) ? completions : near;
  if (readings.length === 0)
    return sound.length >= SHORTEST_WITH_TWO_TYPOS ? { sounds: within(2), sure: false } : UNKNOWN;

  const hasNoRival = (): boolean => agree([...completions, ...within(2), ...within(1, [...sounds])]);
  return { sounds: readings, sure: word.length >= SHORTEST_SURE && readings.some(isGeneric) && hasNoRival() };
}
