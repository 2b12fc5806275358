import type { ActiveForm, FeedbackForm, Page, PageQuery } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { rowToLock } from '../../database/locks';
import type { Actor } from '../../support/access';
import { newestFirst, oldestFirst, readPage } from '../../support/paging';
import { notFound } from '../../support/refusal';

function selectForms(database: Database, actor: Actor) {
  return database
    .selectFrom('forms')
    .innerJoin('formVersions', (join) =>
      join.onRef('formVersions.formId', '=', 'forms.id').onRef('formVersions.version', '=', 'forms.version'),
    )
    .select(['id', 'forms.businessId', 'languages', 'questions', 'active'])
    .where('forms.businessId', '=', actor.businessId);
}

export function readForm(database: Database, actor: Actor, formId: string) {
  return selectForms(database, actor)
    .select(['name', 'createdAt', 'forms.version'])
    .where('id', '=', formId)
    .executeTakeFirstOrThrow(notFound);
}

/** Responses share the lock with each other. A change waits for them, and holds back new ones. */
export async function lockForm(transaction: Database, actor: Actor, formId: string, to: 'answer' | 'change') {
  const form = rowToLock(transaction, actor, 'forms', formId);
  await (to === 'answer' ? form.forKeyShare() : form.forUpdate()).execute();
  return readForm(transaction, actor, formId);
}

export function listForms(context: Context, actor: Actor, query: PageQuery): Promise<Page<FeedbackForm>> {
  const forms = selectForms(context.database, actor).select(['name', 'createdAt']);
  return readPage(forms, query, newestFirst('forms.createdAt'));
}

export function listActiveForms(database: Database, actor: Actor): Promise<ActiveForm[]> {
  return selectForms(database, actor).where('active', '=', true).orderBy('createdAt').orderBy('id').execute();
}

export function pageActiveForms(context: Context, actor: Actor, query: PageQuery): Promise<Page<ActiveForm>> {
  return readPage(
    selectForms(context.database, actor).where('active', '=', true),
    query,
    oldestFirst('forms.createdAt'),
  );
}
