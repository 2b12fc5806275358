import type { Instant, TimeZones } from '@mohur/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { fieldRefusal } from '../../support/refusal';
import { inZone } from '../../support/time';

/** Only places and UTC: PostgreSQL reads `+04:00` with the opposite sign, and `CET` without summer time. */
async function namesInPostgres(context: Context): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from pg_timezone_names
    where name = 'UTC' or (name like '%/%' and name not like 'Etc/%' and name not like 'posix/%')
    order by name`.execute(context.database);
  return rows.map((row) => row.name);
}

/** Null for a zone that Temporal doesn't know. */
function offsetAt(now: Instant, name: string): string | null {
  try {
    return inZone(now, name).offset;
  } catch {
    return null;
  }
}

/** Days are counted both in SQL and with Temporal, so a branch's zone has to be known to both. */
export async function listTimeZones(context: Context): Promise<TimeZones> {
  const now = context.clock();
  const zones = (await namesInPostgres(context)).flatMap((name) => {
    const offset = offsetAt(now, name);
    return offset ? [{ id: name, offset }] : [];
  });
  return { zones };
}

export async function requireTimeZone(context: Context, name: string) {
  const isKnown = offsetAt(context.clock(), name) && (await namesInPostgres(context)).includes(name);
  if (!isKnown) throw fieldRefusal('timezone', 'time_zone_unknown');
}
