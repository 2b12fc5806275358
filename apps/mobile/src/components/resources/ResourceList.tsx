import type { BranchSummary } from '@mohur/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useResources } from '../../hooks/resources';
import { dotted } from '../../lib/format';
import { BranchPicker } from '../branches/BranchPicker';
import { AddButton, Inline, PagedList, Row, RowGroup, Screen } from '../ui';
import { resourceIcons } from './icons';
import { NoResources } from './NoResources';

export function ResourceList({ branch }: { branch: BranchSummary }) {
  const { t } = useTranslation();
  const resources = useResources(branch.id);
  const likelyType = resources.data?.[0]?.type ?? 'table';

  return (
    <Screen
      title={t('resources.title')}
      toolbar={
        <Inline>
          <BranchPicker />
        </Inline>
      }
      footer={
        resources.data?.length !== 0 && (
          <AddButton href={`/resources/new?type=${likelyType}`} label={t('resources.add')} />
        )
      }
    >
      <PagedList
        query={resources}
        renderItem={({ id, type, label, capacity }) => (
          <RowGroup>
            <Row
              icon={resourceIcons[type]}
              label={label}
              detail={dotted(t(`resources.types.${type}`), t('resources.holds', { capacity }))}
              onPress={() => router.push(`/resources/${id}`)}
            />
          </RowGroup>
        )}
        empty={<NoResources />}
      />
    </Screen>
  );
}
