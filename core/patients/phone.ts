import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';

/** E.164, or null when the text is no phone number. A national number needs `country`. */
export function toE164(typed: string, country?: CountryCode): string | null {
  const phone = parsePhoneNumberFromString(typed.replace(/^\s*00/, '+'), country);
  return phone?.isPossible() ? phone.number : null;
}
