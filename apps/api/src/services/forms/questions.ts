import { randomUUID } from 'node:crypto';
import {
  contentLanguages,
  optionLabel,
  type LocalizedText,
  type Question,
  type QuestionInput,
  type VoteOption,
} from '@mohur/contract';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import { fieldRefusal } from '../../support/refusal';

/** Newest first, so the first version of each form is its current one. */
export function readVersions(database: Database, formIds: string[]) {
  return database
    .selectFrom('formVersions')
    .select(['formId', 'questions'])
    .where('formId', '=', anyOf(formIds))
    .orderBy('version', 'desc')
    .execute();
}

function firstOfEachId<Part extends { id: string }>(parts: Part[]): Part[] {
  const firsts = new Map<string, Part>();
  for (const part of parts) if (!firsts.has(part.id)) firsts.set(part.id, part);
  return [...firsts.values()];
}

/** Every question and option that a form has had, in its latest wording, with the current ones first. */
export function everAsked(versions: { questions: Question[] }[]): Required<Question>[] {
  const wordings = versions.flatMap((version) => version.questions);
  return firstOfEachId(wordings).map((question) => ({
    ...question,
    options: firstOfEachId(
      wordings.filter(({ id }) => id === question.id).flatMap(({ options }) => options ?? []),
    ),
  }));
}

const shareWording = (first: LocalizedText, second: LocalizedText) =>
  contentLanguages.some((language) => first[language] && first[language] === second[language]);

/** A part sent without an id takes that of the unclaimed earlier part which it matches, or a new one. */
function withIds<Sent extends { id?: string }, Earlier extends { id: string }>(
  sent: Sent[],
  earlier: Earlier[],
  matches: (sent: Sent, earlier: Earlier) => boolean,
) {
  const claimed = new Set(sent.map((part) => part.id));
  return sent.map((part) => {
    const id =
      part.id || earlier.find((old) => !claimed.has(old.id) && matches(part, old))?.id || randomUUID();
    claimed.add(id);
    return { ...part, id };
  });
}

function identifyOptions(sent: QuestionInput['options'], earlier: VoteOption[] = []): VoteOption[] {
  const options = withIds(sent ?? [], earlier, (option, old) => shareWording(option, optionLabel(old)));
  return options.map((option) => ({ id: option.id, ...optionLabel(option) }));
}

export function identifyQuestions(sent: QuestionInput[], earlier: Question[] = []): Question[] {
  const isSame = (question: QuestionInput, old: Question) =>
    question.kind === old.kind && shareWording(question.label, old.label);

  return withIds(sent, earlier, isSame).map(({ id, kind, label, options }, position) => {
    const before = earlier.find((question) => question.id === id);
    if (before && before.kind !== kind)
      throw fieldRefusal(`questions.${position}.kind`, 'question_kind_fixed');
    if (kind !== 'vote') return { id, kind, label };
    return { id, kind, label, options: identifyOptions(options, before?.options) };
  });
}
