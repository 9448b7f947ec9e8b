import fc from 'fast-check';
import { expect, it } from 'vitest';
import { INGREDIENTS, PRODUCTS } from './catalogue';
import { identifyMedicine } from './medicine';
import { MAX_RESULTS, searchDrugs } from './search';

const best = (query) => searchDrugs(query, 'en')[0];

it.each([
  ['metf', 'metformin'],
  ['metfromin', 'metformin'],
  ['lisnop', 'lisinopril'],
  ['  METFORMÍNA ', 'metformin'],
  ['Metformin HCl ER 500 mg', 'metformin'],
  ['glargine', 'insulin glargine'],
  ['Lantus Solostar U-100', 'Lantus'],
  ['tylenol p', 'Tylenol PM'],
  ['paracetamol', 'acetaminophen'],
  ['lisinopril hctz', 'lisinopril / hydrochlorothiazide'],
  ['Telmisartan-Hydrochlorothiazid', 'telmisartan / hydrochlorothiazide'],
  ['Acetaminophen-Cod #3', 'acetaminophen / codeine'],
  ['potassium', 'potassium chloride'],
  ['iron', 'ferrous sulfate'],
  ['penicillin', 'penicillin V'],
  ['statin', 'atorvastatin'],
])('finds “%s” as %s', (query, name) => {
  expect(best(query).name).toBe(name);
});

it('finds every ingredient and brand first by its own name', () => {
  const names = [...INGREDIENTS, ...PRODUCTS].flatMap(({ name = [], brands = [] }) => [name, brands].flat());
  expect(names.filter((name) => best(name)?.name !== name)).toEqual([]);
});

it('gives a code to an ingredient, and none to a brand or combination', () => {
  expect(best('amoxicillin')).toMatchObject({ rxcui: '723', ingredients: ['amoxicillin'] });
  expect(best('Augmentin')).toMatchObject({ rxcui: null, ingredients: ['amoxicillin', 'clavulanate'] });
});

it.each(['NovoLog 70/30', 'insulin lispro protamine', 'Prometrium 100 mg'])(
  'keeps the hidden ingredient of %s in the name that is ordered',
  (query) => {
    expect(identifyMedicine({ name: best(query).name }).contains).toHaveLength(1);
  },
);

it.each(['', '  ', '500 mg', 'peanut', 'Zorvatrexa'])('finds nothing for “%s”', (query) => {
  expect(searchDrugs(query, 'en')).toEqual([]);
});

it('gives a short list of distinct medicines with precautions, whatever is typed', () => {
  fc.assert(
    fc.property(fc.oneof(fc.stringMatching(/^[a-z]{1,5}$/), fc.string({ unit: 'binary' })), (query) => {
      const drugs = searchDrugs(query, 'es');
      expect(drugs.length).toBeLessThanOrEqual(MAX_RESULTS);
      expect(new Set(drugs.map(({ name }) => name)).size).toBe(drugs.length);
      expect(drugs.filter(({ precautions }) => !precautions)).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
