import {
  isOrderOpen,
  type Customer,
  type ListedOrder,
  type Order,
  type OrderEvent,
  type OrdersQuery,
  type OrderStatus,
  type Page,
  type PageQuery,
  type PricedLine,
} from '@mohur/contract';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { anyOf, isoInstant } from '../../database/expressions';
import { rowToLock } from '../../database/locks';
import type { OfBusiness } from '../../database/operands';
import { prepare, type Given } from '../../database/prepared';
import { requireBranch, type Actor } from '../../support/access';
import { inMainLanguage } from '../../support/languages';
import { mapPage, newestFirst, oldestFirst, readPage } from '../../support/paging';
import { notFound } from '../../support/refusal';
import { wallTimeAt } from '../../support/time';
import { customerJson, requireCustomer } from '../customers/read';

const lines = sql<PricedLine[]>`to_json(array(
  select json_build_object(
    'productId', product_id, 'translatedName', name, 'options', options,
    'qty', qty, 'unitPrice', unit_price, 'note', order_lines.note
  )
  from order_lines where order_id = orders.id order by position
))`.as('lines');

const customer = sql<Customer | null>`(
  select ${customerJson} from customers where id = orders.customer_id
)`.as('customer');

const campaign = sql<Order['campaign']>`(
  select json_build_object('id', id, 'title', title, 'percentOff', orders.percent_off)
  from campaigns where id = orders.campaign_id
)`.as('campaign');

const history = sql<Omit<OrderEvent, 'localAt'>[]>`to_json(array(
  select json_build_object(
    'kind', kind, 'staffName', staff.display_name, 'at', ${isoInstant(sql`order_events.created_at`)}
  )
  from order_events left join staff on staff.id = staff_id
  where order_id = orders.id order by position
))`.as('history');

const loyalty = sql<Order['loyalty']>`(
  select json_build_object('programId', programs.id, 'cardId', cards.id)
  from program_branches
  join programs on programs.id = program_branches.program_id and programs.status = 'active'
  left join cards on cards.program_id = programs.id and cards.customer_id = orders.customer_id
  where program_branches.branch_id = orders.branch_id and orders.customer_id is not null
  order by cards.last_visit_at desc nulls last, programs.created_at limit 1
)`.as('loyalty');

function selectOrders(database: Database, { businessId }: OfBusiness) {
  return database
    .selectFrom('orders')
    .select([
      'id',
      'businessId',
      'branchId',
      'customerId',
      'number',
      'source',
      'tableLabel',
      'note',
      'version',
    ])
    .select([
      'total',
      'discount',
      'currency',
      'status',
      'cancelReason',
      'expectedReadyAt',
      'createdAt',
      'updatedAt',
    ])
    .select([lines, customer, campaign])
    .where('businessId', '=', businessId);
}

type OrderRow = InferResult<ReturnType<typeof selectOrders>>[number];

function presentOrder(actor: Actor, order: OrderRow): ListedOrder {
  const { timezone } = requireBranch(actor, order.branchId);
  return {
    localCreatedAt: wallTimeAt(order.createdAt, timezone),
    localExpectedReadyAt: order.expectedReadyAt && wallTimeAt(order.expectedReadyAt, timezone),
    items: order.lines.map((line) => ({ name: inMainLanguage(actor, line.translatedName), ...line })),
    ...order,
  };
}

function presentPage(actor: Actor, page: Page<OrderRow>): Page<ListedOrder> {
  return mapPage(page, (order) => presentOrder(actor, order));
}

const findOrder = prepare((database, given: Given<{ businessId: string; orderId: string }>) =>
  selectOrders(database, given).select([history, loyalty]).where('id', '=', given.orderId),
);

export async function readOrder(database: Database, actor: Actor, orderId: string): Promise<Order> {
  const order = await findOrder.one(database, { businessId: actor.businessId, orderId }, notFound);
  const { timezone } = requireBranch(actor, order.branchId);
  return {
    ...presentOrder(actor, order),
    history: order.history.map((event) => ({ ...event, localAt: wallTimeAt(event.at, timezone) })),
    loyalty: order.loyalty,
  };
}

/** Reads after the lock is won, so the lines are those that the transaction ahead has left. */
export async function lockOrder(transaction: Database, actor: Actor, orderId: string): Promise<Order> {
  await rowToLock(transaction, actor, 'orders', orderId).forNoKeyUpdate().execute();
  return readOrder(transaction, actor, orderId);
}

function sortingFor(status: OrderStatus | undefined) {
  if (!status) return newestFirst('orders.createdAt');
  return isOrderOpen(status) ? oldestFirst('orders.createdAt') : newestFirst('orders.updatedAt');
}

export async function listOrders(
  context: Context,
  actor: Actor,
  query: OrdersQuery,
): Promise<Page<ListedOrder>> {
  const branches = query.branchId ? requireBranch(actor, query.branchId).id : anyOf(actor.branchIds);
  let orders = selectOrders(context.database, actor).where('branchId', '=', branches);
  if (query.status) orders = orders.where('status', '=', query.status);
  return presentPage(actor, await readPage(orders, query, sortingFor(query.status)));
}

export async function listCustomerOrders(
  context: Context,
  actor: Actor,
  customerId: string,
  query: PageQuery,
): Promise<Page<ListedOrder>> {
  await requireCustomer(context.database, actor, customerId);
  const orders = selectOrders(context.database, actor).where('customerId', '=', customerId);
  return presentPage(actor, await readPage(orders, query, newestFirst('orders.createdAt')));
}

export async function readCustomerOrder(
  context: Context,
  actor: Actor,
  { customerId, orderId }: { customerId: string; orderId: string },
): Promise<ListedOrder> {
  const order = await selectOrders(context.database, actor)
    .where('customerId', '=', customerId)
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow(notFound);
  return presentOrder(actor, order);
}
