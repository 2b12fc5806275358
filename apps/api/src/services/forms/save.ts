import { isDeepStrictEqual } from 'node:util';
import type { CreateFormInput, FeedbackForm, UpdateFormInput } from '@mohur/contract';
import type { Context } from '../../context';
import type { Database } from '../../database/connection';
import { toJson } from '../../database/expressions';
import { onViolation } from '../../database/failures';
import type { Tables } from '../../database/tables';
import type { Member } from '../../support/access';
import { requireRoomFor } from '../../support/limits';
import { Refusal } from '../../support/refusal';
import { everAsked, identifyQuestions, readVersions } from './questions';
import { lockForm, readForm } from './read';

async function addVersion(transaction: Database, version: Tables['formVersions']) {
  await transaction
    .insertInto('formVersions')
    .values({ ...version, questions: toJson(version.questions) })
    .execute();
}

export function createForm(
  context: Context,
  member: Member,
  { questions, ...fields }: CreateFormInput,
): Promise<FeedbackForm> {
  return context.database.transaction().execute(async (transaction) => {
    await requireRoomFor(transaction, member, 'forms');
    const created = await transaction
      .insertInto('forms')
      .values({ ...fields, businessId: member.businessId, createdAt: context.clock() })
      .returning(['businessId', 'id as formId', 'version'])
      .executeTakeFirstOrThrow();
    await addVersion(transaction, { ...created, questions: identifyQuestions(questions) });
    return readForm(transaction, member, created.formId);
  });
}

export function updateForm(
  context: Context,
  member: Member,
  formId: string,
  { questions: sent, ...fields }: UpdateFormInput,
): Promise<FeedbackForm> {
  return context.database.transaction().execute(async (transaction) => {
    const before = await lockForm(transaction, member, formId, 'change');
    const questions = sent
      ? identifyQuestions(sent, everAsked(await readVersions(transaction, [formId])))
      : before.questions;

    const version = isDeepStrictEqual(questions, before.questions) ? before.version : before.version + 1;
    if (version > before.version) {
      await addVersion(transaction, { businessId: member.businessId, formId, version, questions });
    }
    await transaction
      .updateTable('forms')
      .set({ ...fields, version })
      .where('id', '=', formId)
      .execute();
    return readForm(transaction, member, formId);
  });
}

export function deleteForm(context: Context, member: Member, formId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await lockForm(transaction, member, formId, 'change');
    await transaction
      .deleteFrom('formVersions')
      .where('formId', '=', formId)
      .execute()
      .catch(onViolation('responses_form_version', () => new Refusal('form_has_responses')));
    await transaction.deleteFrom('forms').where('id', '=', formId).execute();
  });
}
