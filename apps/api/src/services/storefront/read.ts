import { businessLimits, standingAt, type Menu, type Storefront } from '@mohur/contract';
import type { Context } from '../../context';
import { requireActiveBranch, type Actor } from '../../support/access';
import { readBusiness } from '../business/read';
import { listPublicCampaigns } from '../campaigns/read';
import { listActiveForms } from '../forms/read';
import { readMenu } from '../menu/read';
import { readOrdering } from '../ordering/settings';
import { listPrograms } from '../programs/read';

function menuForCustomers(menu: Menu, branchId: string): Storefront['menu'] {
  const categories = menu.categories.filter((category) => category.products.length > 0);
  return {
    categories: categories.map((category) => ({
      ...category,
      products: category.products.map((product) => ({
        ...product,
        available: standingAt(product, branchId) === 'onSale',
      })),
    })),
  };
}

export async function readStorefront(context: Context, actor: Actor, branchId: string): Promise<Storefront> {
  requireActiveBranch(actor, branchId);
  const [profile, { hours, openingNote, ...branch }, ordering, menu, programs, campaigns, forms] =
    await Promise.all([
      readBusiness(context, actor.businessId),
      context.database
        .selectFrom('branches')
        .select(['id', 'name', 'address', 'timezone', 'hours', 'openingNote'])
        .where('id', '=', branchId)
        .executeTakeFirstOrThrow(),
      readOrdering(context.database, actor, branchId, context.clock()),
      readMenu(context, actor, branchId),
      listPrograms(context, actor, { branchId, status: 'active', limit: businessLimits.programs }),
      listPublicCampaigns(context, actor, branchId),
      listActiveForms(context.database, actor),
    ]);
  return {
    profile,
    branch,
    hours,
    openingNote,
    ordering,
    menu: menuForCustomers(menu, branchId),
    programs: programs.items,
    campaigns,
    forms,
  };
}
