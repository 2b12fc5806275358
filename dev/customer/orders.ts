import { randomInt } from 'node:crypto';
import type { Card, ListedOrder, Page, Storefront } from '@mohur/contract';
import { renderANSI } from 'uqr';
import { inMajorUnits } from '../../apps/api/src/services/exports/sheet';
import { findBranch } from './branches';
import { platform, type Command } from './platform';

async function openStorefront(branchName: string | undefined) {
  const branch = await findBranch(branchName);
  return platform.get<Storefront>('/storefront', { branchId: branch.id });
}

function pickSome<Item>(items: Item[], count: number): Item[] {
  const left = [...items];
  return Array.from({ length: Math.min(count, items.length) }).flatMap(() =>
    left.splice(randomInt(left.length), 1),
  );
}

function describeOrder({ number, localCreatedAt, status, items, total, currency }: ListedOrder) {
  const lines = items.map(({ qty, name }) => `${qty} × ${name}`).join(', ');
  const amount = inMajorUnits(total, currency);
  return `#${number}  ${localCreatedAt.replace('T', ' ')}  ${status}  ${lines}  ${amount} ${currency}`;
}

export const orderCommands: Command[] = [
  {
    name: 'order',
    help: '[branch]: orders a few things from the menu',
    async run(customer, [branchName]) {
      const { branch, menu } = await openStorefront(branchName);
      const onSale = menu.categories.flatMap(({ products }) => products).filter(({ available }) => available);
      const items = pickSome(onSale, randomInt(1, 4)).map((product) => ({
        productId: product.id,
        qty: randomInt(1, 3),
        choiceIds: product.optionGroups.flatMap((group) => pickSome(group.choices, 1)).map(({ id }) => id),
      }));
      const order = await platform.post<ListedOrder>('/orders', {
        branchId: branch.id,
        customerId: customer.id,
        items,
      });
      console.log(`Ordered at ${branch.name}: ${describeOrder(order)}`);
    },
  },
  {
    name: 'orders',
    help: '[count]: shows the latest orders with their statuses',
    async run(customer, [limit = '10']) {
      const { items } = await platform.get<Page<ListedOrder>>(`/customers/${customer.id}/orders`, { limit });
      console.log(items.map(describeOrder).join('\n') || 'No orders yet.');
    },
  },
  {
    name: 'card',
    help: "[branch]: prints a loyalty card's QR code to scan",
    async run(customer, [branchName]) {
      const { branch, programs } = await openStorefront(branchName);
      const [program] = programs;
      if (!program) return console.log(`${branch.name} has no active programme.`);

      const card = await platform.post<Card>('/cards', { customerId: customer.id, programId: program.id });
      console.log(renderANSI(card.code, { border: 2 }));
      console.log(`${customer.displayName}, ${program.name}: ${card.stamps}/${program.stampsRequired}`);
      console.log(`To paste or type instead: ${card.cardToken}`);
    },
  },
];
