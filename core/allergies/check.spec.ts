import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CLASSES, INGREDIENTS, membersOf, PRODUCTS } from '../drugs/catalogue';
import { recognise } from '../drugs/correction';
import { precautionsFor } from '../drugs/medicine';
import { i18n } from '../languages';
import { checkAllergies } from './check';
import { describeAllergy, explainConflict } from './wording';

const check = (allergens, name, rxcui = null) =>
  checkAllergies(
    [allergens].flat().map((allergen) => ({ allergen })),
    { name, rxcui },
  );
const verdictOf = (allergens, name) => check(allergens, name).verdict;
const wordsIn = (language) => ({ language, t: i18n.getFixedT(language) });

const GRAVITY = ['clear', 'unchecked', 'caution', 'block'];
const anyName = fc.constantFrom(
  ...[...INGREDIENTS, ...PRODUCTS].flatMap(({ name = [], brands = [] }) => [name, brands].flat()),
);
const allergen = fc.oneof(anyName, fc.constantFrom(...CLASSES.map(({ label }) => label.en)));

it('gives each hard case its verdict', () => {
  const lines = readFileSync(new URL('hardCases.tsv', import.meta.url), 'utf8')
    .trim()
    .split('\n');
  const cases = lines.slice(2).map((line) => line.split('\t'));
  expect(cases.length).toBeGreaterThan(300);
  expect(cases.map(([, text, medicine]) => [verdictOf(text, medicine), text, medicine])).toEqual(cases);
});

describe('across the whole catalogue', () => {
  it('blocks every other name and brand of an ingredient, both ways', () => {
    const missed = INGREDIENTS.flatMap(({ name, names = [], brands = [] }) =>
      [name, ...names, ...brands].filter(
        (other) => verdictOf(name, other) !== 'block' || verdictOf(other, name) !== 'block',
      ),
    );
    expect(missed).toEqual([]);
  });

  it('never clears an ingredient against its own name with a letter dropped or swapped', () => {
    const slipsOf = (name) =>
      [...name].flatMap((letter, at) => {
        const next = name[at + 1] ?? '';
        const middles = [next, next + letter];
        return middles.map((middle) => name.slice(0, at) + middle + name.slice(at + 2));
      });
    const words = INGREDIENTS.map(({ name }) => name).filter((name) => /^[a-z]+$/.test(name));
    // A slip that spells another medicine is that medicine: aclidinium and clidinium.
    const isCleared = (slip, name) => !recognise(slip) && verdictOf(slip, name) === 'clear';
    expect(words.flatMap((name) => slipsOf(name).filter((slip) => isCleared(slip, name)))).toEqual([]);
  });

  it('blocks a combination for each thing in it', () => {
    const missed = PRODUCTS.flatMap(({ ingredients, contains = [], names = [], brands = [] }) =>
      [...ingredients, ...contains].flatMap((part) =>
        [...names, ...brands].filter((name) => verdictOf(part, name) !== 'block'),
      ),
    );
    expect(missed).toEqual([]);
  });

  it('blocks every member of a class that is named, in either language', () => {
    const missed = CLASSES.flatMap(({ id, label }) =>
      membersOf(id).filter((member) => [label.en, label.es].some((name) => verdictOf(name, member) !== 'block')),
    );
    expect(missed).toEqual([]);
  });
});

describe('for any pair', () => {
  it('ignores case, accents, spacing and directions', () => {
    fc.assert(
      fc.property(allergen, anyName, (text, name) => {
        const typed = `  ${text.toUpperCase().replace('E', 'É')}  (rash) `;
        expect(verdictOf(typed, `${name.toLowerCase()}  tablet 10 mg, twice daily`)).toBe(verdictOf(text, name));
      }),
      { numRuns: 500 },
    );
  });

  it('gives a list the gravest verdict of its items, in one field or several', () => {
    fc.assert(
      fc.property(fc.array(allergen, { minLength: 1, maxLength: 4 }), anyName, (texts, name) => {
        const gravest = GRAVITY[Math.max(...texts.map((text) => GRAVITY.indexOf(verdictOf(text, name))))];
        expect([verdictOf(texts, name), verdictOf(texts.join(', '), name)]).toEqual([gravest, gravest]);
      }),
      { numRuns: 500 },
    );
  });

  it('never clears a text with an unknown part', () => {
    fc.assert(
      fc.property(allergen, anyName, fc.stringMatching(/^qzx[a-z]{0,9}$/), (text, name, unknown) => {
        expect(verdictOf(`${text} ${unknown}`, name)).not.toBe('clear');
        expect(verdictOf(text, `${unknown} ${name}`)).not.toBe('clear');
      }),
    );
  });

  it('answers for any text at all', () => {
    const text = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
    fc.assert(fc.property(text, text, (first, second) => GRAVITY.includes(verdictOf(first, second))));
  });
});

