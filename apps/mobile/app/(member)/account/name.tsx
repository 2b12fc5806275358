import { renameAccountInput } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../../src/components/forms';
import { useRenameAccount } from '../../../src/hooks/account';
import { useSchemaForm } from '../../../src/hooks/forms';
import { useMembership } from '../../../src/hooks/membership';

export default function NameScreen() {
  const { t } = useTranslation();
  const { displayName } = useMembership().staff;
  const form = useSchemaForm(renameAccountInput, { displayName });
  const rename = useRenameAccount();

  return (
    <FormScreen title={t('account.rename')} form={form} save={rename}>
      <TextField
        form={form}
        name="displayName"
        label={t('auth.yourName')}
        hint={t('account.nameHint')}
        keyboard="name"
        autoComplete="name"
      />
    </FormScreen>
  );
}
