import { z } from 'zod';
import { analyticsPeriods } from './analytics';
import { id } from './values';

export const exportKinds = ['customers', 'menu', 'orders', 'reservations', 'responses', 'analytics'] as const;
export type ExportKind = (typeof exportKinds)[number];
export const exportParams = z.object({ kind: z.enum(exportKinds) });

export const exportQuery = z.object({
  branchId: id.optional(),
  /** By default all time, or 30 days for analytics. Customers and the menu have no period. */
  days: z.coerce.number().pipe(z.literal(analyticsPeriods)).optional(),
  /** Of the headings and statuses. */
  language: z.enum(['en', 'az']).default('en'),
});
export type ExportQuery = z.infer<typeof exportQuery>;
