import { hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { codeAlphabet } from '@mohur/contract';

/** A code that people can read out and type. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => codeAlphabet[randomInt(codeAlphabet.length)]).join('');
}

export const randomToken = () => randomBytes(32).toString('base64url');

export const digest = (value: string) => hash('sha256', value, 'base64url');

export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(digest(given)), Buffer.from(digest(expected)));
}
