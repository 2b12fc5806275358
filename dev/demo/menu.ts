import { randomUUID } from 'node:crypto';
import { toJson } from '../../apps/api/src/database/expressions';
import { settleOptions } from '../../apps/api/src/services/menu/options';
import { demoMenu, type DemoProduct } from './menu-items';
import { addPicture } from './pictures';
import { bakuTime, daysOfHistory, insertAll, type Stage } from './stage';

async function addProduct(stage: Stage, categoryId: string, product: DemoProduct) {
  const { database, businessId, now } = stage;
  const { picture, standing, optionGroups = [], ...fields } = product;
  const [oldCity, seaside] = stage.branches;
  const id = randomUUID();

  await insertAll(database, 'products', [
    {
      ...fields,
      id,
      businessId,
      categoryId,
      imageId: await addPicture(stage, picture),
      available: standing !== 'outOfSeason',
      optionGroups: toJson(settleOptions(fields.price, optionGroups)),
      createdAt: bakuTime(now, daysOfHistory + 1, 12),
    },
  ]);
  await insertAll(
    database,
    'productBranches',
    (standing === 'seasideOnly' ? [seaside] : stage.branches).map((branch) => ({
      businessId,
      productId: id,
      branchId: branch.id,
      soldOutUntil: standing === 'soldOutInOldCity' && branch === oldCity ? bakuTime(now, -1, 0) : null,
    })),
  );
}

export async function seedMenu(stage: Stage) {
  for (const [sortIndex, { name, products }] of demoMenu.entries()) {
    const id = randomUUID();
    await insertAll(stage.database, 'menuCategories', [
      { id, businessId: stage.businessId, name, sortIndex },
    ]);
    for (const product of products) await addProduct(stage, id, product);
  }
}
