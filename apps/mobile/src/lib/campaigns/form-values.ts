import {
  campaignFields,
  type Campaign,
  type CampaignFields,
  type Instant,
  type WallTime,
} from '@mohur/contract';
import { parseISO } from 'date-fns/parseISO';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { onPhoneClock } from '../format';

/** Here the start and end are what the phone's clock reads. */
export interface CampaignValues extends Omit<CampaignFields, 'status'> {
  groupName: string | null;
  isPublished: boolean;
}

export type CampaignFormState = UseFormReturn<CampaignValues, unknown, CampaignFields>;

export const usualEffects = { multiplier: 2, percentOff: 10 };

export function valuesOf(campaign: Campaign): CampaignValues {
  return {
    ...campaign,
    multiplier: campaign.type === 'bonus' ? campaign.multiplier : usualEffects.multiplier,
    percentOff: campaign.type === 'discount' ? campaign.percentOff : usualEffects.percentOff,
    startAt: onPhoneClock(campaign.startAt),
    endAt: onPhoneClock(campaign.endAt),
    isPublished: campaign.status !== 'draft',
  };
}

/** A time that wasn't touched keeps its seconds, which the picker doesn't show. */
function toInstant(picked: WallTime, saved: Instant | undefined): Instant {
  return saved && onPhoneClock(saved) === picked ? saved : parseISO(picked).toISOString();
}

const checkedFields = campaignFields
  .refine(({ startAt, endAt }) => endAt > startAt, { path: ['endAt'], error: 'campaign_ends_before_start' })
  .refine(({ status, endAt }) => status === 'draft' || Date.parse(endAt) > Date.now(), {
    path: ['endAt'],
    error: 'campaign_end_passed',
  })
  .refine(({ audienceType, groupId }) => audienceType === 'all' || groupId, {
    path: ['groupId'],
    error: 'campaign_needs_group',
  });

export function campaignFormSchema(saved?: Campaign) {
  const toFields = (values: CampaignValues): CampaignFields => ({
    ...values,
    percentOff: values.type === 'discount' ? values.percentOff : null,
    groupId: values.audienceType === 'group' ? values.groupId : null,
    startAt: toInstant(values.startAt, saved?.startAt),
    endAt: toInstant(values.endAt, saved?.endAt),
    status: values.isPublished ? 'active' : 'draft',
  });
  return z.custom<CampaignValues>().transform(toFields).pipe(checkedFields);
}
