import { sql, type Expression } from 'kysely';
import type { Database } from '../../database/connection';
import { createLanes } from '../../support/lanes';

// Shared by every report in the process, so that the rest of the pool is always left to the counter.
const inLane = createLanes(4);

// A report's groups outgrow the default memory.
const reportSettings = sql`set local work_mem = '32MB'`;

/** For a query that reads through a whole business. */
export function runReport<Row>(database: Database, query: Expression<Row>): Promise<Row[]> {
  return inLane(() =>
    database.transaction().execute(async (transaction) => {
      await reportSettings.execute(transaction);
      return (await sql<Row>`${query}`.execute(transaction)).rows;
    }),
  );
}
