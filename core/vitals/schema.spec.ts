import fc from 'fast-check';
import { expect, it } from 'vitest';
import { START } from '../../tests/support/vitals';
import { problemsOf } from '../api/refusal';
import { readingInput } from './schema';
import { metricOf, UNITS, type Unit } from './units';

const ID = '11111111-1111-4111-8111-111111111111';
const parse = (unit: Unit, value1: number, fields = {}) =>
  readingInput.safeParse({ id: ID, patientId: ID, takenAt: START, metric: metricOf(unit), unit, value1, ...fields });
const problems = (result) =>
  result.success ? [] : problemsOf(result.error).map(({ field, code }) => `${field} ${code}`);

it.each([
  ['mg/dL', 19, 20, 600, 601],
  ['mmol/L', 1, 1.1, 33.3, 33.4],
  ['kg', 19.9, 20, 300, 300.1],
  ['lb', 44, 44.1, 661.3, 661.4],
] as const)('takes %s up to each end of what can be measured', (unit, under, lowest, highest, over) => {
  const outcomes = [under, lowest, highest, over].map((value) => problems(parse(unit, value)));
  expect(outcomes).toEqual([['value1 out_of_range'], [], [], ['value1 out_of_range']]);
});

it('needs a systolic pressure above the diastolic', () => {
  expect(problems(parse('mmHg', 80, { value2: 90 }))).toEqual(['value1 systolic_not_above_diastolic']);
  expect(problems(parse('mmHg', 90, { value2: 90 }))).toEqual(['value1 systolic_not_above_diastolic']);
  expect(problems(parse('mmHg', 120))).toEqual(['value2 required']);
  expect(problems(parse('mmHg', 120, { value2: 29 }))).toEqual(['value2 out_of_range']);
});

it('stores HI and LO as the ends of the range, for glucose only', () => {
  expect(parse('mmol/L', 0, { beyondRange: 'high' }).data).toMatchObject({ value1: 600, unit: 'mg/dL' });
  expect(parse('mg/dL', 0, { beyondRange: 'low' }).data).toMatchObject({ value1: 20 });
  expect(problems(parse('kg', 70, { beyondRange: 'low' }))).toEqual(['beyondRange invalid']);
});

it('refuses the unit of another vital', () => {
  expect(problems(parse('kg', 100, { metric: 'glucose' }))).toEqual(['unit wrong_unit']);
});

it('takes a glucose as from a device exactly when it names the meter', () => {
  expect(problems(parse('mg/dL', 100, { source: 'device' }))).toEqual(['deviceId required']);
  expect(parse('mg/dL', 100, { deviceId: ID, seqKey: '1' }).data?.source).toBe('device');
  expect(parse('kg', 70, { source: 'device' }).data?.source).toBe('device');
});

it('takes its own output unchanged, so that a queued reading is converted once', () => {
  fc.assert(
    fc.property(fc.constantFrom(...UNITS), fc.integer({ min: 10, max: 3000 }), (unit, tenths) => {
      const first = parse(unit, tenths / 10, { value2: 50 });
      fc.pre(first.success);
      expect(readingInput.parse(first.data)).toEqual(first.data);
    }),
  );
});
