import { roles, type InviteMemberInput } from '@mohur/contract';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BranchesField } from '../branches/BranchesField';
import { Field, useField } from '../forms';
import { OptionRow, RowGroup } from '../ui';

const fewestRightsFirst = [...roles].reverse();

export function AccessFields({
  form,
}: {
  form: UseFormReturn<InviteMemberInput, unknown, InviteMemberInput>;
}) {
  const { t } = useTranslation();
  const { value: chosen, onChange, frame } = useField({ form, name: 'role', label: t('team.role') });

  return (
    <>
      <Field {...frame}>
        <RowGroup>
          {fewestRightsFirst.map((role) => (
            <OptionRow
              key={role}
              label={t(`common.roles.${role}`)}
              detail={t(`team.roleHints.${role}`)}
              selected={role === chosen}
              onPress={() => onChange(role)}
            />
          ))}
        </RowGroup>
      </Field>
      {chosen !== 'owner' && <BranchesField form={form} name="branchIds" label={t('common.branches')} />}
    </>
  );
}
