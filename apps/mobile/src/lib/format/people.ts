import type { TeamMember } from '@mohur/contract';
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

/** Someone who hasn't accepted their invitation has no name yet. */
export const nameOfMember = (member: TeamMember) => member.displayName || member.email;
