import type { BranchSummary } from '@mohur/contract';
import { useTranslation } from 'react-i18next';
import { useReservationRequests } from '../../hooks/reservations';
import { EmptyState, PagedList, Screen } from '../ui';
import { ReservationRow } from './ReservationRow';

export function RequestList({ branch }: { branch: BranchSummary }) {
  const { t } = useTranslation();
  const requests = useReservationRequests(branch.id);

  return (
    <Screen title={t('reservations.requests')} subtitle={branch.name}>
      <PagedList
        query={requests}
        renderItem={(request) => <ReservationRow reservation={request} moves={['declined', 'confirmed']} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('reservations.noRequestsTitle')}
            message={t('reservations.noRequestsMessage')}
          />
        }
      />
    </Screen>
  );
}
