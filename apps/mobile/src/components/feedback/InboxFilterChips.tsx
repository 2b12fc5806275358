import type { FeedbackForm } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useFormTitle } from '../../hooks/feedback';
import type { InboxChoices } from '../../hooks/inbox-filters';
import { Chip, ChoicePill, Inline } from '../ui';

interface Props {
  forms: FeedbackForm[];
  choices: InboxChoices;
  onChange: (changes: InboxChoices) => void;
}

export function InboxFilterChips({ forms, choices, onChange }: Props) {
  const { t } = useTranslation();
  const titleOf = useFormTitle();

  return (
    <Inline gap="small" wrap>
      {forms.length > 1 && (
        <ChoicePill
          label={t('feedback.form')}
          choices={[
            { value: undefined, label: t('feedback.allForms') },
            ...forms.map((form) => ({ value: form.id, label: titleOf(form) })),
          ]}
          value={choices.formId}
          onChange={(formId) => onChange({ formId })}
        />
      )}
      <Chip
        role="checkbox"
        label={t('feedback.lowRatings')}
        selected={choices.lowRating ?? false}
        onPress={() => onChange({ lowRating: choices.lowRating ? undefined : true })}
      />
    </Inline>
  );
}
