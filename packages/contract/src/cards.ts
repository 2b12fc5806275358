import { z } from 'zod';
import { appliedCampaignSchema } from './campaigns';
import { codeAlphabet, normalizeCode } from './codes';
import { customerFields, customerSchema } from './customers';
import { searchQuery } from './paging';
import { programSchema } from './programs';
import { rewardSchema } from './rewards';
import { id, instant, requiredText } from './values';

export const cardErrors = {
  card_not_found: { status: 404, message: "That code isn't one of your loyalty cards." },
};

export const cardTokenLength = 10;
const cardCodePattern = new RegExp(`^(?:([0-9A-F]{32}):)?([${codeAlphabet}]{${cardTokenLength}})$`);

/** Reads a QR payload (`customerId:cardToken`) or a typed token. The id comes back without its dashes. */
export function parseCardCode(code: string): { customerId?: string; cardToken: string } | null {
  const [, customerId, cardToken] = cardCodePattern.exec(normalizeCode(code)) ?? [];
  return cardToken ? { customerId, cardToken } : null;
}

export const listedCardSchema = z.object({
  id,
  businessId: id,
  programId: id,
  customerId: id,
  stamps: z.int(),
  status: z.enum(['active', 'completed']),
  lastVisitAt: instant,
  createdAt: instant,
  customer: customerSchema,
  program: programSchema.pick({ name: true, stampsRequired: true, rewardText: true, status: true }),
});
export type ListedCard = z.infer<typeof listedCardSchema>;
export type CardStatus = ListedCard['status'];

export const cardSchema = listedCardSchema.extend({
  cardToken: z.string(),
  code: z.string(),
  rewards: z.array(rewardSchema),
  /** Only from a lookup: the best bonus, discount and offer for this customer at that branch now. */
  campaigns: z.array(appliedCampaignSchema).optional(),
});
export type Card = z.infer<typeof cardSchema>;

export const cardsQuery = searchQuery.extend({ customerId: id.optional(), branchId: id.optional() });
export type CardsQuery = z.infer<typeof cardsQuery>;

export const joinInput = customerFields.extend({ programId: id, branchId: id });
export type JoinInput = z.infer<typeof joinInput>;

export const joinedCardSchema = cardSchema.extend({ alreadyJoined: z.boolean() });
export type JoinedCard = z.infer<typeof joinedCardSchema>;

export const platformCardInput = z.object({ customerId: id, programId: id });
export type PlatformCardInput = z.infer<typeof platformCardInput>;

export const lookupInput = z.object({ code: requiredText(4000), branchId: id });
export type LookupInput = z.infer<typeof lookupInput>;
