import type { ResponseSummary } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormTitleById } from '../../hooks/feedback';
import { Button, Inline, Panel, Sheet, Text } from '../ui';
import { QuestionResultPanel } from './QuestionResultPanel';
import { RatingSpread } from './RatingSpread';

export function InboxSummary({ summary }: { summary: ResponseSummary }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const titleOf = useFormTitleById();
  if (summary.count === 0) return null;

  return (
    <>
      <Panel>
        {summary.averageRating !== null && (
          <RatingSpread average={summary.averageRating} spread={summary.spread} />
        )}
        <Inline>
          <Text variant="label" fill>
            {t('feedback.responseCount', { count: summary.count })}
          </Text>
          {summary.questions.length > 0 && (
            <Button
              compact
              variant="secondary"
              icon="stats-chart-outline"
              label={t('feedback.byQuestion')}
              onPress={() => setIsOpen(true)}
            />
          )}
        </Inline>
      </Panel>
      <Sheet title={t('feedback.byQuestion')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {summary.questions.map((result) => (
          <QuestionResultPanel
            key={`${result.formId} ${result.questionId}`}
            result={result}
            formTitle={titleOf(result.formId)}
          />
        ))}
      </Sheet>
    </>
  );
}
