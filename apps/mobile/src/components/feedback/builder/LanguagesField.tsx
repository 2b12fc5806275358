import { contentLanguages } from '@mohur/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BuilderForm } from '../../../hooks/form-builder';
import { useWatch } from 'react-hook-form';
import { dotted } from '../../../lib/format';
import { FieldNote, MultipleChoiceField, useField } from '../../forms';
import { Button, Column, Row, RowGroup, Sheet } from '../../ui';

export function LanguagesField({ form }: { form: BuilderForm }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { frame } = useField({ form, name: 'languages', label: t('feedbackForms.languages') });
  const chosen = useWatch({ control: form.control, name: 'languages' });
  const close = () => setIsOpen(false);

  return (
    <Column gap="small">
      <RowGroup>
        <Row
          icon="language-outline"
          label={frame.label}
          detail={dotted(...chosen.map((language) => t(`common.languages.${language}`)))}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <FieldNote problem={frame.problem} />
      <Sheet
        title={frame.label}
        isOpen={isOpen}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <MultipleChoiceField
          form={form}
          name="languages"
          label={t('feedbackForms.languagesHint')}
          choices={contentLanguages.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        />
      </Sheet>
    </Column>
  );
}
