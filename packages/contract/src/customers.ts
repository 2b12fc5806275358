import { z } from 'zod';
import { businessParams } from './business';
import { readerLanguage } from './languages';
import { id, requiredText, typedPhone } from './values';

export const customerErrors = {
  phone_invalid: { status: 422, message: "That doesn't look like a phone number." },
  phone_taken: { status: 409, message: 'Another customer already has this number.' },
  phone_verified: { status: 409, message: 'This customer changes their number in their own app.' },
};

export const customerSchema = z.object({
  id,
  displayName: z.string(),
  phone: z.string().nullable(),
  language: z.string(),
});
export type Customer = z.infer<typeof customerSchema>;

export const customerFields = z.object({ displayName: requiredText(120), phone: typedPhone });

export const correctCustomerInput = customerFields.partial();
export type CorrectCustomerInput = z.infer<typeof correctCustomerInput>;

export const platformCustomerInput = z.object({
  externalId: requiredText(200),
  displayName: customerFields.shape.displayName,
  language: readerLanguage,
  phone: typedPhone.nullish(),
  pushToken: requiredText(1000).nullish(),
  pushOptOut: z.boolean().optional(),
});
export type PlatformCustomerInput = z.infer<typeof platformCustomerInput>;

export const platformCustomerSchema = customerSchema.extend({
  externalId: z.string().nullable(),
  pushOptOut: z.boolean(),
});

export const customerParams = businessParams.extend({ customerId: id });
