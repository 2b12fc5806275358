import { oldestFirst, readPage } from '../../support/paging';
import { withWording } from '../responses/answers';
import { fromResponses } from '../responses/read';
import { atBranchTime, eachPage, inMainLanguage, type ExportScope, type Sheet } from './sheet';

function selectResponses({ context, member, branchId, days }: ExportScope) {
  return fromResponses(context.database, member, { branchId, days }, context.clock())
    .innerJoin('branches', 'branches.id', 'responses.branchId')
    .innerJoin('forms', 'forms.id', 'responses.formId')
    .innerJoin('formVersions', (join) =>
      join
        .onRef('formVersions.formId', '=', 'responses.formId')
        .onRef('formVersions.version', '=', 'responses.formVersion'),
    )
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
  for await (const page of eachPage((query) =>
    readPage(responses, query, oldestFirst('responses.createdAt')),
  )) {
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
