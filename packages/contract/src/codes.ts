import { z } from 'zod';

/** Leaves out 0, O, 1, I and L, which people mix up when they read a code aloud. */
export const codeAlphabet = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function normalizeCode(typed: string): string {
  return typed.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}

/** `ABCDEFGHJK` → `ABCDE-FGHJK` */
export function formatCode(code: string): string {
  return code.replace(/(.{5})(?=.)/g, '$1-');
}

export const mailedCodeLength = 15;

export const mailedCodeParams = z.object({
  code: z.string().regex(new RegExp(`^[${codeAlphabet}]{${mailedCodeLength}}$`)),
});
