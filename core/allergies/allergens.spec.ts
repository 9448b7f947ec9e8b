import { expect, it } from 'vitest';
import { codeOfAllergen, suggestAllergens } from './allergens';

it.each([
  ['peni', 'Penicillin'],
  ['sulf', 'Sulfa'],
  ['lat', 'Latex'],
  ['asprin', 'Aspirin'],
  ['penicilina', 'Penicilinas'],
  ['cacah', 'Cacahuete'],
])('suggests for %s: %s', (typed, name) => {
  expect(suggestAllergens(typed)).toContain(name);
});

it('suggests nothing for one letter or an unknown word', () => {
  expect([suggestAllergens('p'), suggestAllergens('Quelbinor')]).toEqual([[], []]);
});

it('gives a code only to one known ingredient', () => {
  expect(['Amoxil', 'penicillin', 'Augmentin', 'latex', 'amoxicillin, Quelbinor'].map(codeOfAllergen)).toEqual([
    '723',
    null,
    null,
    null,
    null,
  ]);
});
