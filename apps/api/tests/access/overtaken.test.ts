import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { takeTurn } from '../../src/database/locks';
import { replacePassword } from '../../src/services/account/password';
import { addMember, createCafe, password, runSql, server, visitor } from '../support';
import { eventually } from '../support/production';

const waitingForLock =
  "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

/** Starts the request while `change` is uncommitted, and commits once the request is waiting for it. */
async function overtake(request, change) {
  const { response } = await server.context.database.transaction().execute(async (transaction) => {
    await change(transaction);
    const inFlight = request();
    await eventually(async () => (await runSql(waitingForLock)).length > 0);
    return { response: inFlight };
  });
  return response;
}

it('leaves no session to a sign-in that a new password overtakes', async () => {
  const { staff } = await createCafe();

  const response = await overtake(
    () => visitor.post('/auth/login', { email: staff.email, password }),
    (transaction) => replacePassword(transaction, staff.id, 'a new password'),
  );

  expect(response.status).toBe(401);
  expect(await runSql('select from sessions where staff_id = $1', [staff.id])).toEqual([]);
});

it("doesn't let an owner undo their demotion with a request that was already under way", async () => {
  const cafe = await createCafe();
  const leaving = await addMember(cafe.business, 'owner');

  const response = await overtake(
    () => leaving.patch(`/staff/${leaving.id}`, { role: 'owner' }),
    async (transaction) => {
      await takeTurn(transaction, 'team', cafe.business.id);
      await sql`update staff set role = 'staff' where id = ${leaving.id}`.execute(transaction);
    },
  );

  expect(response.status).toBe(403);
});
