import type { Group } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { SharedNotice } from '../branches/SharedNotice';
import { Screen, ScrollBody } from '../ui';
import { GroupRow } from './GroupRow';
import { MembersPanel } from './MembersPanel';

/** A group that also serves branches the manager doesn't have, and so can't change. */
export function SharedGroup({ group }: { group: Group }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('groups.one')}>
      <ScrollBody>
        <GroupRow group={group} />
        <SharedNotice />
        <MembersPanel members={group.members} />
      </ScrollBody>
    </Screen>
  );
}