it('reads no further than a name may be long, and so does not clear', () => {
  expect(verdictOf(`latex${' '.repeat(1_000_000)}penicillin`, 'amoxicillin')).toBe('unchecked');
});

it('takes no word for a property of an object', () => {
  expect(verdictOf('constructor', '__proto__')).toBe('unchecked');
});

it('uses a code as well as the name, since either may be the wrong one', () => {
  expect(check('penicillin', 'the pink syrup', '723').verdict).toBe('block');
  expect(check('penicillin', 'amoxicillin', '6809').verdict).toBe('block');
  expect(checkAllergies([{ allergen: 'Quelbinor', rxcui: '0' }], { name: 'Zorvatrexa', rxcui: '0' }).verdict).toBe(
    'block',
  );
});

it('skips a removed allergy', () => {
  const removed = { allergen: 'penicillin', removedAt: '2030-01-01T00:00:00.000Z' };
  expect(checkAllergies([removed], { name: 'amoxicillin' }).verdict).toBe('clear');
});

it('lists blocks before cautions, and what it could not check beside them', () => {
  expect(check(['ceftriaxone', 'Quelbinor', 'latex', 'PCN'], 'amoxicilin')).toMatchObject({
    verdict: 'block',
    conflicts: [
      { allergy: { allergen: 'PCN' }, level: 'block' },
      { allergy: { allergen: 'ceftriaxone' }, level: 'caution' },
    ],
    unknownAllergies: [{ allergen: 'Quelbinor' }],
    unknownMedicine: false,
  });
});

it('says what a misspelt medicine was taken for', () => {
  expect(check('latex', 'metfromin')).toMatchObject({ verdict: 'clear', correctedTo: ['metformin'] });
  expect(check('latex', 'Lazix')).toMatchObject({ verdict: 'unchecked', correctedTo: ['furosemide'] });
});

describe('a real name that the catalogue lacks', () => {
  it.each(['Clinidine', 'Chromelin'])('is never cleared as its look-alike, nor given its precautions: %s', (name) => {
    expect([verdictOf('latex', name), verdictOf(name, 'metformin')]).toEqual(['unchecked', 'unchecked']);
    expect(precautionsFor({ name }, 'en')).toEqual([]);
  });

  it.each([
    ['lysine', 'lisinopril'],
    ['methionine', 'methylphenidate'],
    ['glimepiride', 'avanafil'],
    ['loratadine', 'cladribine'],
    ['ciprofloxacin', 'Ceprotin'],
  ])('raises no alarm from a far likeness: %s and %s', (text, name) => {
    expect(verdictOf(text, name)).toBe('unchecked');
  });

  it('warns from a near likeness, and says that it guessed', () => {
    const [conflict] = check('Demoral', 'meperidine').conflicts;
    expect(explainConflict(conflict, wordsIn('en'))).toMatch(/^An unknown name .* contains meperidine\.$/);
  });
});

it.each([
  ['PCN', 'Augmentin', 'en', 'Amoxicillin is one of the penicillins.'],
  ['PCN', 'Augmentin', 'es', 'Amoxicillin pertenece al grupo «penicilinas».'],
  ['Tylenol', 'Percocet', 'en', 'This medicine contains acetaminophen.'],
  ['penicillin', 'penicillin', 'en', 'This name can mean any of the penicillins'],
  ['protamine', 'Humulin N', 'en', 'This medicine contains protamine, although its name may not say so.'],
  ['ampicillin', 'Keflex', 'en', 'Cephalexin has the same side chain as ampicillin'],
  ['Lipitor', 'Crestor', 'en', 'Rosuvastatin and atorvastatin are both statins.'],
  ['codeine', 'oxycodone', 'en', 'of the same family as codeine'],
  ['codeine', 'fentanyl', 'en', 'of another family than codeine'],
  ['Lantus', 'Humalog', 'en', 'insulin cannot simply be stopped'],
])('explains %s against %s in %s', (text, name, language, sentence) => {
  expect(explainConflict(check(text, name).conflicts[0], wordsIn(language))).toContain(sentence);
});

it('describes an allergy with or without its reaction', () => {
  const allergy = { allergen: 'Penicillin', severity: 'severe' };
  expect(describeAllergy({ ...allergy, reaction: 'Hives' }, wordsIn('en'))).toBe('Penicillin (severe: Hives)');
  expect(describeAllergy({ ...allergy, reaction: '' }, wordsIn('es'))).toBe('Penicillin (grave)');
});
