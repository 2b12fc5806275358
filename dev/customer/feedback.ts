import type { ActiveForm, AnswerInput, Page, Question } from '@mohur/contract';
import { findBranch } from './branches';
import { platform, type Command } from './platform';

export const feedbackCommands: Command[] = [
  {
    name: 'feedback',
    help: '[rating] ["comment"] [language] [branch]: fills in the first active feedback form',
    async run(
      _customer,
      [rating = '4', comment = 'Great coffee but we waited forever', language = 'en', branchName],
    ) {
      const branch = await findBranch(branchName);
      const [form] = (await platform.get<Page<ActiveForm>>('/forms')).items;
      if (!form) return console.error('No feedback form is active. Switch one on under More › Feedback.');

      const answer = ({ id, kind, options }: Question): AnswerInput => ({
        questionId: id,
        value: { rating: Number(rating), comment, vote: options?.[0]?.id ?? '' }[kind],
      });
      await platform.post('/responses', {
        formId: form.id,
        branchId: branch.id,
        language,
        answers: form.questions.map(answer),
      });
      console.log(`Gave ${branch.name} ${rating} out of 5: "${comment}"`);
    },
  },
];
