import type { FeedbackResponse, ResponseInput } from '@mohur/contract';
import type { Context } from '../../context';
import { toJson } from '../../database/expressions';
import { requireActiveBranch, type Actor } from '../../support/access';
import { transactOnce } from '../../support/idempotency';
import { invalidField, Refusal } from '../../support/refusal';
import { wallTimeAt } from '../../support/time';
import { lockForm } from '../forms/read';
import { checkAnswers, ratingsOf, withWording } from './answers';

export function submitResponse(
  context: Context,
  actor: Actor,
  input: ResponseInput,
  key: string | undefined,
): Promise<FeedbackResponse> {
  return transactOnce(context, actor, { key, request: ['response', input] }, async (transaction) => {
    const branch = requireActiveBranch(actor, input.branchId);
    const form = await lockForm(transaction, actor, input.formId, 'answer');
    if (!form.active) throw new Refusal('form_not_active');
    if (!form.languages.some((language) => language === input.language)) throw invalidField('language');
    const answers = checkAnswers(form.questions, input);

    const response = await transaction
      .insertInto('responses')
      .values({
        ...input,
        ...ratingsOf(answers),
        businessId: actor.businessId,
        formVersion: form.version,
        answers: toJson(answers),
        createdAt: context.clock(),
      })
      .returning(['id', 'formId', 'branchId', 'language', 'meanRating', 'createdAt'])
      .executeTakeFirstOrThrow();

    return {
      ...response,
      answers: withWording(answers, form.questions),
      localCreatedAt: wallTimeAt(response.createdAt, branch.timezone),
    };
  });
}
