import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toE164 } from '../../core/patients/phone';
import { dialledPart, maskFor, storedPhone } from './phoneText';

it.each([
  ['(202) 555-0143', 'US', '+12025550143'],
  ['1-202-555-0143', 'US', '+12025550143'],
  ['\u202a+1 202\u2011555\u20110143\u202c', 'ES', '+12025550143'],
  ['tel:+1.202.555.0143', undefined, '+12025550143'],
  ['0044 20 7946 0958', 'US', '+442079460958'],
  ['+44 (0)20 7946 0958', 'US', '+442079460958'],
  ['020 7946 0958', 'GB', '+442079460958'],
  ['＋３４ ６１２ ３４５ ６７８', 'US', '+34612345678'],
])('stores %s, typed in %s, as %s', (typed, country, stored) => {
  expect(storedPhone(dialledPart(typed), country)).toBe(stored);
});

it.each(['555 01', 'ask the nurse'])('does not make a number out of %s', (typed) => {
  expect(storedPhone(dialledPart(typed), 'US')).not.toMatch(/^\+/);
});

it('keeps a number with an extension as typed, for the form to refuse', () => {
  const typed = '+1 202 555 0143 ext. 12';
  expect(storedPhone(dialledPart(typed), 'US')).toBe(typed);
  expect(toE164(typed)).toBeNull();
});

it('has a place in the mask for every digit, and ends on one', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\+?\d{1,18}$/),
      fc.constantFrom('US', 'GB', 'ES', 'MX', undefined),
      (text, country) => {
        const mask = maskFor(text, country)!;
        expect(mask.filter((place) => place instanceof RegExp)).toHaveLength(text.replace('+', '').length);
        expect(mask.at(-1)).toBeInstanceOf(RegExp);
      },
    ),
  );
});
