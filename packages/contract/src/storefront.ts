import { z } from 'zod';
import { openingPeriod } from './branches';
import { businessSchema } from './business';
import { campaignSchema } from './campaigns';
import { activeFormSchema } from './forms';
import { localizedTextSchema } from './languages';
import { menuCategorySchema, productSchema } from './menu';
import { onlineOrderingSchema } from './ordering';
import { programSchema } from './programs';
import { id } from './values';

/** Here `available` is also false for what is sold out at the branch. */
const shownProduct = productSchema.omit({ branchIds: true, soldOutBranchIds: true });

const shownCategory = menuCategorySchema
  .pick({ id: true, name: true, sortIndex: true })
  .extend({ products: z.array(shownProduct) });

const shownCampaign = campaignSchema.pick({
  id: true,
  type: true,
  title: true,
  body: true,
  coverUrl: true,
  startAt: true,
  endAt: true,
  multiplier: true,
  percentOff: true,
  weekdays: true,
  hours: true,
});

export const storefrontSchema = z.object({
  profile: businessSchema.omit({ active: true, createdAt: true }),
  branch: z.object({ id, name: z.string(), address: z.string(), timezone: z.string() }),
  hours: z.array(openingPeriod),
  openingNote: localizedTextSchema,
  ordering: onlineOrderingSchema,
  menu: z.object({ categories: z.array(shownCategory) }),
  programs: z.array(programSchema.omit({ businessId: true, branchIds: true, status: true, createdAt: true })),
  campaigns: z.array(shownCampaign),
  forms: z.array(activeFormSchema),
});
export type Storefront = z.infer<typeof storefrontSchema>;
