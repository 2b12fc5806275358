import type { LocalizedText, OptionChoice } from '@mohur/contract';
import { sql } from 'kysely';
import { anyOf } from '../../database/expressions';
import type { Member } from '../../support/access';
import { inMainLanguage } from '../../support/languages';
import { oldestFirst } from '../../support/paging';
import { addTime } from '../../support/time';
import { atBranchTime, eachPage, inMajorUnits, type ExportScope, type Sheet } from './sheet';

interface Line {
  name: LocalizedText;
  options: OptionChoice[];
  qty: number;
}

const lines = sql<Line[]>`(
  select coalesce(json_agg(json_build_object('name', name, 'options', options, 'qty', qty) order by position), '[]')
  from order_lines where order_id = orders.id
)`;

const customerName = sql<string | null>`(select display_name from customers where id = orders.customer_id)`;

function describeLine(member: Member, { name, options, qty }: Line) {
  const item = `${qty} × ${inMainLanguage(member, name)}`;
  const choices = options.map((option) => inMainLanguage(member, option.name)).join(', ');
  return choices ? `${item} (${choices})` : item;
}

function selectOrders({ context, member, branchIds, days }: ExportScope) {
  const orders = context.database
    .selectFrom('orders')
    .innerJoin('branches', 'branches.id', 'orders.branchId')
    .select([
      'number',
      'source',
      'status',
      'tableLabel',
      'discount',
      'total',
      'currency',
      'note',
      'cancelReason',
    ])
    .select(['branches.name as branch', atBranchTime('orders.createdAt').as('placed')])
    .select([lines.as('lines'), customerName.as('customer')])
    .where('orders.businessId', '=', member.businessId)
    .where('orders.branchId', '=', anyOf(branchIds));
  return days ? orders.where('orders.createdAt', '>', addTime(context.clock(), { days: -days })) : orders;
}

export async function* orderSheet(scope: ExportScope): Sheet {
  const { member, words } = scope;
  const orders = selectOrders(scope);

  yield [words.headings.orders];
  for await (const page of eachPage(orders, oldestFirst('orders.createdAt'))) {
    yield page.map((order) => [
      order.placed,
      order.branch,
      order.number,
      words.sources[order.source],
      words.orderStatuses[order.status],
      order.tableLabel,
      order.customer,
      order.lines.map((line) => describeLine(member, line)).join('; '),
      inMajorUnits(order.discount, order.currency),
      inMajorUnits(order.total, order.currency),
      order.currency,
      order.note,
      order.cancelReason,
    ]);
  }
}
