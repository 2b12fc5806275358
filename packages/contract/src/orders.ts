import { z } from 'zod';
import { customerParams, customerSchema } from './customers';
import { localizedTextSchema } from './languages';
import { optionChoiceSchema } from './menu';
import { pageQuery } from './paging';
import { id, idList, instant, text } from './values';

export const orderErrors = {
  product_unavailable: { status: 409, message: "{{name}} isn't available right now." },
  options_invalid: { status: 409, message: 'Choose the options for {{name}} again.' },
  order_moved: { status: 409, message: 'This order is at another step now.' },
  order_locked: { status: 409, message: "An order that is ready, done or cancelled can't be changed." },
  order_changed: {
    status: 409,
    message: 'Someone else has just changed this order. Check it and try again.',
  },
  order_customer_fixed: { status: 409, message: 'An online order stays with the customer who placed it.' },
};

export const orderStatuses = ['new', 'in_progress', 'ready', 'done', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];
const orderStatus = z.enum(orderStatuses);

/** The one step forward from each open status. An open order may also be cancelled. */
export const nextOrderStatus = { new: 'in_progress', in_progress: 'ready', ready: 'done' } as const;
export type OpenOrderStatus = keyof typeof nextOrderStatus;

export const isOrderOpen = (status: OrderStatus): status is OpenOrderStatus => status in nextOrderStatus;

export const canMoveOrder = (from: OrderStatus, to: OrderStatus) =>
  isOrderOpen(from) && (to === nextOrderStatus[from] || to === 'cancelled');

export const canEditOrder = (status: OrderStatus) => status === 'new' || status === 'in_progress';

/** A new order that has waited this long is overdue. */
export const answerWithinMinutes = 5;

/** With the menu's highest price, these keep any total a safe integer. */
export const orderLimits = { lines: 100, qty: 999, choices: 50, label: 60, note: 500, reason: 200 };

const orderItemInput = z.object({
  productId: id,
  qty: z.int().min(1).max(orderLimits.qty),
  choiceIds: idList(orderLimits.choices).optional(),
  note: text(orderLimits.note).nullish(),
});

const orderFields = z.object({
  tableLabel: text(orderLimits.label).nullish(),
  note: text(orderLimits.note).nullish(),
  customerId: id.nullish(),
  items: z.array(orderItemInput).min(1).max(orderLimits.lines),
});
export type OrderFields = z.infer<typeof orderFields>;

export const createOrderInput = orderFields.extend({ branchId: id });
export type CreateOrderInput = z.infer<typeof createOrderInput>;

export const platformOrderInput = createOrderInput.extend({ customerId: id });

export const updateOrderInput = orderFields.partial().extend({
  /** The version that was edited. When given, an edit that someone made meanwhile isn't overwritten. */
  version: z.int().optional(),
});
export type UpdateOrderInput = z.infer<typeof updateOrderInput>;

export const moveOrderInput = z.object({ status: orderStatus, reason: text(orderLimits.reason).nullish() });
export type MoveOrderInput = z.infer<typeof moveOrderInput>;

const orderItemSchema = z.object({
  productId: id,
  /** In the business's default language. */
  name: z.string(),
  translatedName: localizedTextSchema,
  options: z.array(optionChoiceSchema),
  qty: z.int(),
  unitPrice: z.int(),
  note: z.string().nullable(),
});

export const listedOrderSchema = z.object({
  id,
  businessId: id,
  branchId: id,
  /** Starts again from 1 each day at each branch. */
  number: z.int(),
  customerId: id.nullable(),
  customer: customerSchema.nullable(),
  source: z.enum(['online', 'onsite']),
  tableLabel: z.string().nullable(),
  items: z.array(orderItemSchema),
  /** The campaign that gave `discount`, with the percentage that it had then. */
  campaign: z.object({ id, title: localizedTextSchema, percentOff: z.int() }).nullable(),
  discount: z.int(),
  /** The items less the discount. */
  total: z.int(),
  currency: z.string(),
  note: z.string().nullable(),
  status: orderStatus,
  cancelReason: z.string().nullable(),
  /** For an online order: when it was placed, plus the branch's preparation time. */
  expectedReadyAt: instant.nullable(),
  localExpectedReadyAt: z.string().nullable(),
  version: z.int(),
  createdAt: instant,
  localCreatedAt: z.string(),
  updatedAt: instant,
});
export type ListedOrder = z.infer<typeof listedOrderSchema>;
export type OrderSource = ListedOrder['source'];

const orderEventSchema = z.object({
  kind: z.enum([...orderStatuses, 'edited']),
  /** Null when the customer did it. */
  staffName: z.string().nullable(),
  at: instant,
  localAt: z.string(),
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

export const orderSchema = listedOrderSchema.extend({
  history: z.array(orderEventSchema),
  /** A programme that takes stamps at the branch, with the customer's card if they have one. */
  loyalty: z.object({ programId: id, cardId: id.nullable() }).nullable(),
});
export type Order = z.infer<typeof orderSchema>;

export const ordersQuery = pageQuery.extend({ branchId: id.optional(), status: orderStatus.optional() });
export type OrdersQuery = z.infer<typeof ordersQuery>;

/** Every open order, and those done or cancelled on the branch's present day. */
export const orderCountsSchema = z.record(orderStatus, z.int());
export type OrderCounts = z.infer<typeof orderCountsSchema>;

export const customerOrderParams = customerParams.extend({ orderId: id });
