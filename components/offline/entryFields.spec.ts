import { expect, it } from 'vitest';
import { wordingFor } from '../../core/languages/wording';
import { correctableFields, correctedBody } from './entryFields';

const wording = wordingFor('es', { timeZone: 'UTC', glucoseUnit: 'mmol/L', weightUnit: 'lb' });
const entry = (type: string, body: object, refusal: object = { code: 'invalid' }): any => ({
  type,
  body,
  record: body,
  refusal,
});
const glucose = { metric: 'glucose', value1: 143, unit: 'mg/dL', takenAt: '2027-01-06T08:00:00.000Z', note: null };
const correct = (refused: any, typed: any) => correctedBody(refused, correctableFields(refused, wording), typed);

it("takes a retyped value in the facility's unit, with a decimal comma", () => {
  expect(correct(entry('reading', glucose), { value1: ' 8,5 ' })).toMatchObject({ value1: 8.5, unit: 'mmol/L' });
});

it('leaves an untouched value unrounded', () => {
  expect(correct(entry('reading', glucose), { value1: '7,9' })).toEqual(glucose);
});

it("offers nothing to retype in a meter's reading", () => {
  expect(correctableFields(entry('reading', { ...glucose, seqKey: '1' }), wording)).toEqual([]);
});

it("asks for an override's reason, and never for another medicine's name", () => {
  const order = entry('medication', { name: 'amoxicillin', dose: '500 mg' }, { code: 'allergy_conflict' });
  expect(correctableFields(order, wording).map(({ name }) => name)).toEqual(['dose', 'overrideReason']);
});
