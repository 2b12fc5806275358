import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { refreshMembership, useCan, useMembership } from '../../hooks/membership';
import { EmptyState, Screen, ScrollBody, type ScreenProps } from '../ui';

/** Tells a member how to get a branch, and takes an owner there. */
export function NoBranchState() {
  const { t } = useTranslation();
  const canManage = useCan('branches.manage');
  const situation = useMembership().branches.length > 0 ? 'allDeactivated' : 'none';

  return (
    <EmptyState
      icon="location-outline"
      title={t(`branches.${situation}.title`)}
      message={t(canManage ? `branches.${situation}.message` : 'branches.askOwner')}
      action={
        canManage && {
          label: t(`branches.${situation}.action`),
          onPress: () => router.push(situation === 'none' ? '/branches/new' : '/branches'),
        }
      }
    />
  );
}

/** Stands in for a screen that works at one branch, when the member has none. */
export function NoBranch(frame: Pick<ScreenProps, 'title' | 'isTab'>) {
  return (
    <Screen {...frame}>
      <ScrollBody onRefresh={refreshMembership}>
        <NoBranchState />
      </ScrollBody>
    </Screen>
  );
}
