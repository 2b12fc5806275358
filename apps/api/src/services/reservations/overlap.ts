import {
  holdingStatuses,
  labelKeyOf,
  type Instant,
  type Overlap,
  type Reservation,
  type Vacancies,
  type VacanciesQuery,
} from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireBranch, type Actor } from '../../support/access';
import { Refusal } from '../../support/refusal';
import type { Span } from '../../support/time';
import { selectResources } from '../resources/read';
import { overlaps, presentReservation, selectReservations } from './read';
import { usualSpan } from './times';

const mostClashesShown = 5;

function selectHolders(database: Database, actor: Actor, branchId: string, span: Span, exceptId?: string) {
  const holders = selectReservations(database, actor)
    .where('branchId', '=', branchId)
    .where('status', 'in', holdingStatuses)
    .where(overlaps(span));
  return exceptId ? holders.where('id', '<>', exceptId) : holders;
}

/** Call with the branch's book open and the change written. A refusal rolls the change back. */
export async function refuseOverlap(
  transaction: Database,
  actor: Actor,
  reservation: Reservation,
  now: Instant,
) {
  const { id, branchId, resourceLabel, status, start, end } = reservation;
  if (!resourceLabel || !holdingStatuses.includes(status)) return;

  const rows = await selectHolders(transaction, actor, branchId, { from: start, until: end }, id)
    .where('labelKey', '=', labelKeyOf(resourceLabel))
    .orderBy('startAt')
    .limit(mostClashesShown)
    .execute();
  if (rows.length === 0) return;

  const details: Overlap = {
    label: resourceLabel,
    clashes: rows.map((row) => presentReservation(actor, row, now)),
  };
  throw new Refusal('reservation_overlap', { details });
}

export async function readVacancies(
  { database, clock }: Context,
  actor: Actor,
  query: VacanciesQuery,
): Promise<Vacancies> {
  const branch = requireBranch(actor, query.branchId);
  const span = usualSpan(query, branch.timezone, clock());
  const [resources, holders] = await Promise.all([
    selectResources(database, branch.id).where('type', '=', query.resourceType).orderBy('sortKey').execute(),
    selectHolders(database, actor, branch.id, span, query.exceptId)
      .clearSelect()
      .select('labelKey')
      .distinct()
      .execute(),
  ]);
  const taken = new Set(holders.map((holder) => holder.labelKey));
  return { resources: resources.map((resource) => ({ ...resource, isFree: !taken.has(resource.labelKey) })) };
}
