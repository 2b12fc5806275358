import type { Page, Resource, ResourcesQuery } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireBranch, type Actor } from '../../support/access';
import { alphabetically, readPage } from '../../support/paging';
import { notFound } from '../../support/refusal';

export function selectResources(database: Database, branchId: string) {
  return database.selectFrom('resources').selectAll().where('branchId', '=', branchId);
}

export function listResources(
  context: Context,
  actor: Actor,
  query: ResourcesQuery,
): Promise<Page<Resource>> {
  const resources = selectResources(context.database, requireBranch(actor, query.branchId).id);
  return readPage(resources, query, alphabetically('resources.sortKey'));
}

export async function readResource(database: Database, actor: Actor, resourceId: string) {
  const resource = await database
    .selectFrom('resources')
    .selectAll()
    .where('businessId', '=', actor.businessId)
    .where('id', '=', resourceId)
    .executeTakeFirstOrThrow(notFound);
  requireBranch(actor, resource.branchId);
  return resource;
}
