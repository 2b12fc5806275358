import { branchFields, type Branch, type BranchFields } from '@mohur/contract';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useSaveBranch } from '../../hooks/branches';
import { useSchemaForm } from '../../hooks/forms';
import { useCurrentBranch } from '../../hooks/membership';
import { confirm } from '../../stores/confirmation';
import { FormScreen, LocalizedTextField, TextField, ToggleField } from '../forms';
import { HoursField } from './HoursField';
import { TimeZoneField } from './TimeZoneField';
import { onEveryDay, workingDay } from './week';

function blankBranch(timezone = getCalendars()[0].timeZone ?? 'UTC'): BranchFields {
  return { name: '', address: '', timezone, hours: onEveryDay([workingDay]), openingNote: {}, active: true };
}

// Without `openNow`, which would reset the form at closing time.
function fieldsOf({ name, address, timezone, hours, openingNote, active }: Branch): BranchFields {
  return { name, address, timezone, hours, openingNote, active };
}

export function BranchForm({ branch }: { branch?: Branch }) {
  const { t } = useTranslation();
  const currentBranch = useCurrentBranch();
  const form = useSchemaForm(branchFields, branch ? fieldsOf(branch) : blankBranch(currentBranch?.timezone));
  const save = useSaveBranch(branch?.id);

  async function confirmDeactivation({ active, name }: BranchFields) {
    if (active || !branch?.active) return true;
    return confirm({
      title: t('branches.deactivateTitle', { name }),
      message: t('branches.deactivateMessage'),
      action: t('branches.deactivate'),
      destructive: true,
    });
  }

  return (
    <FormScreen
      title={t(branch ? 'branches.edit' : 'branches.add')}
      form={form}
      save={save}
      shouldSave={confirmDeactivation}
    >
      <TextField form={form} name="name" label={t('branches.name')} keyboard="name" next="address" />
      <TextField form={form} name="address" label={t('branches.address')} autoComplete="street-address" />
      <TimeZoneField form={form} name="timezone" label={t('branches.timeZone')} />
      <HoursField form={form} name="hours" label={t('branches.hours')} />
      <LocalizedTextField
        form={form}
        name="openingNote"
        label={t('branches.note')}
        hint={t('branches.noteHint')}
        multiline
      />
      {branch && (
        <ToggleField form={form} name="active" label={t('branches.active')} hint={t('branches.activeHint')} />
      )}
    </FormScreen>
  );
}
