import type { Instant } from '@mohur/contract';
import type { InsertObject } from 'kysely';
import type { Database } from '../../apps/api/src/database/connection';
import type { Tables } from '../../apps/api/src/database/tables';
import { addTime, inZone, toInstant } from '../../apps/api/src/support/time';

export const demoTimezone = 'Asia/Baku';
export const daysOfHistory = 120;

export interface DemoBranch {
  id: string;
  /** Who works its counter. */
  staffIds: string[];
}

/** What each area's seed builds on. */
export interface Stage {
  database: Database;
  now: Instant;
  businessId: string;
  ownerId: string;
  branches: [oldCity: DemoBranch, seaside: DemoBranch, uptown: DemoBranch];
}

export function bakuTime(now: Instant, daysAgo: number, hour: number, minute = 0): Instant {
  return toInstant(inZone(now, demoTimezone).subtract({ days: daysAgo }).withPlainTime({ hour, minute }));
}

/** A moment of the café's history. Seeded before the day has got going, today is squeezed into the hours gone by. */
export function pastTime(now: Instant, daysAgo: number, hour: number, minute: number): Instant {
  const local = inZone(now, demoTimezone);
  if (daysAgo > 0 || local.hour >= 10) return bakuTime(now, daysAgo, hour, minute);
  const shareOfDayGone = (local.hour * 60 + local.minute) / (24 * 60);
  return addTime(bakuTime(now, 0, 0), { minutes: Math.floor((hour * 60 + minute) * shareOfDayGone) });
}

export async function insertAll<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: InsertObject<Tables, Table>[],
) {
  const rowsPerStatement = 1000;
  for (let start = 0; start < rows.length; start += rowsPerStatement) {
    await database
      .insertInto(table)
      .values(rows.slice(start, start + rowsPerStatement))
      .execute();
  }
}
