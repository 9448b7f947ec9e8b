import { formatIncompletePhoneNumber, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import type { MaskArray } from 'react-native-mask-input';
import { toE164 } from '../../core/patients/phone';

const DIGIT = /\d/;

/** The digits and leading plus of a number as it is typed or pasted. Anything else is kept, to be refused by name. */
export function dialledPart(typed: string): string {
  const bare = typed
    .normalize('NFKC')
    .replace(/^\s*tel:/i, '')
    .replace(/[\s().\-/\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
  return /^\+?\d*$/.test(bare) ? bare : typed;
}

/** Groups the digits as the number's own country does. It never ends in a mark, which could not be deleted. */
export function maskFor(dialled: string, country?: CountryCode): MaskArray | undefined {
  if (!/^\+?\d+$/.test(dialled)) return undefined;
  const grouped = formatIncompletePhoneNumber(dialled, country).replace(/\D+$/, '');
  return [...grouped].map((character) => (DIGIT.test(character) ? DIGIT : character));
}

/** E.164 once the text is a whole number; until then the text itself, which the form refuses. */
export const storedPhone = (dialled: string, country?: CountryCode): string => toE164(dialled, country) ?? dialled;

/** Spaced so that a line never breaks inside it. */
export const phoneInWords = (e164: string): string =>
  parsePhoneNumberFromString(e164)?.formatInternational().replaceAll(' ', '\u00a0') ?? e164;
