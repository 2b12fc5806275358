import { groupRule, type Group } from '@mohur/contract';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/forms';
import { useDeleteGroup, useRulePreview, useSaveGroup } from '../../hooks/groups';
import { announceSuccess } from '../../lib/announcements';
import { describeCustomerCount } from '../../lib/groups/wording';
import { goBack } from '../../lib/navigation';
import { ChoiceField, FormScreen, TextField } from '../forms';
import { Caption, ConfirmButton, Notice } from '../ui';
import { groupFormSchema, groupKinds, valuesOf, type GroupFormState } from '../../lib/groups/form-values';
import { MembersPanel } from './MembersPanel';
import { PickedCustomers } from './PickedCustomers';
import { RuleFields } from './RuleFields';

function DeleteButton({ group, onDeleted }: { group: Group; onDeleted: () => void }) {
  const { t } = useTranslation();
  const remove = useDeleteGroup(group.id);

  return (
    <ConfirmButton
      variant="danger"
      label={t('groups.delete')}
      busy={remove.isPending}
      question={{
        title: t('groups.deleteTitle', { name: group.name }),
        message: t('groups.deleteMessage'),
        action: t('common.delete'),
        destructive: true,
      }}
      onAgreed={() => remove.mutate(undefined, { onSuccess: onDeleted })}
    />
  );
}

/** Who matches the rule in the form. A saved rule that hasn't been touched came with its members. */
function useRuleMembers({ control }: GroupFormState, group: Group | undefined) {
  const [kind, typedRule] = useWatch({ control, name: ['kind', 'rule'] });
  const { dirtyFields } = useFormState({ control });
  const rule = kind === 'rule' ? groupRule.safeParse(typedRule).data : undefined;
  const known = group?.rule && !dirtyFields.rule ? group.members : undefined;
  const preview = useRulePreview(known ? undefined : rule);
  return rule && (known ?? preview.data);
}

export function GroupForm({ group }: { group?: Group }) {
  const { t } = useTranslation();
  const form = useSchemaForm(groupFormSchema, valuesOf(group));
  const save = useSaveGroup(group?.id);
  const kind = useWatch({ control: form.control, name: 'kind' });
  const members = useRuleMembers(form, group);
  const [isDeleted, setIsDeleted] = useState(false);

  function leave() {
    announceSuccess(t(isDeleted ? 'groups.deleted' : 'common.saved'));
    goBack();
  }

  return (
    <FormScreen
      title={t(group ? 'groups.edit' : 'groups.add')}
      form={form}
      // A deletion ends the form as a save does, with no question about unsaved changes.
      save={{ ...save, isSuccess: save.isSuccess || isDeleted }}
      onSaved={leave}
      footer={
        members && (
          <Caption color="navy" centered aria-hidden>
            {describeCustomerCount(members.count)}
          </Caption>
        )
      }
    >
      <TextField form={form} name="name" label={t('groups.name')} />
      <ChoiceField
        form={form}
        name="kind"
        label={t('groups.kind')}
        hint={t(`groups.kindHints.${kind}`)}
        choices={groupKinds.map((value) => ({ value, label: t(`groups.kinds.${value}`) }))}
      />
      {kind === 'rule' ? <RuleFields form={form} /> : <PickedCustomers form={form} />}
      {members && <MembersPanel members={members} />}
      {group && group.campaignCount > 0 && <Notice icon="megaphone-outline" message={t('groups.inUse')} />}
      {group?.campaignCount === 0 && <DeleteButton group={group} onDeleted={() => setIsDeleted(true)} />}
    </FormScreen>
  );
}
