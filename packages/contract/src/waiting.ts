import { z } from 'zod';
import { instant } from './values';

const queueSchema = z.object({
  /** How many wait for an answer. */
  count: z.int(),
  /** When the latest of those that came from the customer app arrived. */
  latestArrivalAt: instant.nullable(),
  /** Differs after any change to the branch's list. */
  revision: z.string(),
});
export type Queue = z.infer<typeof queueSchema>;

export const waitingSchema = z.object({ orders: queueSchema, reservations: queueSchema });
export type Waiting = z.infer<typeof waitingSchema>;
