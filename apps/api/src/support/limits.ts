import { businessLimits, menuLimits, mostBranches } from '@mohur/contract';
import { sql, type Expression } from 'kysely';
import type { Database } from '../database/connection';
import { takeTurn } from '../database/locks';
import type { Tables } from '../database/tables';
import type { Actor } from './access';
import { Refusal } from './refusal';

const limits = { ...businessLimits, branches: mostBranches, products: menuLimits.products };

type LimitedKind = keyof typeof limits;

const tables: Record<LimitedKind, keyof Tables> = {
  branches: 'branches',
  campaigns: 'campaigns',
  forms: 'forms',
  groups: 'customerGroups',
  images: 'images',
  members: 'staff',
  products: 'products',
  programs: 'programs',
};

/** Call in the transaction that adds one. Additions take turns, so two can't share the last place. */
export async function requireRoomFor(
  transaction: Database,
  { businessId }: Actor,
  kind: LimitedKind,
  takesAPlace: Expression<unknown> = sql`true`,
) {
  await takeTurn(transaction, 'room', kind, businessId);
  const count = sql<number>`(
    select count(*) from ${sql.table(tables[kind])} where business_id = ${businessId} and ${takesAPlace}
  )`;
  const { taken } = await transaction.selectNoFrom(count.as('taken')).executeTakeFirstOrThrow();
  const limit = limits[kind];
  if (taken >= limit) throw new Refusal(`too_many_${kind}`, { details: { limit } });
}
