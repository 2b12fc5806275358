import { z } from 'zod';

/** ISO 8601 in UTC with milliseconds, so two instants compare as strings. */
export type Instant = string;
/** What a branch's clock reads, such as `2027-03-10T19:00`. */
export type WallTime = string;
/** A day on a branch's calendar, such as `2027-03-10`. */
export type LocalDate = string;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const isStorable = (value: string) => !value.includes('\0') && !/[\ud800-\udfff]/u.test(value);
const isInThisCentury = (value: string) => value.startsWith('20');

/** Whether no value is given twice. */
export function areDistinct(values: (string | undefined)[]) {
  const given = values.filter(Boolean);
  return new Set(given).size === given.length;
}

export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });
export const idList = (most: number) =>
  z
    .array(id)
    .max(most)
    .overwrite((ids) => [...new Set(ids)]);

export const text = (longest: number) =>
  z.string().trim().max(longest).refine(isStorable, 'invalid_characters');
export const requiredText = (longest: number) => text(longest).min(1);

export const email = z.string().trim().toLowerCase().max(254).check(z.email());
export const typedPhone = requiredText(30);

/** A yes or no in a query or a multipart field, where everything is text. */
export const flag = z.stringbool().meta({ enum: ['true', 'false'] });

export const instant = z.iso.datetime();
export const instantInput = z.iso
  .datetime({ offset: true })
  .refine(isInThisCentury)
  .transform((value) => new Date(value).toISOString());
export const localDate = z.iso.date().refine(isInThisCentury);
export const timeOfDay = z.iso.time({ precision: -1 });
export const wallTime = z.iso
  .datetime({ local: true, precision: -1 })
  .length(16, 'invalid')
  .refine(isInThisCentury);

const idempotencyKey = requiredText(200);
export const requiredKeyHeaders = z.looseObject({ 'idempotency-key': idempotencyKey });
export const optionalKeyHeaders = z.looseObject({ 'idempotency-key': idempotencyKey.optional() });

export const noContent = z.void();
