import type {
  Campaign,
  CampaignType,
  ContentLanguage,
  DeliveryStatus,
  GroupRule,
  Instant,
  LocalizedText,
} from '@mohur/contract';
import type { Generated } from 'kysely';

export interface CampaignTables {
  customerGroups: {
    id: Generated<string>;
    businessId: string;
    name: string;
    /** Null for a group of picked customers. */
    rule: GroupRule | null;
    createdAt: Instant;
  };
  groupPicks: { businessId: string; groupId: string; customerId: string };
  campaigns: {
    id: Generated<string>;
    businessId: string;
    type: CampaignType;
    title: LocalizedText;
    body: Generated<LocalizedText>;
    coverImageId: string | null;
    /** Null when it is for everyone. */
    groupId: string | null;
    multiplier: number | null;
    percentOff: number | null;
    weekdays: Generated<number[]>;
    hours: Campaign['hours'];
    startAt: Instant;
    endAt: Instant;
    publishedAt: Instant | null;
    endedAt: Instant | null;
    pushSentAt: Instant | null;
    startersListed: Generated<boolean>;
    createdAt: Instant;
  };
  campaignBranches: { businessId: string; campaignId: string; branchId: string };
  /** Who was in a campaign's group when it started. Listed only if the group changes while it runs. */
  campaignStarters: { businessId: string; campaignId: string; customerId: string };
  /** A campaign's words as they were sent, and how the hand-over to the gateway is going. */
  pushes: {
    campaignId: string;
    businessId: string;
    title: LocalizedText;
    body: LocalizedText;
    /** Since the last batch that got through. */
    failures: Generated<number>;
    /** When its next batch may go. Null once nothing is queued. */
    dueAt: Instant | null;
    expiresAt: Instant;
  };
  pushDeliveries: {
    id: Generated<string>;
    businessId: string;
    campaignId: string;
    customerId: string;
    language: ContentLanguage;
    status: Generated<DeliveryStatus>;
    settledAt: Instant | null;
  };
}
