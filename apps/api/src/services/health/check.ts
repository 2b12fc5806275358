import { sql } from 'kysely';
import type { Context } from '../../context';

export async function checkHealth(context: Context) {
  await sql`select 1`.execute(context.database);
  return { status: 'ok' };
}
