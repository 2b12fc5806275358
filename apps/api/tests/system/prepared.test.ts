import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { prepare } from '../../src/database/prepared';
import { createCafe, createCard, runSql, server, stamp } from '../support';

const echo = prepare((database, { word }) => database.selectNoFrom(sql`${word}::text`.as('echoedWord')));

describe('prepared statements', () => {
  it("runs with each call's own values", async () => {
    await echo.one(server.context.database, { word: 'one' });

    expect(await echo.one(server.context.database, { word: 'two' })).toEqual({ echoedWord: 'two' });
  });

  it('prepares a statement once, and leaves other queries alone', async () => {
    const { rows } = await server.context.database.connection().execute(async (connection) => {
      for (const word of ['one', 'two']) {
        await echo.one(connection, { word });
        await sql`select ${word} as echoed_once`.execute(connection);
      }
      return sql`select statement from pg_prepared_statements where statement like '%echoed%'`.execute(
        connection,
      );
    });

    expect(rows).toEqual([{ statement: 'select $1::text as "echoed_word"' }]);
  });

  it('still stamps after a migration adds a column to the cards', async () => {
    const cafe = await createCafe();
    await stamp(cafe, await createCard(cafe));

    await runSql('alter table cards add nickname text');

    expect((await stamp(cafe, await createCard(cafe))).status).toBe(200);
  });
});
