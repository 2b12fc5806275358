import { z } from 'zod';
import { localDate } from './values';

export const todaySchema = z.object({
  date: localDate,
  stamps: z.int(),
  redemptions: z.int(),
  orders: z.int(),
  reservations: z.int(),
});
export type Today = z.infer<typeof todaySchema>;
