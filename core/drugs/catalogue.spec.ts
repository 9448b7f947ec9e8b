import { expect, it } from 'vitest';
import { RULES } from '../allergies/crossReactions';
import { en } from '../languages/en';
import { LANGUAGES } from '../languages';
import {
  CLASSES,
  classWithId,
  INGREDIENTS,
  membersOf,
  OTHER_ALLERGENS,
  PRECAUTIONS,
  PRODUCTS,
  substanceNamed,
} from './catalogue';
import words from './data/words.json';
import { allTerms } from './lexicon';
import { precautionsFor } from './medicine';

const entries = [...INGREDIENTS, ...OTHER_ALLERGENS, ...PRODUCTS, ...CLASSES];
const all = (key, items = entries) => items.flatMap((entry) => entry[key] ?? []);
const repeated = (items) => items.filter((item, index) => items.indexOf(item) !== index);
const exists = (id) => substanceNamed(id) ?? classWithId(id);

it('names only substances, classes and precautions that exist', () => {
  expect([...all('ingredients'), ...all('contains')].filter((name) => !substanceNamed(name))).toEqual([]);
  expect(all('classes').filter((id) => !classWithId(id))).toEqual([]);
  expect([...all('mayMean'), ...all('after', words.describing)].filter((id) => !exists(id))).toEqual([]);
  expect(new Set(all('precautions'))).toEqual(new Set(Object.keys(PRECAUTIONS)));
});

it('uses each name, id and code once', () => {
  expect(repeated([...all('name'), ...all('id'), ...all('rxcui')])).toEqual([]);
  expect(all('rxcui').filter((code) => !/^\d+$/.test(code))).toEqual([]);
});

it('gives no phrase two meanings', () => {
  const meanings = new Map();
  const clashes = allTerms().filter(({ phrase, term: { ingredients, classes, contains } }) => {
    const meaning = JSON.stringify([ingredients, classes, contains]);
    const earlier = meanings.get(phrase) ?? meaning;
    meanings.set(phrase, meaning);
    return earlier !== meaning;
  });
  expect(clashes.map(({ phrase }) => phrase)).toEqual([]);
});

it('has a member in every class', () => {
  expect(CLASSES.filter(({ id }) => membersOf(id).length === 0)).toEqual([]);
});

it.each(LANGUAGES)('has precautions for every ingredient in %s', (language) => {
  expect(Object.values(PRECAUTIONS).filter((sentence) => !sentence[language])).toEqual([]);
  expect(INGREDIENTS.filter((ingredient) => precautionsFor(ingredient, language).length === 0)).toEqual([]);
});

it('has rules that name what exists, can be explained, and put blocks first', () => {
  const ids = ['within', 'allergens', 'medicines'].flatMap((key) => all(key, RULES));
  expect(ids.filter((id) => !exists(id))).toEqual([]);
  expect(all('why', RULES).filter((why) => !(why in en.allergies.why))).toEqual([]);
  expect(all('level', RULES).join(' ')).toMatch(/^(block )+(caution ?)+$/);
});
