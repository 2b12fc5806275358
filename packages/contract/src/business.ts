import { z } from 'zod';
import { contentLanguage } from './languages';
import { email, id, instant, requiredText, typedPhone } from './values';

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
