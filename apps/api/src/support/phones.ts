import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { fieldRefusal } from './refusal';

/** The number in E.164, reading one without a country code as local to the business. */
export function parsePhone(typed: string, country: string): string | null {
  const phone = parsePhoneNumberFromString(typed, isSupportedCountry(country) ? country : undefined);
  // A local number that is a digit short still has a possible length, thanks to its leading zero.
  const isAcceptable = typed.startsWith('+') ? phone?.isPossible() : phone?.isValid();
  return phone && isAcceptable ? phone.number : null;
}

export function requirePhone(typed: string, country: string, field = 'phone'): string {
  const phone = parsePhone(typed, country);
  if (!phone) throw fieldRefusal(field, 'phone_invalid');
  return phone;
}
