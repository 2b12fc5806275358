import { z } from 'zod';
import { instant } from './values';

export const orderingErrors = {
  ordering_off: { status: 409, message: "This branch doesn't take online orders." },
  ordering_paused: { status: 409, message: 'This branch has paused online orders.' },
  ordering_closed: { status: 409, message: 'This branch is closed right now.' },
};

export const orderingPauses = ['20_minutes', '60_minutes', 'rest_of_day'] as const;
export type OrderingPause = (typeof orderingPauses)[number];

export const updateOrderingInput = z
  .object({
    enabled: z.boolean(),
    preparationMinutes: z.int().min(1).max(240),
    /** Null ends a pause. */
    pause: z.enum(orderingPauses).nullable(),
  })
  .partial();
export type UpdateOrderingInput = z.infer<typeof updateOrderingInput>;

export const onlineOrderingSchema = z.object({
  /** Orders are taken only while `open`. `closed` is outside the opening hours. */
  state: z.enum(['open', 'off', 'paused', 'closed']),
  enabled: z.boolean(),
  preparationMinutes: z.int(),
  pausedUntil: instant.nullable(),
  localPausedUntil: z.string().nullable(),
});
export type OnlineOrdering = z.infer<typeof onlineOrderingSchema>;
