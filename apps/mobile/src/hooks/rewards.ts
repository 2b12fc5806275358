import type { ListedReward, Reward, RewardStatus } from '@mohur/contract';
import { useAction, useList, usePostOnce } from './requests';

export const useRewards = (status: RewardStatus) => useList<ListedReward>('/rewards', { params: { status } });

export const useExpiringRewards = (branchId?: string) =>
  useList<ListedReward>('/rewards', { params: { expiringSoon: true, branchId } });

export function useRedeem(rewardId: string) {
  const postOnce = usePostOnce();
  return useAction((branchId: string) => postOnce<Reward>(`/rewards/${rewardId}/redeem`, { branchId }));
}
