import { z } from 'zod';
import { imageInput } from './images';
import { contentLanguage, contentLanguages } from './languages';
import { email, id, instant, requiredText, text, typedPhone } from './values';

export const businessErrors = {
  default_language_missing: { status: 422, message: 'Keep the main language among your languages.' },
};

export const businessSchema = z.object({
  id,
  name: z.string(),
  logoUrl: z.string().nullable(),
  coverUrl: z.string().nullable(),
  categories: z.array(z.string()),
  phone: z.string(),
  email: z.string(),
  website: z.string().nullable(),
  country: z.string(),
  currency: z.string(),
  defaultLanguage: contentLanguage,
  languages: z.array(contentLanguage),
  active: z.boolean(),
  createdAt: instant,
});
export type Business = z.infer<typeof businessSchema>;

export const createBusinessInput = z.object({
  name: requiredText(80),
  phone: typedPhone,
  email,
  country: z.string().trim().toUpperCase().length(2),
  currency: z.string().trim().toUpperCase().length(3),
  defaultLanguage: contentLanguage,
  ownerEmail: email,
});
export type CreateBusinessInput = z.infer<typeof createBusinessInput>;

export const businessActivationInput = z.object({ active: z.boolean() });

export const businessParams = z.object({ businessId: id });

const withScheme = (address: string) =>
  address === '' || address.includes('://') ? address : `https://${address}`;
const webAddressOrBlank = /^(https?:\/\/[^\s/.:@]+(\.[^\s/.:@]+)+(:\d+)?(\/\S*)?)?$/i;

export const businessFields = z.object({
  name: requiredText(80),
  logoUrl: imageInput,
  coverUrl: imageInput,
  categories: z
    .array(requiredText(40))
    .max(20)
    .overwrite((categories) => [...new Set(categories)]),
  phone: typedPhone,
  email,
  website: text(200).overwrite(withScheme).max(200).regex(webAddressOrBlank).nullable(),
  defaultLanguage: contentLanguage,
  languages: z.array(contentLanguage).min(1).max(contentLanguages.length),
});
export type BusinessFields = z.infer<typeof businessFields>;

export const updateBusinessInput = businessFields.partial();
export type UpdateBusinessInput = z.infer<typeof updateBusinessInput>;

export const setupSteps = ['profile', 'branch', 'program', 'team'] as const;
export type SetupStep = (typeof setupSteps)[number];

export const setupProgressSchema = z.object({
  done: z.record(z.enum(setupSteps), z.boolean()),
  dismissed: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgressSchema>;
