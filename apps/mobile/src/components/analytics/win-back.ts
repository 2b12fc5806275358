import { router } from 'expo-router';

export function openWinBackCampaign(inactiveDays: number, branchId?: string) {
  router.push({
    pathname: '/campaigns/new',
    params: { template: 'winBack', inactiveDays, ...(branchId && { branchId }) },
  });
}
