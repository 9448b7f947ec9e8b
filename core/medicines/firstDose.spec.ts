import { describe, expect, it } from 'vitest';
import { aMark, anOrder, inMay } from '../../tests/support/medicines';
import { hastenedDose, doseMaybeOwed } from './firstDose';

const UTC = { timeZone: 'UTC' };
const order = anOrder();
const givenAtEight = { order, marks: [aMark(order, inMay(6, '08:00'))] };
const at = (...times: string[]) => anOrder({ times });

describe('whether a dose is still owed', () => {
  it('is asked for the latest time that passed today', () => {
    expect(doseMaybeOwed(at('08:00', '12:00', '20:00'), UTC, inMay(6, '14:00'))).toBe(inMay(6, '12:00'));
  });

  it('is not asked before the first time, or for an order that starts later', () => {
    expect(doseMaybeOwed(order, UTC, inMay(6, '07:59'))).toBeNull();
    expect(doseMaybeOwed({ ...order, startDate: '2031-05-07' }, UTC, inMay(6, '14:00'))).toBeNull();
  });

  it('is asked for a waiting dose that the change would withdraw, also across midnight', () => {
    const late = { order: at('23:30'), marks: [] };
    const changed = { ...late.order, startDate: '2031-05-07' };
    expect(doseMaybeOwed(changed, UTC, inMay(7, '00:10'), late)).toBe(inMay(6, '23:30'));
    expect(doseMaybeOwed(changed, UTC, inMay(7, '00:30'), late)).toBeNull();
    expect(doseMaybeOwed(at('21:00'), UTC, inMay(6, '08:20'), { order, marks: [] })).toBe(inMay(6, '08:00'));
    expect(doseMaybeOwed(at(), UTC, inMay(6, '08:20'), { order, marks: [] })).toBeNull();
  });

  it('is not asked again once the owed dose was given', () => {
    const owing = anOrder({ dueFrom: inMay(6, '10:00'), owedAt: inMay(6, '10:00') });
    const marks = [aMark(owing, inMay(6, '10:00'))];
    expect(doseMaybeOwed(order, UTC, inMay(6, '10:30'), { order: owing, marks })).toBeNull();
  });

  it('is not asked when the former order’s dose was marked', () => {
    expect(doseMaybeOwed(order, UTC, inMay(6, '14:00'), givenAtEight)).toBeNull();
    expect(doseMaybeOwed(order, UTC, inMay(6, '08:20'), { order, marks: [] })).toBe(inMay(6, '08:00'));
  });
});

describe('a change that brings the next dose forward', () => {
  it('is asked about when the dose would follow one just given', () => {
    expect(hastenedDose(at('09:00'), UTC, inMay(6, '08:30'), givenAtEight)).toBe(inMay(6, '09:00'));
    expect(hastenedDose(at('20:00'), UTC, inMay(6, '08:30'), givenAtEight)).toBe(inMay(6, '20:00'));
  });

  it('is asked about when a weekly medicine moves to a nearer day', () => {
    const weekly = { ...givenAtEight, order: { ...order, weekdays: [2] } };
    expect(hastenedDose(anOrder({ weekdays: [4] }), UTC, inMay(7, '12:00'), weekly)).toBe(inMay(8, '08:00'));
  });

  it('is asked about again when a second change would bring back the dose that the first left out', () => {
    const waived = { ...givenAtEight, order: { ...order, times: ['09:00'], dueFrom: inMay(6, '09:01') } };
    expect(hastenedDose(at('09:00'), UTC, inMay(6, '08:40'), waived)).toBe(inMay(6, '09:00'));
  });

  it('is not asked about when the gap stays much the same, or nothing was given', () => {
    expect(hastenedDose(at('08:00'), UTC, inMay(6, '08:30'), givenAtEight)).toBeNull();
    expect(hastenedDose(at('07:00'), UTC, inMay(6, '08:30'), givenAtEight)).toBeNull();
    expect(hastenedDose(at('09:00'), UTC, inMay(6, '08:30'), { order, marks: [] })).toBeNull();
  });
});
