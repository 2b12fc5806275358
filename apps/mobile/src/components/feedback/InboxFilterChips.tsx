import { longestFeedbackPeriod, type FeedbackForm } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormTitle, type InboxFilters } from '../../hooks/feedback';
import { useMembership } from '../../hooks/membership';
import { Chip, Inline, OptionRow, RowGroup, Sheet, type Choice } from '../ui';
import { periodLabel } from './labels';

const periods = [7, 30, 90, longestFeedbackPeriod];

interface SheetChipProps<Value> {
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function SheetChip<Value>({ title, choices, value, onChange }: SheetChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);

  function choose(choice: Choice<Value>) {
    onChange(choice.value);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        role="button"
        icon="chevron-down"
        label={chosen?.label ?? title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {choices.map((choice) => (
            <OptionRow
              key={String(choice.value)}
              label={choice.label}
              selected={choice === chosen}
              onPress={() => choose(choice)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

interface Props {
  forms: FeedbackForm[];
  filters: InboxFilters;
  onChange: (filters: InboxFilters) => void;
}

export function InboxFilterChips({ forms, filters, onChange }: Props) {
  const { t } = useTranslation();
  const { branches } = useMembership();
  const titleOf = useFormTitle();

  return (
    <Inline gap="small" wrap>
      <SheetChip
        title={t('feedback.period')}
        choices={periods.map((days) => ({ value: days, label: periodLabel(days) }))}
        value={filters.days}
        onChange={(days) => onChange({ ...filters, days })}
      />
      {branches.length > 1 && (
        <SheetChip
          title={t('common.branches')}
          choices={[
            { value: undefined, label: t('common.allMyBranches') },
            ...branches.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filters.branchId}
          onChange={(branchId) => onChange({ ...filters, branchId })}
        />
      )}
      {forms.length > 1 && (
        <SheetChip
          title={t('feedbackForms.title')}
          choices={[
            { value: undefined, label: t('feedback.allForms') },
            ...forms.map((form) => ({ value: form.id, label: titleOf(form) })),
          ]}
          value={filters.formId}
          onChange={(formId) => onChange({ ...filters, formId })}
        />
      )}
      <Chip
        role="checkbox"
        label={t('feedback.lowRatings')}
        selected={filters.lowRating ?? false}
        onPress={() => onChange({ ...filters, lowRating: filters.lowRating ? undefined : true })}
      />
    </Inline>
  );
}
