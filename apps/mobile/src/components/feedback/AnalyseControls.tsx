import type { FeedbackForm, ResponseSummary } from '@mohur/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnalyse, useFormTitle, type InboxFilters } from '../../hooks/feedback';
import { haptics } from '../../lib/announcements';
import { Button, Inline, Row, RowGroup, Sheet } from '../ui';

interface Props {
  forms: FeedbackForm[];
  filters: InboxFilters;
  summary: ResponseSummary | undefined;
}

/** Analyses the period and branch that the inbox shows. It asks for the form only when that isn't clear. */
export function AnalyseControls({ forms, filters, summary }: Props) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const analyse = useAnalyse();
  const titleOf = useFormTitle();
  const answered = forms.filter(({ id }) => summary?.questions.some(({ formId }) => formId === id));
  const offered = answered.length > 0 ? answered : forms;
  const formInView = filters.formId ?? (offered.length === 1 ? offered[0]?.id : undefined);

  function start(formId: string) {
    setIsChoosing(false);
    analyse.mutate(
      { formId, periodDays: filters.days, branchId: filters.branchId },
      {
        onSuccess({ id }) {
          haptics.success();
          router.push(`/feedback/analyses/${id}`);
        },
      },
    );
  }

  return (
    <>
      <Inline gap="small">
        <Button
          compact
          fill
          variant="secondary"
          label={t('analyses.past')}
          onPress={() => router.push('/feedback/analyses')}
        />
        <Button
          compact
          fill
          label={t(analyse.isPending ? 'analyses.running' : 'analyses.run')}
          busy={analyse.isPending}
          onPress={() => (formInView ? start(formInView) : setIsChoosing(true))}
        />
      </Inline>
      <Sheet title={t('analyses.chooseForm')} isOpen={isChoosing} onClose={() => setIsChoosing(false)}>
        <RowGroup>
          {offered.map((form) => (
            <Row
              key={form.id}
              icon="document-text-outline"
              label={titleOf(form)}
              onPress={() => start(form.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
