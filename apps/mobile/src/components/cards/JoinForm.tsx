import { joinInput, type JoinedCard, type Program } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useJoin } from '../../hooks/cards';
import { useSchemaForm } from '../../hooks/forms';
import { announceSuccess } from '../../lib/announcements';
import { showToast } from '../../stores/toast';
import { ChoiceField, FormScreen, TextField } from '../forms';

interface Props {
  branchId: string;
  programs: Program[];
  /** The name or number that was just searched for, so that it isn't typed twice. */
  search: string;
}

export function JoinForm({ branchId, programs, search }: Props) {
  const { t } = useTranslation();
  const isNumber = /\d/.test(search);
  const form = useSchemaForm(joinInput, {
    branchId,
    programId: programs[0]?.id ?? '',
    displayName: isNumber ? '' : search,
    phone: isNumber ? search : '',
  });
  const join = useJoin();

  function showCard({ id, alreadyJoined, customer }: JoinedCard) {
    if (alreadyJoined)
      showToast({ kind: 'news', text: t('cards.alreadyJoined', { name: customer.displayName }) });
    else announceSuccess(t('cards.joined'));
    router.replace(`/cards/${id}`);
    if (!alreadyJoined) router.push(`/cards/${id}/code`);
  }

  return (
    <FormScreen
      title={t('cards.join')}
      form={form}
      save={join}
      submitLabel={t('cards.create')}
      onSaved={showCard}
    >
      <TextField
        form={form}
        name="displayName"
        label={t('cards.name')}
        keyboard="name"
        next="phone"
        autoFocus
      />
      <TextField
        form={form}
        name="phone"
        label={t('cards.phone')}
        hint={t('cards.phoneHint')}
        keyboard="phone"
      />
      <ChoiceField
        form={form}
        name="programId"
        label={t('cards.program')}
        choices={programs.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </FormScreen>
  );
}
