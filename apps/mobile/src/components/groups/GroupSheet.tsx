import type { ListedGroup } from '@mohur/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroups } from '../../hooks/groups';
import { Button, PagedList, Sheet } from '../ui';
import { GroupRow } from './GroupRow';
import { NoGroups } from './NoGroups';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  onPick: (group: ListedGroup) => void;
}

export function GroupSheet({ isOpen, onClose, onPick }: Props) {
  const { t } = useTranslation();
  const groups = useGroups(isOpen);
  const [isAdding, setIsAdding] = useState(false);

  function pick(group: ListedGroup) {
    onPick(group);
    onClose();
  }

  function startAdding() {
    setIsAdding(true);
    onClose();
  }

  function finishClosing() {
    if (isAdding) router.push('/groups/new');
    setIsAdding(false);
  }

  return (
    <Sheet
      holdsList
      title={t('groups.choose')}
      isOpen={isOpen}
      onClose={onClose}
      onClosed={finishClosing}
      footer={<Button variant="secondary" icon="add" label={t('groups.add')} onPress={startAdding} />}
    >
      <PagedList
        query={groups}
        renderItem={(group) => <GroupRow group={group} onPress={() => pick(group)} />}
        empty={<NoGroups />}
      />
    </Sheet>
  );
}
