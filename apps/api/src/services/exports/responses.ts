import { inMainLanguage } from '../../support/languages';
import { oldestFirst } from '../../support/paging';
import { withWording } from '../responses/answers';
import { fromResponses, withBranchAndVersion } from '../responses/read';
import { atBranchTime, eachPage, type ExportScope, type Sheet } from './sheet';

function selectResponses({ context, member, branchId, days }: ExportScope) {
  const responses = fromResponses(context.database, member, { branchId, days }, context.clock());
  return withBranchAndVersion(responses)
    .innerJoin('forms', 'forms.id', 'responses.formId')
    .select(['responses.id', 'responses.language', 'responses.answers', 'formVersions.questions'])
    .select([
      'branches.name as branch',
      'forms.name as form',
      atBranchTime('responses.createdAt').as('sent'),
    ]);
}

/** A row for each answer, since forms and their versions ask different questions. */
export async function* responseSheet(scope: ExportScope): Sheet {
  const { member, words } = scope;
  const responses = selectResponses(scope);

  yield [words.headings.responses];
  for await (const page of eachPage(responses, oldestFirst('responses.createdAt'))) {
    yield page.flatMap((response) =>
      withWording(response.answers, response.questions).map(({ label, optionLabel, value }) => [
        response.sent,
        response.branch,
        response.form,
        response.language,
        inMainLanguage(member, label),
        optionLabel ? inMainLanguage(member, optionLabel) : value,
        response.id,
      ]),
    );
  }
}
