import { useSetup } from '../../hooks/business';
import { refreshMembership } from '../../hooks/membership';
import { NoBranchState } from '../branches/NoBranch';
import { ScrollBody, Skeleton } from '../ui';
import { GettingStarted } from './GettingStarted';

export function HomeWithoutBranch() {
  const { unfinished, isLoading } = useSetup();
  const setupLeadsToBranch = unfinished?.done.branch === false;

  return (
    <ScrollBody onRefresh={refreshMembership}>
      {isLoading ? <Skeleton /> : !setupLeadsToBranch && <NoBranchState />}
      {unfinished && <GettingStarted {...unfinished} />}
    </ScrollBody>
  );
}
