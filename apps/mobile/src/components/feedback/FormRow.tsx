import type { FeedbackForm } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormTitle } from '../../hooks/feedback';
import { missingLanguages } from '../../lib/feedback/form-drafts';
import { dotted } from '../../lib/format';
import { Caption, Chevron, Column, IconTile, Inline, Panel, Tag, Text } from '../ui';

export function FormRow({ form }: { form: FeedbackForm }) {
  const { t } = useTranslation();
  const titleOf = useFormTitle();
  const lacksTranslations = form.questions.some(
    (question) => missingLanguages(question, form.languages).length > 0,
  );

  return (
    <Panel onPress={() => router.push(`/feedback/forms/${form.id}`)}>
      <Inline>
        <IconTile name="document-text-outline" size={44} />
        <Column gap="none" fill>
          <Text variant="strong">{titleOf(form)}</Text>
          <Caption>{dotted(...form.languages.map((language) => t(`common.languages.${language}`)))}</Caption>
        </Column>
        <Chevron />
      </Inline>
      <Inline gap="small" wrap>
        <Tag
          label={t(form.active ? 'feedbackForms.active' : 'feedbackForms.inactive')}
          tone={form.active ? 'success' : 'neutral'}
        />
        <Tag label={t('feedbackForms.questionCount', { count: form.questions.length })} />
        {lacksTranslations && (
          <Tag icon="language-outline" tone="danger" label={t('feedbackForms.lacksTranslations')} />
        )}
      </Inline>
    </Panel>
  );
}
