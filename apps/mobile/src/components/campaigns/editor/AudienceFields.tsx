import type { ListedGroup } from '@mohur/contract';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CampaignFormState } from '../../../lib/campaigns/form-values';
import { BranchesField } from '../../branches/BranchesField';
import { ChoiceField, Field, useField } from '../../forms';
import { GroupSheet } from '../../groups/GroupSheet';
import { Row, RowGroup } from '../../ui';

function GroupField({ form }: { form: CampaignFormState }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { onChange, frame } = useField({ form, name: 'groupId', label: t('groups.one') });
  const { value: name, onChange: setName } = useController({
    control: form.control,
    name: 'groupName',
  }).field;

  function pick(group: ListedGroup) {
    onChange(group.id);
    setName(group.name);
  }

  return (
    <Field {...frame}>
      <RowGroup>
        <Row icon="people-outline" label={name ?? t('groups.choose')} onPress={() => setIsChoosing(true)} />
      </RowGroup>
      <GroupSheet isOpen={isChoosing} onClose={() => setIsChoosing(false)} onPick={pick} />
    </Field>
  );
}

export function AudienceFields({ form, hasStarted }: { form: CampaignFormState; hasStarted: boolean }) {
  const { t } = useTranslation();
  const isForGroup = useWatch({ control: form.control, name: 'audienceType' }) === 'group';

  return (
    <>
      <BranchesField form={form} name="branchIds" label={t('common.branches')} />
      {!hasStarted && (
        <>
          <ChoiceField
            form={form}
            name="audienceType"
            label={t('campaigns.audience')}
            choices={[
              { value: 'all', label: t('campaigns.audiences.all') },
              { value: 'group', label: t('campaigns.audiences.group') },
            ]}
          />
          {isForGroup && <GroupField form={form} />}
        </>
      )}
    </>
  );
}
