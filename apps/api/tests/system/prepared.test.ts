import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { prepared } from '../../src/database/prepared';
import { createCafe, createCard, runSql, server, stamp } from '../support';

describe('prepared statements', () => {
  it('prepares a marked query once, and no other', async () => {
    const { rows } = await server.context.database.connection().execute(async (connection) => {
      for (const value of ['one', 'two']) {
        await sql`select ${value} as marked ${prepared}`.execute(connection);
        await sql`select ${value} as unmarked`.execute(connection);
      }
      return sql`select statement from pg_prepared_statements where statement like '%marked%'`.execute(
        connection,
      );
    });

    expect(rows).toEqual([{ statement: 'select $1 as marked /* prepared */' }]);
  });

  it('still stamps after a migration adds a column to the cards', async () => {
    const cafe = await createCafe();
    await stamp(cafe, await createCard(cafe));

    await runSql('alter table cards add nickname text');

    expect((await stamp(cafe, await createCard(cafe))).status).toBe(200);
  });
});
