import { isWithinPeriods, type Branch, type Instant, type Page, type PageQuery } from '@mohur/contract';
import type { Context } from '../../context';
import { anyOf } from '../../database/expressions';
import { ownBranches, requireBranch, type Actor } from '../../support/access';
import { oldestFirst, readPage } from '../../support/paging';
import { inZone } from '../../support/time';

export function presentBranch(branch: Omit<Branch, 'openNow'>, now: Instant): Branch {
  const local = inZone(now, branch.timezone);
  const time = local.toPlainTime().toString({ smallestUnit: 'minute' });
  return { ...branch, openNow: branch.active && isWithinPeriods(branch.hours, local.dayOfWeek, time) };
}

export async function readBranch(context: Context, actor: Actor, branchId: string): Promise<Branch> {
  requireBranch(actor, branchId);
  const branch = await context.database
    .selectFrom('branches')
    .selectAll()
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow();
  return presentBranch(branch, context.clock());
}

export async function listBranches(context: Context, actor: Actor, query: PageQuery): Promise<Page<Branch>> {
  const branches = context.database
    .selectFrom('branches')
    .selectAll()
    .where('id', '=', anyOf(actor.branchIds));
  const page = await readPage(branches, query, oldestFirst('branches.createdAt'));
  return { ...page, items: page.items.map((branch) => presentBranch(branch, context.clock())) };
}

export function listActiveBranches(context: Context, actor: Actor, query: PageQuery): Promise<Page<Branch>> {
  const branchIds = ownBranches(actor)
    .filter((branch) => branch.active)
    .map((branch) => branch.id);
  return listBranches(context, { ...actor, branchIds }, query);
}
