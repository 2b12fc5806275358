import { z } from 'zod';
import { id } from './values';

export const exportKinds = ['customers', 'menu', 'orders', 'reservations', 'responses'] as const;
export type ExportKind = (typeof exportKinds)[number];
export const exportParams = z.object({ kind: z.enum(exportKinds) });

export const exportQuery = z.object({
  branchId: id.optional(),
  /** How far back to go. Customers and the menu have no period. */
  days: z.coerce
    .number()
    .pipe(z.literal([7, 30, 90]))
    .optional(),
  /** Of the headings and statuses. */
  language: z.enum(['en', 'az']).default('en'),
});
export type ExportQuery = z.infer<typeof exportQuery>;
