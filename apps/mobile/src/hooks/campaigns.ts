import {
  mayHaveBeenSeen,
  type Campaign,
  type CampaignResults,
  type CampaignStatus,
  type CurrentDiscount,
  type Order,
  type PushAudience,
  type PushPreview,
  type Reach,
  type UpdateCampaignInput,
} from '@mohur/contract';
import { useEffect } from 'react';
import { api } from '../lib/api/client';
import { useDevice } from '../lib/device';
import { keepRecord, markPathsStale, useAction, useList, useRecord } from './requests';

const progressInterval = 3000;

const campaignPath = ({ id }: { id: string }) => `/campaigns/${id}`;

export const useCampaigns = (status?: CampaignStatus) =>
  useList<Campaign>('/campaigns', { params: { status } });

export const useCampaign = (id: string) => useRecord<Campaign>(campaignPath({ id }));

/** Read beside the campaign, unless that is known to have none, and again while deliveries are queued. */
export function useCampaignResults(id: string, campaign: Campaign | undefined) {
  const path = `/campaigns/${id}/results`;
  const results = useRecord<CampaignResults>(path, { enabled: !campaign || mayHaveBeenSeen(campaign) });
  const isSending = Boolean(results.data?.deliveries.queued);

  useEffect(() => {
    if (!isSending) return;
    const timer = setTimeout(() => markPathsStale([path]), progressInterval);
    return () => clearTimeout(timer);
  }, [isSending, path, results.dataUpdatedAt]);
  return results;
}

/** Undefined until the audience has been chosen and counted. */
export function useReach({ branchIds, audienceType, groupId }: PushAudience & { branchIds: string[] }) {
  const isForGroup = audienceType === 'group';
  const isChosen = branchIds.length > 0 && (!isForGroup || groupId !== null);
  const reach = useRecord<Reach>('/campaigns/reach', {
    params: { branchIds: branchIds.join(','), groupId: isForGroup ? groupId : null },
    enabled: isChosen,
    keepsPrevious: true,
  });
  return isChosen ? reach.data : undefined;
}

export function useSaveCampaign(id?: string) {
  async function save(input: UpdateCampaignInput) {
    const campaign = await (id
      ? api.patch<Campaign>(campaignPath({ id }), input)
      : api.post<Campaign>('/campaigns', input));
    return keepRecord(campaignPath(campaign), campaign);
  }
  return useAction(save, { spares: campaignPath });
}

export const useDeleteCampaign = (id: string) =>
  useAction(() => api.delete(campaignPath({ id })), { spares: () => campaignPath({ id }) });

export const usePushPreview = (id: string, enabled: boolean) =>
  useRecord<PushPreview>(`/campaigns/${id}/push-preview`, { enabled });

export function useSendPush({ id, audienceType, groupId }: Campaign) {
  const { pushSender } = useDevice();
  return useAction(() => pushSender.send(id, { audienceType, groupId }));
}

/** The discount that a basket will get. An order keeps its own for as long as it keeps its customer. */
export function useBasketDiscount(branchId: string, customerId: string | null, order?: Order) {
  const isSettled = order?.customerId === customerId;
  const current = useRecord<CurrentDiscount>('/campaigns/discount', {
    params: { branchId, customerId, placedAt: order?.createdAt },
    enabled: !isSettled,
  });
  return (isSettled ? order.campaign : current.data?.campaign) ?? null;
}
