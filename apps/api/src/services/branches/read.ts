import type { Branch, Instant, Page, PageQuery } from '@mohur/contract';
import type { Context } from '../../context';
import { anyOf } from '../../database/expressions';
import { ownBranches, requireBranch, type Actor } from '../../support/access';
import { isOpenAt } from '../../support/opening-hours';
import { mapPage, oldestFirst, readPage } from '../../support/paging';

export function presentBranch(branch: Omit<Branch, 'openNow'>, now: Instant): Branch {
  return { openNow: branch.active && isOpenAt(branch.hours, now, branch.timezone), ...branch };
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
  return mapPage(page, (branch) => presentBranch(branch, context.clock()));
}

export function listActiveBranches(context: Context, actor: Actor, query: PageQuery): Promise<Page<Branch>> {
  const branchIds = ownBranches(actor)
    .filter((branch) => branch.active)
    .map((branch) => branch.id);
  return listBranches(context, { ...actor, branchIds }, query);
}
