import type { Instant, OnlineOrdering, UpdateOrderingInput } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { requireBranch, type Actor } from '../../support/access';
import { isOpenAt } from '../../support/opening-hours';
import { wallTimeAt } from '../../support/time';
import { endOfPause } from './pauses';

const defaults = { enabled: true, preparationMinutes: 15 };

async function readSettings(database: Database, actor: Actor, branchId: string) {
  const { active, timezone } = requireBranch(actor, branchId);
  const { enabled, preparationMinutes, hours, pausedUntil } = await database
    .selectFrom('branches')
    .leftJoin('orderingSettings', 'orderingSettings.branchId', 'branches.id')
    .select(['hours', 'enabled', 'preparationMinutes', 'pausedUntil'])
    .where('branches.id', '=', branchId)
    .executeTakeFirstOrThrow();
  return {
    active,
    timezone,
    hours,
    pausedUntil,
    enabled: enabled ?? defaults.enabled,
    preparationMinutes: preparationMinutes ?? defaults.preparationMinutes,
  };
}

type Settings = Awaited<ReturnType<typeof readSettings>>;

/** A branch that has given no hours isn't limited by them. */
function isOpen({ hours, timezone }: Settings, now: Instant) {
  return hours.length === 0 || isOpenAt(hours, now, timezone);
}

function stateOf(settings: Settings, now: Instant): OnlineOrdering['state'] {
  if (!settings.enabled || !settings.active) return 'off';
  if (settings.pausedUntil && settings.pausedUntil > now) return 'paused';
  return isOpen(settings, now) ? 'open' : 'closed';
}

export async function readOrdering(
  database: Database,
  actor: Actor,
  branchId: string,
  now: Instant,
): Promise<OnlineOrdering> {
  const settings = await readSettings(database, actor, branchId);
  const state = stateOf(settings, now);
  const pausedUntil = state === 'paused' ? settings.pausedUntil : null;
  return {
    state,
    enabled: settings.enabled,
    preparationMinutes: settings.preparationMinutes,
    pausedUntil,
    localPausedUntil: pausedUntil && wallTimeAt(pausedUntil, settings.timezone),
  };
}

export async function updateOrdering(
  { database, clock }: Context,
  actor: Actor,
  branchId: string,
  { pause, ...fields }: UpdateOrderingInput,
): Promise<OnlineOrdering> {
  const now = clock();
  const settings = await readSettings(database, actor, branchId);
  const changes = { ...fields, branchId, pausedUntil: pause && endOfPause(pause, settings, now) };
  await database
    .insertInto('orderingSettings')
    .values({ ...defaults, ...changes, businessId: actor.businessId })
    .onConflict((conflict) => conflict.column('branchId').doUpdateSet(changes))
    .execute();
  return readOrdering(database, actor, branchId, now);
}
