import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';

/** E.164, or null when the text is no phone number. E.164 cannot hold an extension. A national number needs `country`. */
export function toE164(typed: string, country?: CountryCode): string | null {
  const phone = parsePhoneNumberFromString(typed.trim().replace(/^00/, '+'), {
    defaultCountry: country,
    extract: false,
  });
  return phone?.isPossible() && !phone.ext ? phone.number : null;
}
