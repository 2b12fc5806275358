import { randomUUID } from 'node:crypto';
import { orderTotal, priceItem, type Instant, type OrderStatus, type Product } from '@mohur/contract';
import { toJson } from '../../apps/api/src/database/expressions';
import { addTime, localDateAt } from '../../apps/api/src/support/time';
import { createChance, type Chance } from './chance';
import {
  bakuTime,
  daysOfHistory,
  demoTimezone,
  insertAll,
  pastTime,
  type DemoBranch,
  type Stage,
} from './stage';

const busyHours = [8, 8, 9, 9, 9, 10, 11, 12, 12, 13, 13, 13, 14, 15, 16, 17, 18, 18, 19, 20];
const orderNotes = ['Özümlə aparacağam', 'Əlavə salfet qoyun', 'Hamısını birlikdə gətirin'];
const cancelReasons = ['Müştəri istədi', 'Məhsul bitib', 'Səhvən yazılıb'];
const steps: OrderStatus[] = ['new', 'in_progress', 'ready', 'done'];
const minutesPerStep = 3;

const openNow = [
  { minutesAgo: 11, status: 'ready', isOnline: true },
  { minutesAgo: 8, status: 'in_progress', isOnline: false },
  { minutesAgo: 5, status: 'in_progress', isOnline: true },
  { minutesAgo: 2, status: 'new', isOnline: true },
  { minutesAgo: 1, status: 'new', isOnline: false },
] as const;

interface Visit {
  createdAt: Instant;
  status: OrderStatus;
  isOnline: boolean;
}

interface Counter {
  stage: Stage;
  chance: Chance;
  branch: DemoBranch;
  products: Pick<Product, 'id' | 'name' | 'price' | 'optionGroups'>[];
  customers: { id: string; externalId: string | null; createdAt: Instant }[];
}

function inventLines({ chance, products }: Counter) {
  // Picking from a random head of the menu makes coffee, which comes first, the best seller.
  const pickProduct = () => chance.pick(products.slice(0, chance.between(2, products.length + 8)));
  const wanted = new Set(Array.from({ length: chance.pick([1, 2, 2, 3]) }, pickProduct));

  return [...wanted].flatMap((product) => {
    const choiceIds = product.optionGroups
      .filter((group) => group.kind === 'one' || chance.happens(30))
      .map((group) => chance.pick(group.choices).id);
    return priceItem({ productId: product.id, qty: chance.pick([1, 1, 1, 2]), choiceIds }, product) ?? [];
  });
}

function pickCustomerId({ chance, customers }: Counter, { createdAt, isOnline }: Visit) {
  if (!isOnline && chance.happens(70)) return null;
  const known = customers.filter(
    (customer) => customer.createdAt <= createdAt && (customer.externalId || !isOnline),
  );
  return known.length > 0 ? chance.pick(known).id : null;
}

function inventOrder(counter: Counter, visit: Visit, localDate: string, number: number) {
  const { stage, chance, branch } = counter;
  const { businessId } = stage;
  const { createdAt, status } = visit;
  const customerId = pickCustomerId(counter, visit);
  const isOnline = visit.isOnline && customerId !== null;
  const lines = inventLines(counter);
  const path: OrderStatus[] =
    status === 'cancelled' ? ['new', status] : steps.slice(0, steps.indexOf(status) + 1);
  const timeOfStep = (step: number) => addTime(createdAt, { minutes: step * minutesPerStep });

  const order = {
    id: randomUUID(),
    businessId,
    branchId: branch.id,
    customerId,
    localDate,
    number,
    status,
    source: isOnline ? ('online' as const) : ('onsite' as const),
    tableLabel: isOnline ? null : String(chance.between(1, 12)),
    note: chance.happens(12) ? chance.pick(orderNotes) : null,
    total: orderTotal(lines),
    currency: 'AZN',
    cancelReason: status === 'cancelled' ? chance.pick(cancelReasons) : null,
    expectedReadyAt: isOnline ? addTime(createdAt, { minutes: 15 }) : null,
    createdAt,
    updatedAt: timeOfStep(path.length - 1),
  };
  const events = path.map((kind, step) => ({
    businessId,
    orderId: order.id,
    kind,
    staffId: isOnline && kind === 'new' ? null : chance.pick(branch.staffIds),
    createdAt: timeOfStep(step),
  }));
  const ofOrder = {
    businessId: order.businessId,
    orderId: order.id,
    branchId: order.branchId,
    orderedAt: order.createdAt,
  };
  const lineRows = lines.map(({ translatedName: name, options, ...line }, position) => ({
    ...ofOrder,
    ...line,
    name,
    options: toJson(options),
    position,
    sold: status === 'done',
  }));
  return { order, events, lines: lineRows };
}

function inventVisits({ stage: { now }, chance }: Counter, daysAgo: number, usualCount: number): Visit[] {
  const growth = Math.round((daysOfHistory - daysAgo) / 40);
  const past = Array.from({ length: usualCount + growth + chance.between(-2, 2) }, (): Visit => ({
    createdAt: pastTime(now, daysAgo, chance.pick(busyHours), chance.between(0, 59)),
    status: chance.happens(4) ? 'cancelled' : 'done',
    isOnline: chance.happens(30),
  }));
  const ended = past
    .filter((visit) => visit.createdAt < addTime(now, { minutes: -12 }))
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  if (daysAgo > 0) return ended;

  const open = openNow.map(({ minutesAgo, ...visit }) => ({
    ...visit,
    createdAt: addTime(now, { minutes: -minutesAgo }),
  }));
  return [...ended, ...open];
}

async function seedBranch(counter: Counter, usualCount: number) {
  const { database, now } = counter.stage;
  const invented = Array.from({ length: daysOfHistory }, (_, daysAgo) => {
    const localDate = localDateAt(bakuTime(now, daysAgo, 12), demoTimezone);
    return inventVisits(counter, daysAgo, usualCount).map((visit, index) =>
      inventOrder(counter, visit, localDate, index + 1),
    );
  }).flat();

  await insertAll(
    database,
    'orders',
    invented.map(({ order }) => order),
  );
  await insertAll(
    database,
    'orderLines',
    invented.flatMap(({ lines }) => lines),
  );
  await insertAll(
    database,
    'orderEvents',
    invented.flatMap(({ events }) => events),
  );
}

export async function seedOrders(stage: Stage) {
  const chance = createChance(450);
  const customers = await stage.database
    .selectFrom('customers')
    .select(['id', 'externalId', 'createdAt'])
    .where('businessId', '=', stage.businessId)
    .orderBy('phone')
    .execute();

  for (const [position, branch] of stage.branches.entries()) {
    const products = await stage.database
      .selectFrom('products')
      .innerJoin('productBranches', 'productBranches.productId', 'products.id')
      .select(['id', 'name', 'price', 'optionGroups'])
      .where('branchId', '=', branch.id)
      .where('available', '=', true)
      .orderBy('position')
      .execute();
    await seedBranch({ stage, chance, branch, products, customers }, 8 - position * 2);
  }
}
