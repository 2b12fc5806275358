import {
  labelKeyOf,
  mostResources,
  resourceTypes,
  type CreateResourceInput,
  type Resource,
  type ResourceFields,
  type UpdateResourceInput,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { onViolation } from '../../database/failures';
import { requireBranch, type Actor } from '../../support/access';
import { fieldRefusal, Refusal } from '../../support/refusal';
import { openBook } from '../reservations/book';
import { readResource, selectResources } from './read';

const refuseTakenLabel = onViolation('resources_label', () => fieldRefusal('label', 'resource_label_taken'));

export function resourceColumns({ type, label, capacity }: ResourceFields) {
  const labelKey = labelKeyOf(label);
  // Padded so that T2 comes before T10.
  const padded = labelKey.replace(/\d+/g, (digits) => digits.padStart(6, '0'));
  return { type, label, capacity, labelKey, sortKey: `${resourceTypes.indexOf(type)}${padded}` };
}

async function lockResource(transaction: Database, actor: Actor, resourceId: string) {
  await openBook(transaction, (await readResource(transaction, actor, resourceId)).branchId);
  return readResource(transaction, actor, resourceId);
}

export function createResource(
  context: Context,
  actor: Actor,
  input: CreateResourceInput,
): Promise<Resource> {
  const branchId = requireBranch(actor, input.branchId).id;
  return context.database.transaction().execute(async (transaction) => {
    await openBook(transaction, branchId);
    const existing = await selectResources(transaction, branchId).execute();
    if (existing.length >= mostResources)
      throw new Refusal('too_many_resources', { details: { limit: mostResources } });

    return transaction
      .insertInto('resources')
      .values({ ...resourceColumns(input), businessId: actor.businessId, branchId })
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(refuseTakenLabel);
  });
}

/** Reservations that aren't over follow a new label, so a renamed table doesn't look free. */
export function updateResource(
  context: Context,
  actor: Actor,
  resourceId: string,
  changes: UpdateResourceInput,
): Promise<Resource> {
  return context.database.transaction().execute(async (transaction) => {
    const before = await lockResource(transaction, actor, resourceId);
    const columns = resourceColumns({ ...before, ...changes });
    await transaction
      .updateTable('resources')
      .set(columns)
      .where('id', '=', resourceId)
      .execute()
      .catch(refuseTakenLabel);
    await transaction
      .updateTable('reservations')
      .set({ resourceLabel: columns.label, labelKey: columns.labelKey })
      .where('branchId', '=', before.branchId)
      .where('labelKey', '=', before.labelKey)
      .where('endAt', '>', context.clock())
      .execute();
    return { ...before, ...columns };
  });
}

/** Its reservations stay, with their label. */
export function deleteResource(context: Context, actor: Actor, resourceId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await lockResource(transaction, actor, resourceId);
    await transaction.deleteFrom('resources').where('id', '=', resourceId).execute();
  });
}
