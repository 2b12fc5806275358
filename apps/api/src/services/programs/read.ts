import type { Page, Program, ProgramsQuery } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import type { Operand } from '../../database/operands';
import { branchesInView, requireAnyBranch, type Actor } from '../../support/access';
import { oldestFirst, readPage } from '../../support/paging';
import { notFound } from '../../support/refusal';

export const programBranchIds = sql<string[]>`array(
  select branch_id from program_branches where program_id = programs.id order by branch_id
)`;

export const programsAt = (branchIds: Operand<string[]>) =>
  sql`select program_id from program_branches where branch_id = any(${branchIds})`;

/** Whether the programme in `column` runs at one of these branches. */
export const runsAtAny = (column: string, branchIds: Operand<string[]>) =>
  sql<boolean>`${sql.ref(column)} in (${programsAt(branchIds)})`;

function selectPrograms(database: Database, actor: Actor) {
  return database
    .selectFrom('programs')
    .selectAll()
    .select(programBranchIds.as('branchIds'))
    .where('businessId', '=', actor.businessId);
}

export async function readProgram(database: Database, actor: Actor, programId: string): Promise<Program> {
  const program = await selectPrograms(database, actor)
    .where('id', '=', programId)
    .executeTakeFirstOrThrow(notFound);
  requireAnyBranch(actor, program.branchIds);
  return program;
}

export function listPrograms(context: Context, actor: Actor, query: ProgramsQuery): Promise<Page<Program>> {
  const branchIds = branchesInView(actor, query.branchId);
  let programs = selectPrograms(context.database, actor).where(runsAtAny('programs.id', branchIds));
  if (query.status) programs = programs.where('status', '=', query.status);
  return readPage(programs, query, oldestFirst('programs.createdAt'));
}
