import { expect, it } from 'vitest';
import { canCauseLows, factsAbout, isInsulin, lowersGlucose, precautionsFor, sharedIngredients } from './medicine';

it.each([
  ['Lantus SoloStar', true, true, true],
  ['insulina', true, true, true],
  ['Soliqua 100/33', true, true, true],
  ['glibenclamide', false, true, true],
  ['Glucovance', false, true, true],
  ['Prandin', false, true, true],
  ['Metformin HCl ER', false, false, true],
  ['Ozempic pen', false, false, true],
  ['glucagon', false, false, false],
  ['inulin', false, false, false],
  ['Zorvatrexa', false, false, false],
])('%s: insulin %s, causes lows %s, lowers glucose %s', (name, ...facts) => {
  expect([isInsulin, canCauseLows, lowersGlucose].map((holds) => holds({ name }))).toEqual(facts);
});

it('finds an ingredient that two medicines share, and no shared salt', () => {
  expect(sharedIngredients({ name: 'Norco 5/325' }, { name: 'paracetamol' })).toEqual(['acetaminophen']);
  expect(sharedIngredients({ name: 'losartan potassium' }, { name: 'potassium chloride' })).toEqual([]);
});

it('gathers the precautions of each ingredient and class, once each', () => {
  const sentences = precautionsFor({ name: 'Augmentin' }, 'en');
  expect(sentences).toEqual(expect.arrayContaining(['Avoid in penicillin allergy.', 'Give with food.']));
  expect(sentences).toEqual([...new Set(sentences)]);
  expect(precautionsFor({ name: 'Augmentin' }, 'es')).toContain('Evítelo si hay alergia a la penicilina.');
  expect(precautionsFor({ name: 'Zorvatrexa' }, 'en')).toEqual([]);
});

it('tells what a brand holds, hidden ingredients too', () => {
  expect(factsAbout({ name: 'Humulin N' }, 'en')).toMatchObject({
    contains: ['insulin isophane', 'protamine'],
    classes: ['human insulins'],
  });
  expect(factsAbout({ name: 'Janumet' }, 'en')).toMatchObject({ brands: [], code: [] });
});
