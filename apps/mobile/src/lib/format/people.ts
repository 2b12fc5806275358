import { parsePhoneNumberFromString } from 'libphonenumber-js';

export const formatPhone = (phone: string) =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;

export function initialsOf(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
