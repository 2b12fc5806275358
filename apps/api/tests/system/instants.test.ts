import { afterAll, expect, it } from 'vitest';
import { databaseUrlFor } from '../../../../dev/databases';
import { connectDatabase } from '../../src/database/connection';

const otherHabits = new URL(databaseUrlFor('postgres'));
otherHabits.searchParams.set('options', '-c timezone=Asia/Kolkata -c datestyle=German');
const { pool } = connectDatabase(otherHabits.href);
afterAll(() => pool.end());

it.each(['2027-03-10T19:00:05.000Z', '2027-03-10T19:00:05.100Z', '2027-03-10T19:00:05.012Z'])(
  "reads %s back, whatever the database's own zone and date style",
  async (instant) => {
    const { rows } = await pool.query('select $1::timestamptz as instant', [instant]);

    expect(rows).toEqual([{ instant }]);
  },
);
