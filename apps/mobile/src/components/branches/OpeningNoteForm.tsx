import { branchFields, type Branch } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useSaveBranch } from '../../hooks/branches';
import { useSchemaForm } from '../../hooks/forms';
import { FormScreen, LocalizedTextField } from '../forms';

const noteFields = branchFields.pick({ openingNote: true });

export function OpeningNoteForm({ branch }: { branch: Branch }) {
  const { t } = useTranslation();
  const form = useSchemaForm(noteFields, { openingNote: branch.openingNote });
  const save = useSaveBranch(branch.id);

  return (
    <FormScreen title={branch.name} form={form} save={save}>
      <LocalizedTextField
        form={form}
        name="openingNote"
        label={t('branches.note')}
        hint={t('branches.noteHint')}
        multiline
      />
    </FormScreen>
  );
}
