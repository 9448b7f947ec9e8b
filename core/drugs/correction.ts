import { groupBy } from '../groupBy';
import { distinct, lazily } from './catalogue';
import { allTerms, termSounding } from './lexicon';
import { consonantsOf, soundOf, typosBetween } from './spelling';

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
/** Related medicines share their endings, so it is the first letters that tell one name from another. */
const OPENING = 3;

interface KnownWord {
  spelling: string;
  sound: string;
  isGeneric: boolean;
}

const vocabulary = lazily(() => {
  const bySpelling = new Map<string, KnownWord>();
  for (const { phrase, sounds, term } of allTerms()) {
    phrase.split(' ').forEach((spelling, at) => {
      if (bySpelling.get(spelling)?.isGeneric) return;
      bySpelling.set(spelling, { spelling, sound: sounds[at] ?? '', isGeneric: !term.isBrand });
    });
  }
  const words = [...bySpelling.values()];
  const correctable = words.filter(({ sound }) => sound.length >= SHORTEST_CORRECTED);
  return { bySound: groupBy(words, ({ sound }) => sound), byInitial: groupBy(correctable, ({ sound }) => sound[0]) };
});

/** A word as the catalogue spells it, or as another language does. Brands have no other spellings. */
export function recognise(word: string): Reading | undefined {
  const sound = soundOf(word);
  const alike = vocabulary().bySound.get(sound);
  return alike && { sounds: [sound], sure: alike.some(({ spelling, isGeneric }) => isGeneric || spelling === word) };
}

function meaningOf(sound: string): string {
  const term = termSounding(sound);
  return term ? [...term.ingredients, ...term.classes].join() : sound;
}

const soundsOf = (words: KnownWord[]): string[] => distinct(words.map(({ sound }) => sound));
const agree = (sounds: string[]): boolean => distinct(sounds.map(meaningOf)).length === 1;

const isWithin = (typos: number, typed: string, known: string): boolean =>
  Math.abs(known.length - typed.length) <= typos && typosBetween(typed, known) <= typos;

/**
 * Reads a misspelt or cut-off word, keeping its first letter: iodine is not Lodine. A real medicine that the catalogue
 * lacks is often close to one that it has, so only the slips that people make are corrected: one letter, the
 * vowels, or two letters after the opening of a long generic name. Few of those are corrected with confidence.
 */
export function correct(word: string): Reading {
  if (word.length < SHORTEST_CORRECTED) return UNKNOWN;
  const { bySound, byInitial } = vocabulary();
  const sound = soundOf(word);
  const candidates = byInitial.get(sound[0]) ?? [];
  const opening = word.slice(0, OPENING);
  const opensAlike = (known: KnownWord): boolean => known.isGeneric && known.spelling.startsWith(opening);
  const isSlip = (known: KnownWord): boolean =>
    isWithin(1, word, known.spelling) ||
    (word[0] === known.spelling[0] && consonantsOf(sound) === consonantsOf(known.sound)) ||
    (known.isGeneric && isWithin(1, sound, known.sound)) ||
    (opensAlike(known) && sound.length >= SHORTEST_WITH_TWO_TYPOS);

  const nearby = candidates.filter((known) => isWithin(2, sound, known.sound));
  const slips = nearby.filter(isSlip);
  const closest = slips.filter((known) => isWithin(1, sound, known.sound));
  const completions = candidates.filter((known) => known.sound.startsWith(sound) && opensAlike(known));
  const readings = closest.length === 0 && agree(soundsOf(completions)) ? completions : closest;
  if (readings.length === 0) return { sounds: soundsOf(slips), sure: false };

  const hasNoRival = (): boolean =>
    agree([...soundsOf([...completions, ...nearby]), ...[...bySound.keys()].filter((key) => isWithin(1, sound, key))]);
  return {
    sounds: soundsOf(readings),
    sure: word.length >= SHORTEST_SURE && readings.some(opensAlike) && hasNoRival(),
  };
}
